import { NewerDatabaseError } from '@/database/migrations';
import { EARLIEST_STAMP } from '@/domain/changes';
import { findRecord } from '@/domain/library';
import { addMs, HOUR_MS } from '@/domain/time';
import { liveTracks, trackRef } from '@/domain/tracks';
import { saveMatches } from '@/services/matches';
import { CancelledError, CLOCK_OFFSET, MissingRecordError } from '@/services/notebook';
import { addTracks, manualClock, testNotebook } from '../../support/notebook';
import { aTrack } from '../../support/records';
import { connect } from '../../support/sqlite';

const pendingIds = async (connection) =>
  (await connection.getAllAsync('SELECT id FROM pending_changes', [])).map(({ id }) => id);

describe('the write path', () => {
  it('keeps records, tombstones, the queue and the device id across a restart', async () => {
    const connection = connect();
    const first = await testNotebook({ connection });
    const [, erased] = await addTracks(first, [{ title: 'Émigré "🎧" \\ 東京 %s' }, {}]);
    await first.write((edit) => edit.erase('track', erased.id, { keepName: true }));

    const second = await testNotebook({ connection });
    expect(second.getState().library.tables).toEqual(first.getState().library.tables);
    expect(second.getState().queue.pending).toBe(2);
    expect(second.deviceId).toBe(first.deviceId);
    expect(trackRef(second.getState().library, erased.id)).toEqual({
      state: 'gone',
      track: { id: erased.id, title: 'Track 2' },
    });
  });

  it('loads a library that spans several batches', async () => {
    const connection = connect();
    await addTracks(await testNotebook({ connection, plan: 'pro' }), Array(10_001).fill({}));
    const { library, queue } = (await testNotebook({ connection })).getState();
    expect(liveTracks(library)).toHaveLength(10_001);
    expect(queue.pending).toBe(10_001);
  });

  it('holds one pending change per record, under a new id at each edit', async () => {
    const connection = connect();
    const notebook = await testNotebook({ connection });
    const [track] = await addTracks(notebook, [{}]);
    const [before] = await pendingIds(connection);
    await notebook.write((edit) => edit.update('track', track.id, { bpm: 124 }));
    expect(await pendingIds(connection)).toEqual([before + 1]);
  });

  it('cleans text, rounds the tempo and drops blank fields', async () => {
    const [track] = await addTracks(await testNotebook(), [
      { title: ' Ma\u0308n\0ner\ud800 ', artist: '  ', bpm: 123.95 },
    ]);
    expect(track).toMatchObject({ title: 'Männer', bpm: 124 });
    expect(track).not.toHaveProperty('artist');
  });

  it('stores nothing of a write that has an invalid record', async () => {
    const notebook = await testNotebook();
    await expect(addTracks(notebook, [{}, { title: '🎧'.repeat(201) }])).rejects.toThrow(/200/);
    expect(notebook.getState().queue.pending).toBe(0);
    await expect(addTracks(notebook, [{ title: '🎧'.repeat(200) }])).resolves.toHaveLength(1);
  });

  it('keeps fields that this version does not know', async () => {
    const notebook = await testNotebook();
    const payload = { ...aTrack('Halogen'), cuePoints: [32, 64] };
    await notebook.transact((tx) => tx.store([{ entity: 'track', op: 'upsert', payload }]));
    const saved = await notebook.write((edit) => edit.update('track', payload.id, { energy: 5 }));
    expect(saved).toMatchObject({ cuePoints: [32, 64], energy: 5 });
  });

  it('applies overlapping edits one after the other', async () => {
    const notebook = await testNotebook();
    const [{ id }] = await addTracks(notebook, [{}]);
    await Promise.all([
      notebook.write((edit) => edit.update('track', id, { bpm: 124 })),
      notebook.write((edit) => edit.update('track', id, { energy: 7 })),
    ]);
    expect(findRecord(notebook.getState().library, 'track', id)).toMatchObject({
      bpm: 124,
      energy: 7,
    });
  });

  it('refuses to edit a record that was deleted forever', async () => {
    const notebook = await testNotebook();
    const [{ id }] = await addTracks(notebook, [{}]);
    await notebook.write((edit) => edit.erase('track', id));
    await expect(notebook.write((edit) => edit.update('track', id, {}))).rejects.toThrow(
      MissingRecordError,
    );
  });

  it('leaves the screen and the store in agreement when the disk is full', async () => {
    const connection = connect();
    const notebook = await testNotebook({ connection, plan: 'pro' });
    await addTracks(notebook, [{ title: 'Kept' }]);
    await connection.execAsync('PRAGMA max_page_count = 1');
    await expect(addTracks(notebook, Array(500).fill({}))).rejects.toThrow(/full/);

    const reopened = await testNotebook({ connection });
    expect(liveTracks(notebook.getState().library).map(({ title }) => title)).toEqual(['Kept']);
    expect(reopened.getState().library.tables).toEqual(notebook.getState().library.tables);
  });

  it('stores nothing of a cancelled write', async () => {
    const connection = connect();
    const notebook = await testNotebook({ connection });
    const write = notebook.write((edit) => edit.create('genre', { name: 'Dub' }), {
      signal: AbortSignal.abort(),
    });
    await expect(write).rejects.toThrow(CancelledError);
    expect(await connection.getAllAsync('SELECT * FROM records', [])).toEqual([]);
  });

  it('does not open a database from a later version', async () => {
    const connection = connect();
    await connection.execAsync('PRAGMA user_version = 999');
    await expect(testNotebook({ connection })).rejects.toThrow(NewerDatabaseError);
  });
});

describe('stamps', () => {
  it('use the server’s clock, and advance even when the device’s goes back', async () => {
    const clock = manualClock('2027-01-07T22:00:00.000Z');
    const notebook = await testNotebook({ clock });
    await notebook.write((edit) => edit.set(CLOCK_OFFSET, HOUR_MS));
    const [{ id, updatedAt }] = await addTracks(notebook, [{}]);
    expect(updatedAt).toBe('2027-01-07T23:00:00.000Z');

    clock.advance(-5 * HOUR_MS);
    const edited = await notebook.write((edit) => edit.update('track', id, { bpm: 120 }));
    expect(edited.updatedAt).toBe('2027-01-07T23:00:00.001Z');
  });

  it('are as low as they can be for bulk work', async () => {
    const clock = manualClock();
    const notebook = await testNotebook({ clock });
    const [a, b] = await addTracks(notebook, [{}, {}]);
    clock.advance(HOUR_MS);

    const filled = await notebook.write((edit) => edit.update('track', a.id, { bpm: 120 }), {
      bulk: true,
    });
    const [match] = await saveMatches(notebook, [{ fromTrackId: a.id, toTrackId: b.id }]);
    expect(filled.updatedAt).toBe(addMs(a.updatedAt, 1));
    expect(match.updatedAt).toBe(EARLIEST_STAMP);
  });
});
