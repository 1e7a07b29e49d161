import { usage } from '@/domain/limits';
import { deleteRecords, restoreRecord } from '@/services/deleting';
import { deleteMatches, saveMatch, saveMatches } from '@/services/matches';
import { LimitError } from '@/services/notebook';
import { createPlaylist, renamePlaylist } from '@/services/playlists';
import { addTracks, setPlan, testNotebook } from '../../support/notebook';

const refusal = (write: Promise<unknown>) =>
  write.then(
    () => undefined,
    (error) => (error instanceof LimitError ? error.entity : error),
  );

/** A free library with exactly 100 tracks, 200 matches and 3 playlists. */
async function atEveryLimit() {
  const notebook = await testNotebook();
  const tracks = await addTracks(notebook, Array(100).fill({}));
  const pair = (from: number, hop: number) => ({
    fromTrackId: tracks[from].id,
    toTrackId: tracks[(from + hop) % 100].id,
  });
  const matches = await saveMatches(
    notebook,
    tracks.flatMap((_, at) => [pair(at, 1), pair(at, 2)]),
  );
  const playlists = await Promise.all([...'abc'].map((name) => createPlaylist(notebook, name)));
  let hop = 3;
  const add = {
    track: () => addTracks(notebook, [{}]),
    transition: () => saveMatch(notebook, pair(50, hop++)),
    playlist: () => createPlaylist(notebook, 'One more'),
  };
  const first = { track: tracks[0].id, transition: matches[0].id, playlist: playlists[0].id };
  return { notebook, pair, add, first, used: () => usage(notebook.getState().library) };
}

describe.each(['track', 'transition', 'playlist'] as const)('the free %s limit', (kind) => {
  it('refuses one more, and stores nothing', async () => {
    const { notebook, add, used } = await atEveryLimit();
    const before = notebook.getState();
    expect(await refusal(add[kind]())).toBe(kind);
    expect(notebook.getState()).toBe(before);
    expect(used()).toEqual({ track: 100, transition: 200, playlist: 3 });
  });

  it('does not count a deleted one, and gives its place to one of two quick taps', async () => {
    const { notebook, add, first } = await atEveryLimit();
    await deleteRecords(notebook, kind, [first[kind]]);
    expect(await Promise.all([refusal(add[kind]()), refusal(add[kind]())])).toEqual([
      undefined,
      kind,
    ]);
  });

  it('holds Restore, but never Undo', async () => {
    const { notebook, add, first } = await atEveryLimit();
    const undo = await deleteRecords(notebook, kind, [first[kind]]);
    await add[kind]();
    expect(await refusal(restoreRecord(notebook, kind, first[kind]))).toBe(kind);
    expect(await refusal(undo())).toBeUndefined();
  });

  it('is lifted by Pro, and after a downgrade stops only what is new', async () => {
    const { notebook, add, first, pair } = await atEveryLimit();
    await setPlan(notebook, 'pro');
    expect(await refusal(add[kind]())).toBeUndefined();
    await setPlan(notebook, 'free');

    const edits = Promise.all([
      notebook.write((edit) => edit.update('track', first.track, { bpm: 120 })),
      saveMatch(notebook, { ...pair(0, 1), priority: 1 }),
      renamePlaylist(notebook, first.playlist, 'Renamed'),
    ]);
    expect(await refusal(edits)).toBeUndefined();
    expect(await refusal(add[kind]())).toBe(kind);
  });
});

it('refuses a bulk save whole when only part of it would fit', async () => {
  const { notebook, pair, used } = await atEveryLimit();
  await deleteMatches(notebook, [pair(0, 1)]);
  expect(await refusal(saveMatches(notebook, [pair(1, 9), pair(2, 9)]))).toBe('transition');
  expect(used().transition).toBe(199);
});

it('lets a restored track bring its matches back past the limit', async () => {
  const { notebook, add, first, used } = await atEveryLimit();
  await deleteRecords(notebook, 'track', [first.track]);
  await add.transition();
  await restoreRecord(notebook, 'track', first.track);
  expect(used().transition).toBe(201);
});
