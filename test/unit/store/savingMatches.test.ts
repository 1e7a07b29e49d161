import { findMatch, matchIndex } from '@/domain/matches';
import { deleteMatches, saveMatch, saveMatches } from '@/services/matches';
import { addTracks, testNotebook } from '../../support/notebook';

async function twoTracks() {
  const notebook = await testNotebook();
  const [a, b] = await addTracks(notebook, [{}, {}]);
  const pair = { fromTrackId: a.id, toTrackId: b.id };
  const saved = () => findMatch(notebook.getState().library, a.id, b.id)?.transition;
  return { notebook, pair, saved };
}

it('updates the priority of a pair saved again, and keeps its note', async () => {
  const { notebook, pair, saved } = await twoTracks();
  expect(await saveMatch(notebook, { ...pair, note: 'Echo out' })).toMatchObject({ priority: 3 });
  await saveMatch(notebook, { ...pair, priority: 1, note: '' });
  expect(saved()).toMatchObject({ priority: 1, note: 'Echo out' });
  expect(matchIndex(notebook.getState().library).count).toBe(1);
});

it('rejects a track as its own match', async () => {
  const { notebook, pair } = await twoTracks();
  await expect(saveMatch(notebook, { ...pair, toTrackId: pair.fromTrackId })).rejects.toThrow(
    /itself/,
  );
});

it('leaves a saved match alone in a bulk save', async () => {
  const { notebook, pair, saved } = await twoTracks();
  const byHand = await saveMatch(notebook, { ...pair, priority: 1 });
  expect(await saveMatches(notebook, [{ ...pair, priority: 5 }])).toEqual([]);
  expect(saved()).toBe(byHand);
});

it('brings a deleted match back with its note when the pair is saved again', async () => {
  const { notebook, pair, saved } = await twoTracks();
  await saveMatch(notebook, { ...pair, note: 'Echo out' });
  await deleteMatches(notebook, [pair]);
  expect(saved()).toBeUndefined();
  await saveMatches(notebook, [pair, pair]);
  expect(saved()).toMatchObject({ note: 'Echo out' });
});
