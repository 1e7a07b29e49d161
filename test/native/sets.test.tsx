import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { savedSets } from '@/domain/sets';
import { playTrack } from '@/services/sessions';
import { aSet, aSong } from '../support/planning';
import { aMatch } from '../support/records';
import { renderApp, TABLET } from './support';

const amber = aSong('Amber', '8A', 124, 5);
const basement = aSong('Basement', '3A', 126, 6);
const copper = aSong('Copper', '4A', 127, 7);
const records = { track: [amber, basement, copper], transition: [aMatch(amber, basement)] };
const friday = aSet('Friday', records.track);

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

// A list whose rows differ in height takes no touches until it has measured them.
async function layOutSteps() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 90 } };
  for (const row of await screen.findAllByTestId('set-step')) {
    await act(async () => fireEvent(row, 'layout', { nativeEvent }));
  }
  await waitFor(() => expect(screen.getAllByTestId('set-step')[0]).toBeVisible());
}

test('a generated set survives a relaunch, and is saved by name', async () => {
  const app = await renderApp({ records, path: '/build' });
  await press('Generate');
  expect(await screen.findByText('3 tracks · 1 of 2 transitions proven')).toBeOnTheScreen();

  await app.relaunch('/build');
  await press('Save set');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Friday');
  await press('Save');
  expect(await screen.findByText('Play this set')).toBeOnTheScreen();
  expect(savedSets(await app.stored())).toMatchObject([
    {
      name: 'Friday',
      steps: [
        { trackId: amber.id },
        { trackId: basement.id, origin: 'manual' },
        { trackId: copper.id, origin: 'auto' },
      ],
    },
  ]);
});

test('on a tablet the inputs stay beside the set, and a link names the start', async () => {
  await renderApp({ records, window: TABLET, path: `/build?start=${copper.id}` });
  await press('Generate');
  expect(await screen.findByText('Save set')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start track: Copper. Change')).toBeOnTheScreen();
});

test('Set Detail restores a deleted track, and reopens the set in Build', async () => {
  const track = [amber, { ...basement, deletedAt: new Date().toISOString() }, copper];
  await renderApp({
    records: { ...records, track, set: [friday] },
    path: `/library/set/${friday.id}`,
  });
  await layOutSteps();
  await press('Restore Basement');
  expect(await screen.findByText('126.0')).toBeOnTheScreen();

  await press('More');
  await press(/Edit in Build/);
  await waitFor(() => expect(screen).toHavePathname('/build'));
  expect(await screen.findByText('Editing')).toBeOnTheScreen();
});

test('a route that must clash is offered only when asked for', async () => {
  await renderApp({
    records: { track: [amber, copper] },
    prepare: (notebook) => playTrack(notebook, amber.id),
  });
  await press('Get me to…');
  await press(/Copper/);
  expect(await screen.findByText('Every way there has a key clash.')).toBeOnTheScreen();
  await press('Allow any key');
  expect(within(await screen.findByTestId('route')).getByText('Clash')).toBeOnTheScreen();
});
