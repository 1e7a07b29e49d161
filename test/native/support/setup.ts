import { TextDecoder } from 'node:util';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 15_000 });
// Queries settle on timers of their own, outside anything that a test awaits.
notifyManager.setNotifyFunction(act);

// The app's entry installs a decoder that knows every encoding, as Node's does.
Object.assign(globalThis, { TextDecoder });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

// Nothing lays views out here, and a list draws no rows until it is told its size.
jest.mock('@legendapp/list/react-native', () => {
  const actual = jest.requireActual('@legendapp/list/react-native');
  const { createElement } = jest.requireActual('react');
  const { LaidOutScrollView } = jest.requireActual('./LaidOutScrollView');
  const renderScrollComponent = (props: object) => createElement(LaidOutScrollView, props);
  return {
    ...actual,
    LegendList: (props: object) =>
      createElement(actual.LegendList, { renderScrollComponent, ...props }),
  };
});
