import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { changesOf } from '../../dev/samples';
import { createMemoryServer } from '../support/memoryServer';
import { aTrack } from '../support/records';
import { clientOf, signIn } from '../support/serverClient';
import { renderApp } from './support';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

const DJ = 'dj@example.com';
const SecureStore = jest.requireMock('expo-secure-store');
const { addNetworkStateListener } = jest.requireMock('expo-network');

let server, laptop, fetchMock;
beforeEach(async () => {
  server = createMemoryServer();
  laptop = await signIn(server, DJ);
  globalThis.fetch = fetchMock = jest.fn(server.fetch);
});

async function press(name: string) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

const badge = (status: string) => screen.findByLabelText(`Sync status: ${status}`);
const storedToken = () => SecureStore.getItemAsync(`blendline.token.${laptop.user.id}`);

async function askForCode() {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), DJ);
  await press('Send code');
}

async function signedInApp() {
  const app = await renderApp({ firstRun: true, services: { apiUrl: server.url } });
  await askForCode();
  const code = await screen.findByLabelText('8-digit code');
  expect(code.props).toMatchObject({ autoComplete: 'one-time-code', inputMode: 'numeric' });
  fireEvent.changeText(code, server.codeFor(DJ));
  await badge('Synced');
  return app;
}

it('keeps the token in the secure store alone, from sign-in to sign-out', async () => {
  const save = jest.spyOn(SecureStore, 'setItemAsync');
  await laptop.push(changesOf({ track: [aTrack('Amber Static')] }));
  const app = await signedInApp();
  const token = await storedToken();
  expect((await clientOf(server, token).pull()).changes).toHaveLength(1);
  expect(save.mock.calls[0][2]).toHaveProperty(
    'keychainAccessible',
    SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await app.relaunch();
  await badge('Synced');
  await screen.findByText('Amber Static');

  act(() => router.navigate('/settings'));
  await press('Sign out');
  await screen.findByText(/^Everything is in your account/);
  await press('Sign out');
  await waitFor(() => expect(screen).toHavePathname('/welcome'));
  expect(await storedToken()).toBeNull();
});

it('opens the notebook and pauses sync when the secure store cannot be read', async () => {
  await laptop.push(changesOf({ track: [aTrack('Amber Static')] }));
  const app = await signedInApp();
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt'));
  await app.relaunch();
  await badge('Sync paused');
  await screen.findByText('Amber Static');
});

it('syncs on returning to the foreground, and when a network appears', async () => {
  await signedInApp();
  const wakeUps = [
    () =>
      jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener('active')),
    () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true }),
  ];
  for (const wakeUp of wakeUps) {
    fetchMock.mockClear();
    await act(async () => void wakeUp());
    expect(fetchMock).toHaveBeenCalledWith(
      expect.stringContaining('/sync/pull'),
      expect.anything(),
    );
  }
});

it('says so when the build has no server, and still continues offline', async () => {
  await renderApp({ firstRun: true });
  await askForCode();
  await screen.findByText(/has no server to sign in to/);
  await press('Continue offline');
  await badge('Not synced');
  expect(fetchMock).not.toHaveBeenCalled();
});
