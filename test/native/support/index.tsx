import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import type { Plan } from '@/domain/entitlement';
import { WELCOMED } from '@/services/account/slots';
import type { Notebook } from '@/services/notebook';
import { ServicesContext, type Services } from '@/state/services';
import { createDeveloperTools } from '../../../dev/developer/tools';
import type { Sample } from '../../../dev/samples';
import { testNotebook } from '../../support/notebook';
import { memoryDatabaseFiles } from '../../support/sqlite';

// The router's testing library has put in a mock that lacks most of the hooks.
jest.dontMock('react-native-reanimated');

// With a cold cache, compiling the app takes longer than any one test may.
beforeAll(() => {
  const routes = getMockContext('./app');
  for (const route of routes.keys()) routes(route);
}, 900_000);

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

export interface AppOptions {
  path?: string;
  records?: Partial<Sample>;
  plan?: Plan;
  /** Leaves the Welcome screen to be passed. */
  firstRun?: boolean;
  window?: typeof PHONE;
  services?: Partial<Services>;
  /** Runs on the anonymous notebook before the app opens it. */
  prepare?(notebook: Notebook): Promise<unknown>;
}

async function launch(services: Services, initialUrl: string) {
  function Entry({ children }: { children: ReactNode }) {
    // renderRouter has just switched to fake timers.
    jest.useRealTimers();
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./app', { initialUrl, wrapper: Entry });
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Launches the app's real routes on real SQLite. */
export async function renderApp(options: AppOptions = {}) {
  const { path = '/', records = {}, plan, firstRun, window = PHONE, prepare } = options;
  const services: Services = {
    databases: memoryDatabaseFiles(),
    clock: () => Date.now(),
    newId: randomUUID,
    apiUrl: undefined,
    billing: undefined,
    AdSlot: jest.requireActual('@/components/plan/HouseBanner').HouseBanner,
    ...options.services,
  };
  const open = async () =>
    testNotebook({
      clock: services.clock,
      connection: await services.databases.open('blendline.db'),
    });

  const notebook = await open();
  const tools = createDeveloperTools(notebook);
  if (plan) await tools.setPlan(plan);
  if (!firstRun) await notebook.write((edit) => edit.set(WELCOMED, true));
  await tools.load(records);
  await prepare?.(notebook);
  await notebook.close();

  await AsyncStorage.clear();
  Dimensions.set({ window, screen: window });
  await launch(services, path);

  return {
    services,
    /** The anonymous library, read afresh from SQLite. */
    stored: async () => (await open()).getState().library,
    /** As after a force-quit: only what was stored is left. */
    async relaunch(at = '/') {
      screen.unmount();
      await launch({ ...services }, at);
    },
  };
}
