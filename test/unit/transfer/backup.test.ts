import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { supersedes } from '@/domain/changes';
import { findGenre, genreIndex } from '@/domain/genres';
import { findVersion } from '@/domain/library';
import { matchIndex } from '@/domain/matches';
import { sessionEntries } from '@/domain/sessions';
import { storedPairs } from '@/domain/storedPairs';
import { LIST_ENTITIES } from '@/domain/trackLists';
import { trackRef } from '@/domain/tracks';
import { deleteRecords } from '@/services/deleting';
import { backupFile, listFile } from '@/services/export/files';
import { writesNothing } from '@/services/import/plan';
import { saveMatch } from '@/services/matches';
import { saveSet } from '@/services/sets';
import { fileOf } from '../../support/files';
import { importFiles, listed, live, preview, reopened } from '../../support/importing';
import { addTracks, testNotebook } from '../../support/notebook';
import { anyLife, notebookAfter, playNight } from './livedIn';

const backup = (notebook) => backupFile(notebook.getState().library, notebook.now());
const exported = (notebook, list) =>
  listFile(notebook.getState().library, list, 'json', notebook.now()).then(reopened);

/** All that a user could see of a library. `trackIds` are the ids to look up, merged ones too. */
function asSeen(notebook, trackIds) {
  const { library } = notebook.getState();
  const bare = ({ updatedAt, deviceId, ownerId, ...fields }) => fields;
  const all = (entity) => [...library.tables[entity].records.values()].map(bare);
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const track = (id) => {
    const ref = trackRef(library, id);
    return {
      ...bare(ref.track),
      state: ref.state,
      genreId: findGenre(library, ref.track.genreId)?.name,
    };
  };
  const withTrack = (item) => ({ ...bare(item), trackId: track(item.trackId) });

  return {
    genres: genreIndex(library).all.map(({ name }) => name),
    tracks: trackIds.map(track),
    trackCount: library.tables.track.records.size,
    matchCount: matchIndex(library).count,
    pairs: byId([...storedPairs(library)].map(([id, match]) => ({ ...bare(match), id }))),
    playlists: byId(
      all('playlist').map((list) => ({ ...list, trackIds: list.trackIds.map(track) })),
    ),
    sets: byId(
      all('set').map((set) => ({
        ...set,
        startTrackId: track(set.startTrackId),
        steps: set.steps.map(withTrack),
      })),
    ),
    sessions: byId(
      all('session').map((session) => ({
        ...session,
        entries: sessionEntries(library, session.id).map(withTrack),
      })),
    ),
  };
}

test('any library survives backup and restore, and restoring it again adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyLife, async (life) => {
      const original = await notebookAfter(life);
      const { records, tombstones } = original.getState().library.tables.track;
      const merged = [...tombstones.values()].filter(({ mergedInto }) => mergedInto);
      const trackIds = [...records.keys(), ...merged.map(({ id }) => id)];
      const file = await backup(original);
      const restored = await testNotebook({ plan: 'pro' });

      await importFiles(restored, [reopened(file)]);

      expect(asSeen(restored, trackIds)).toEqual(asSeen(original, trackIds));
      expect(file.text).not.toMatch(new RegExp(`${original.ownerId}|${original.deviceId}`));
      for (const notebook of [restored, original]) {
        expect(writesNothing(await preview(notebook, [reopened(file)]))).toBe(true);
        await notebook.close();
      }
    }),
    { numRuns: 60 },
  );
});

test('restoring any backup over any other library a second time adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyLife, anyLife, async (theirs, mine) => {
      const [source, notebook] = [await notebookAfter(theirs), await notebookAfter(mine)];
      const file = reopened(await backup(source));
      await importFiles(notebook, [file]);
      const { library } = notebook.getState();

      await importFiles(notebook, [file]);

      expect(notebook.getState().library).toBe(library);
      await Promise.all([source.close(), notebook.close()]);
    }),
    { numRuns: 40 },
  );
});

