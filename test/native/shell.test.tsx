import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Appearance } from 'react-native';
import { playTrack } from '@/services/sessions';
import { setPreferences } from '@/state/preferences';
import { aTrack } from '../support/records';
import { memoryDatabaseFiles } from '../support/sqlite';
import { renderApp } from './support';

const amber = aTrack('Amber Static');
const records = { track: [amber] };

test('a launch opens the Library, and no other tab until it is chosen', async () => {
  await renderApp({ records });
  expect(screen).toHavePathname('/library');
  expect(screen.queryByText('Theme', { includeHiddenElements: true })).toBeNull();

  act(() => router.navigate('/settings'));
  expect(await screen.findByText('Theme')).toBeOnTheScreen();
});

test('a first run opens Welcome, whatever the link', async () => {
  await renderApp({ firstRun: true, path: '/settings/genres' });
  expect(screen).toHavePathname('/welcome');
});

test("Back from a linked screen leads to its tab's first screen", async () => {
  await renderApp({ records, path: `/library/track/${amber.id}` });
  await act(async () => router.back());
  expect(screen).toHavePathname('/library');
});

test('a launch during a session opens Mix, and the other tabs lead back to it', async () => {
  await renderApp({ records, prepare: (notebook) => playTrack(notebook, amber.id) });
  expect(screen).toHavePathname('/mix');
  expect(screen.queryByTestId('live-bar')).toBeNull();

  act(() => router.navigate('/settings'));
  fireEvent.press(await screen.findByTestId('live-bar'));
  expect(screen).toHavePathname('/mix/live');
});

test('the chosen theme reaches the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await act(async () => setPreferences({ theme: 'light' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
  await act(async () => setPreferences({ theme: 'system' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a store that cannot be opened is explained, and Retry finds it whole', async () => {
  const databases = memoryDatabaseFiles();
  await renderApp({
    records,
    services: { databases },
    prepare: async () =>
      jest.spyOn(databases, 'open').mockRejectedValueOnce(new Error('disk I/O error')),
  });
  expect(screen.getByText('Your library could not be opened')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Amber Static')).toBeOnTheScreen();
});

test('a library from a newer version asks for an update', async () => {
  await renderApp({
    prepare: (notebook) =>
      notebook.transact(({ sql }) => sql.execAsync('PRAGMA user_version = 999')),
  });
  expect(screen.getByText('Update Blendline')).toBeOnTheScreen();
});
