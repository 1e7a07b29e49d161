import fc from 'fast-check';
import { supersedes } from '@/domain/changes';
import { daysLeft, recentlyDeleted } from '@/domain/deleted';
import { findVersion } from '@/domain/library';
import { matchIndex } from '@/domain/matches';
import { DAY_MS } from '@/domain/time';
import { trackRef } from '@/domain/tracks';
import { deleteRecords, restoreRecord } from '@/services/deleting';
import { saveMatch } from '@/services/matches';
import { createPlaylist } from '@/services/playlists';
import { deleteForever, purgeExpired } from '@/services/purge';
import { addTracks, manualClock, testNotebook } from '../../support/notebook';

async function oneOfEach() {
  const clock = manualClock();
  const notebook = await testNotebook({ clock });
  const [a, b, loose] = await addTracks(notebook, [
    { title: 'Amber Static', artist: 'Lowtide Unit', bpm: 124, notes: 'Long intro' },
    { title: 'Halogen' },
    { title: 'Juniper' },
  ]);
  const transition = await saveMatch(notebook, { fromTrackId: a.id, toTrackId: b.id });
  const playlist = await createPlaylist(notebook, 'Bag', [a.id, b.id]);
  const { set, session } = await notebook.write((edit) => {
    const steps = [{ id: edit.newId(), trackId: a.id, origin: 'auto' as const }];
    const session = edit.create('session', { status: 'ended', startedAt: edit.now });
    edit.create('sessionEntry', { sessionId: session.id, trackId: a.id, playedAt: edit.now });
    const set = edit.create('set', { name: 'Warm-up', startTrackId: a.id, bpmTolerance: 6, steps });
    return { set, session };
  });
  const records = { track: a, transition, playlist, set, session };
  return { notebook, clock, records, loose, library: () => notebook.getState().library };
}

const KINDS = ['track', 'transition', 'playlist', 'set', 'session'] as const;

describe('Recently Deleted', () => {
  it('lists every kind of item, the latest first, with its days left', async () => {
    const { notebook, clock, records, library } = await oneOfEach();
    for (const kind of KINDS) {
      await deleteRecords(notebook, kind, [records[kind].id]);
      clock.advance(DAY_MS);
    }
    clock.advance(-1);
    expect(
      recentlyDeleted(library()).map((item) => [item.entity, daysLeft(item, notebook.now())]),
    ).toEqual([
      ['session', 30],
      ['set', 29],
      ['playlist', 28],
      ['transition', 27],
      ['track', 26],
    ]);
  });

  it('changes nothing by deleting and then restoring, in any order', () =>
    fc.assert(
      fc.asyncProperty(fc.shuffledSubarray([...KINDS]), fc.boolean(), async (kinds, reversed) => {
        const { notebook, records, library } = await oneOfEach();
        const contents = () =>
          Object.values(library().tables).map((table) =>
            [...table.records.values()].map(({ updatedAt, ...fields }) => fields),
          );
        const before = contents();
        for (const kind of kinds) await deleteRecords(notebook, kind, [records[kind].id]);
        for (const kind of reversed ? [...kinds].reverse() : kinds) {
          await restoreRecord(notebook, kind, records[kind].id);
        }
        expect(contents()).toEqual(before);
      }),
      { numRuns: 30 },
    ));

  it('hides a deleted track’s matches until it comes back', async () => {
    const { notebook, records, library } = await oneOfEach();
    const undo = await deleteRecords(notebook, 'track', [records.track.id]);
    expect(matchIndex(library()).count).toBe(0);
    await undo();
    expect(matchIndex(library()).count).toBe(1);
  });
});

describe('the purge', () => {
  it('leaves a record for 30 days, then a tombstone under its stamp, and queues nothing', async () => {
    const { notebook, clock, loose, library } = await oneOfEach();
    await deleteRecords(notebook, 'track', [loose.id]);
    const deletion = findVersion(library(), 'track', loose.id);
    const { edits } = notebook.getState();

    clock.advance(30 * DAY_MS - 1);
    await purgeExpired(notebook);
    expect(recentlyDeleted(library())).toHaveLength(1);

    clock.advance(1);
    await purgeExpired(notebook);
    const tombstone = findVersion(library(), 'track', loose.id);
    const { id, updatedAt, deviceId } = deletion.payload;
    expect(recentlyDeleted(library())).toEqual([]);
    expect(tombstone.payload).toEqual({ id, updatedAt, deviceId, title: 'Juniper' });
    expect(supersedes(tombstone, deletion)).toBe(true);
    expect(notebook.getState().edits).toBe(edits);
  });
});

describe('deleting forever', () => {
  it('keeps the name of a track that a list holds, and of no other', async () => {
    const { notebook, records, loose, library } = await oneOfEach();
    const ids = [records.track.id, loose.id];
    await deleteRecords(notebook, 'track', ids);
    await deleteForever(
      notebook,
      ids.map((id) => ({ entity: 'track', id })),
    );
    expect(ids.map((id) => trackRef(library(), id))).toEqual([
      { state: 'gone', track: { id: ids[0], title: 'Amber Static', artist: 'Lowtide Unit' } },
      { state: 'gone', track: { id: ids[1], title: '' } },
    ]);
  });

  it('takes a session’s plays with it', async () => {
    const { notebook, records, library } = await oneOfEach();
    await deleteRecords(notebook, 'session', [records.session.id]);
    await deleteForever(notebook, [{ entity: 'session', id: records.session.id }]);
    expect(library().tables.sessionEntry.records.size).toBe(0);
    expect(library().tables.sessionEntry.tombstones.size).toBe(1);
  });

  it('spares a record that was restored while the question was on screen', async () => {
    const { notebook, loose, library } = await oneOfEach();
    await deleteForever(notebook, [{ entity: 'track', id: loose.id }]);
    expect(trackRef(library(), loose.id).state).toBe('live');
  });
});
