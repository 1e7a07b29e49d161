import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { AppState, BackHandler, Platform } from 'react-native';
import { ResumingScreen } from '@/components/mix/ResumingScreen';
import { sessionLogs } from '@/domain/sessions';
import { keepAwake } from '@/platform/keepAwake';
import { forgetNowPlaying, keepSessionCopy, readSessionCopy } from '@/services/sessionCopy';
import { endSession, playTrack, undoLastPlay } from '@/services/sessions';
import { aNight } from '../support/nights';
import { addTracks, testNotebook } from '../support/notebook';
import { aMatch, aTrack } from '../support/records';
import { renderApp, TABLET } from './support';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const amber = aTrack('Amber', { camelotKey: '8A', bpm: 124 });
const basement = aTrack('Basement', { camelotKey: '9A', bpm: 126 });
const records = { track: [amber, basement], transition: [aMatch(amber, basement)] };
const live = { records, prepare: (notebook) => playTrack(notebook, amber.id) };

// A list takes no touches until its rows have been measured, which never happens here.
async function press(name) {
  let control = await screen.findByRole('button', { name });
  while (!control.props.onPress) control = control.parent;
  await act(async () => control.props.onPress());
}

const findPlaying = async (title) =>
  within(await screen.findByTestId('now-playing')).findByText(title);
const locksHeld = () =>
  activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;

beforeEach(() => jest.clearAllMocks());

test('Play ticks, and joins the log beside the matches', async () => {
  await renderApp({ ...live, window: TABLET });
  await press('Play Basement');
  await findPlaying('Basement');
  expect(screen.getAllByTestId('live-entry')).toHaveLength(2);
  const tick = Platform.OS === 'ios' ? Haptics.impactAsync : Haptics.performAndroidHapticsAsync;
  expect(tick).toHaveBeenCalledTimes(1);
});

test('the system’s Back leaves Live Session without ending it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp(live);
  await press('Live Session');
  expect(screen).toHavePathname('/mix/live');
  await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
  expect(screen).toHavePathname('/mix');
  expect([...sessionLogs(await app.stored()).values()]).toMatchObject([
    { session: { status: 'open' } },
  ]);
});

test('the screen stays awake on Mix and Live Session, while a session is open', async () => {
  await renderApp({ records, path: '/mix' });
  expect(locksHeld()).toBe(0);
  await press('Play Amber');
  await waitFor(() => expect(locksHeld()).toBe(1));
  act(() => router.navigate('/settings'));
  await waitFor(() => expect(locksHeld()).toBe(0));
  fireEvent.press(await screen.findByTestId('live-bar'));
  await waitFor(() => expect(locksHeld()).toBe(1));
  await press('End session');
  await screen.findByTestId('session-pane');
  await waitFor(() => expect(locksHeld()).toBe(0));
});

test('the lock is taken again when the app returns', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const release = keepAwake('booth');
  const [, onChange] = listen.mock.lastCall;
  onChange('background');
  onChange('active');
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['booth'], ['booth']]);
  release();
});

test('after a crash the playing track shows before the library has loaded', async () => {
  const app = await renderApp(live);
  await findPlaying('Amber');
  screen.unmount();
  render(<ResumingScreen ownerId={undefined} />);
  expect(await screen.findByText('Amber')).toBeOnTheScreen();
  await app.relaunch();
  expect(await findPlaying('Amber')).toBeOnTheScreen();
});

test('the copy follows every change, and belongs to its account', async () => {
  await AsyncStorage.clear();
  const notebook = await testNotebook({ ownerId: 'dj' });
  const [first, second] = await addTracks(notebook, [{}, {}]);
  keepSessionCopy(notebook);
  await playTrack(notebook, first.id);
  await playTrack(notebook, second.id);
  expect(await readSessionCopy('dj')).toMatchObject({ plays: 2, playing: { title: 'Track 2' } });
  await undoLastPlay(notebook);
  expect(await readSessionCopy('dj')).toMatchObject({ plays: 1, playing: { title: 'Track 1' } });
  expect(await readSessionCopy()).toBeUndefined();
  await endSession(notebook);
  expect(await readSessionCopy('dj')).toBeUndefined();

  await playTrack(notebook, first.id);
  await forgetNowPlaying('dj');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the history leads to a session’s plays', async () => {
  const night = aNight('2026-12-31T12:00:00.000Z', [amber, basement], { name: 'Harbour Room' });
  await renderApp({ records: { ...records, ...night } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Sessions' }));
  await press(/Harbour Room.*2 tracks · 10 min · 1 proven/);
  expect(await screen.findAllByTestId('play')).toHaveLength(2);
});
