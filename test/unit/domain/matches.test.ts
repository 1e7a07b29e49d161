import { findMatch, matchesFrom, matchesInto, matchIndex } from '@/domain/matches';
import { deleteMatches, saveMatch, saveMatches } from '@/services/matches';
import { addTracks, testNotebook } from '../../support/notebook';
import { aMatch, aTrack, libraryOf, STAMP } from '../../support/records';

const titles = (matches) => matches.map(({ track }) => track.title);

describe('reading matches', () => {
  const a = aTrack('A', { camelotKey: '8A', bpm: 124 });
  const clash = aTrack('Clash', { camelotKey: '2B' });
  const near = aTrack('Near', { camelotKey: '9A', bpm: 126 });
  const first = aTrack('First');
  const transition = [aMatch(a, clash), aMatch(a, near), aMatch(a, first, { priority: 1 })];
  const library = libraryOf({ track: [a, clash, near, first], transition });

  it('orders them by priority, then by fit', () => {
    expect(titles(matchesFrom(library, a.id, 6))).toEqual(['First', 'Near', 'Clash']);
  });

  it('takes the fit of an incoming match in the direction it is played', () => {
    const [match] = matchesInto(library, near.id, 6);
    expect(match.track).toBe(a);
    expect(match.fit.delta.percent).toBeCloseTo(1.6, 1);
    expect(findMatch(library, near.id, a.id)).toBeUndefined();
  });

  it('hides those of a track that is deleted or has not arrived', () => {
    const track = [a, clash, { ...near, deletedAt: STAMP.updatedAt }];
    const partial = libraryOf({ track, transition });
    expect(titles(matchesFrom(partial, a.id, 6))).toEqual(['Clash']);
    expect(matchIndex(partial).count).toBe(1);
  });
});

describe('saving matches', () => {
  async function twoTracks() {
    const notebook = await testNotebook();
    const [a, b] = await addTracks(notebook, [{}, {}]);
    const saved = () => findMatch(notebook.getState().library, a.id, b.id)?.transition;
    return { notebook, pair: { fromTrackId: a.id, toTrackId: b.id }, saved };
  }

  it('starts at priority 3; saving again changes the priority and keeps the note', async () => {
    const { notebook, pair, saved } = await twoTracks();
    await saveMatch(notebook, { ...pair, note: 'Swap bass' });
    expect(saved().priority).toBe(3);
    await saveMatch(notebook, { ...pair, priority: 1 });
    expect(saved()).toMatchObject({ priority: 1, note: 'Swap bass' });
    expect(matchIndex(notebook.getState().library).count).toBe(1);
  });

  it('leaves a saved match alone when saving in bulk', async () => {
    const { notebook, pair, saved } = await twoTracks();
    const original = await saveMatch(notebook, { ...pair, priority: 2 });
    expect(await saveMatches(notebook, [{ ...pair, priority: 5 }])).toEqual([]);
    expect(saved()).toEqual(original);
  });

  it('refuses a track that mixes into itself', async () => {
    const { notebook, pair } = await twoTracks();
    await expect(saveMatch(notebook, { ...pair, toTrackId: pair.fromTrackId })).rejects.toThrow(
      'itself',
    );
  });

  it('removes a match, and brings it back on Undo', async () => {
    const { notebook, pair, saved } = await twoTracks();
    await saveMatch(notebook, { ...pair, note: 'Echo out' });
    const undo = await deleteMatches(notebook, [pair]);
    expect(saved()).toBeUndefined();
    await undo();
    expect(saved().note).toBe('Echo out');
  });
});
