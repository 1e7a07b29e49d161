import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { findMatch } from '@/domain/matches';
import { playCounts } from '@/domain/plays';
import { liveTracks } from '@/domain/tracks';
import { manualClock } from '../support/notebook';
import { aTrack } from '../support/records';
import { renderApp, TABLET } from './support';

const amber = aTrack('Amber Static', { bpm: 124, camelotKey: '8A' });
const ferry = aTrack('Night Ferry', { bpm: 126, camelotKey: '9A' });
const records = { track: [amber, ferry] };

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

test('a track is found, matched and played', async () => {
  const app = await renderApp({ records });
  await type('Title, artist or genre', 'amb');
  expect(screen.queryByText('Night Ferry')).toBeNull();
  await press(/Amber Static/);
  expect(screen).toHavePathname(`/library/track/${amber.id}`);

  await press(/Add match/);
  await press(/Night Ferry/);
  await press('Priority 2', 'radio');
  await press('Save match');
  expect(await screen.findByTestId('saved-match')).toHaveTextContent(/^2Night Ferry9A±1\+1.6%/);

  await press(/Play$/);
  await waitFor(() => expect(screen).toHavePathname('/mix'));
  const library = await app.stored();
  expect(findMatch(library, amber.id, ferry.id).transition.priority).toBe(2);
  expect(playCounts(library).get(amber.id)).toBe(1);
});

test('a tablet shows a deleted track beside the list, and restores it', async () => {
  await renderApp({ records, window: TABLET });
  const row = await screen.findByRole('button', { name: /Night Ferry/ });
  fireEvent.press(row);
  expect(await screen.findByTestId('track-pane')).toBeOnTheScreen();
  expect(screen).toHavePathname('/library');

  await act(async () => fireEvent(row, 'longPress'));
  expect(await screen.findByText('1 track · 0 matches')).toBeOnTheScreen();
  await press('Restore');
  expect(await screen.findByText('2 tracks · 0 matches')).toBeOnTheScreen();
});

test('a record is typed in with a tapped tempo, and Back asks first', async () => {
  const clock = manualClock();
  const app = await renderApp({ services: { clock } });
  await press('Add a track');
  await type('Title', 'White Label');
  for (let beat = 0; beat < 4; beat += 1) {
    await press(/Tap tempo/);
    clock.advance(480);
  }

  await act(async () => router.back());
  await press('Keep editing');
  await press('Save');
  expect(await screen.findByTestId('track-pane')).toBeOnTheScreen();
  expect(liveTracks(await app.stored())).toMatchObject([{ title: 'White Label', bpm: 125 }]);
});

test('a key on the wheel leads from another tab to the filtered Library', async () => {
  await renderApp({ records, path: `/mix/track/${amber.id}` });
  await press('9A, E minor, compatible');
  expect(screen).toHavePathname('/library');
  expect(await screen.findByTestId('track-row')).toHaveTextContent(/Night Ferry/);
});