async function withSet() {
  const notebook = await testNotebook();
  const [a, b] = await addTracks(notebook, [{ title: 'A' }, { title: 'B' }, { title: 'Unused' }]);
  const match = { fromTrackId: a.id, toTrackId: b.id };
  await saveMatch(notebook, { ...match, priority: 1 });
  const steps = [{ trackId: a.id, note: 'Lights down' }, { trackId: b.id }];
  return {
    notebook,
    match,
    set: await saveSet(notebook, { name: 'Friday', bpmTolerance: 6, steps }),
  };
}

test('a set that was exported and deleted comes back as a new one, once', async () => {
  const { notebook, set } = await withSet();
  const file = await exported(notebook, set);
  await deleteRecords(notebook, 'set', [set.id]);

  await importFiles(notebook, [file]);
  await importFiles(notebook, [file]);

  expect(live(notebook, 'set')).toMatchObject([{ name: 'Friday', steps: set.steps }]);
  expect(live(notebook, 'set')[0].id).not.toBe(set.id);
  expect(live(notebook, 'track')).toHaveLength(3);
});

test('another DJ gets only the set’s tracks, linked to their own by title and artist', async () => {
  const { notebook, set } = await withSet();
  const friend = await testNotebook();
  const [own] = await addTracks(friend, [{ title: 'a' }]);

  await importFiles(friend, [await exported(notebook, set)]);

  expect(listed(friend, 'set')).toEqual(['Friday: a B']);
  expect(live(friend, 'set')[0].startTrackId).toBe(own.id);
  expect(live(friend, 'track')).toHaveLength(2);
});

test('an old backup undoes no later work', async () => {
  const { notebook, set, match } = await withSet();
  const file = reopened(await backup(notebook));
  await saveMatch(notebook, { ...match, priority: 5 });
  await notebook.write((edit) => {
    edit.update('set', set.id, { steps: set.steps.slice(1) });
    edit.update('track', match.toTrackId, { title: 'B (Dub)' });
  });

  const plan = await preview(notebook, [file]);

  expect(plan.lists).toMatchObject([{ status: 'edited' }]);
  expect(writesNothing(plan)).toBe(true);
});

test('a restored record loses to its original, should sync bring that later', async () => {
  const { notebook } = await withSet();
  const newPhone = await testNotebook();
  await importFiles(newPhone, [reopened(await backup(notebook))]);

  for (const entity of ['track', 'transition', 'set'] as const) {
    const [original, copy] = [notebook, newPhone].map((device) =>
      findVersion(device.getState().library, entity, live(newPhone, entity)[0].id),
    );
    expect([supersedes(original, copy), supersedes(copy, original)]).toEqual([true, false]);
  }
});

test('a session exported while open is imported as ended at its last play', async () => {
  const { notebook, match } = await withSet();
  const open = { status: 'open', startedAt: '2026-03-06T23:00:00.000Z', endedAt: undefined };
  const session = await playNight(notebook, Object.values(match), open, 60_000);
  const other = await testNotebook();

  await importFiles(other, [await exported(notebook, session)]);

  expect(live(other, 'session')).toMatchObject([
    { status: 'ended', endedAt: '2026-03-06T23:01:00.000Z' },
  ]);
});

test('a backup made by version 1 still opens', async () => {
  const notebook = await testNotebook();

  await importFiles(notebook, [
    fileOf('backup.json', readFileSync('test/fixtures/v1/backup.json')),
  ]);

  expect(LIST_ENTITIES.flatMap((entity) => listed(notebook, entity))).toEqual([
    'Warm-up: Émigré Amber Static',
    'Friday: Amber Static Émigré (Juniper)',
    'Harbour Room: Amber Static (Halogen)',
  ]);
  expect(live(notebook, 'transition')).toMatchObject([
    { priority: 1, note: 'Swap bass at the second drop' },
  ]);
  expect(live(notebook, 'track')[0]).toMatchObject({
    bpm: 124,
    genreId: live(notebook, 'genre')[0].id,
  });
});
