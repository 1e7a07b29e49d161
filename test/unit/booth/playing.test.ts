import { sessionLogs } from '@/domain/sessions';
import { addMs, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { deleteRecords } from '@/services/deleting';
import { saveMatch } from '@/services/matches';
import { MissingRecordError } from '@/services/notebook';
import { nameSession, saveSessionAsSet } from '@/services/sessionHistory';
import { endSession, playTrack, startSession, undoLastPlay } from '@/services/sessions';
import { openSessionOf } from '../../support/nights';
import { addTracks, manualClock, testNotebook } from '../../support/notebook';
import { connect } from '../../support/sqlite';

let clock, connection, notebook, a, b, c;
const logs = () => [...sessionLogs(notebook.getState().library).values()];
const playedIds = (from = notebook) => openSessionOf(from)?.entries.map(({ trackId }) => trackId);
const play = (...ids) => Promise.all(ids.map((id) => playTrack(notebook, id)));

beforeEach(async () => {
  clock = manualClock();
  connection = connect();
  notebook = await testNotebook({ clock, connection });
  [a, b, c] = (await addTracks(notebook, [{}, {}, {}])).map(({ id }) => id);
});

describe('Play', () => {
  it('starts one session however quickly it is tapped, and ignores the playing track', async () => {
    const [logged] = await Promise.all([play(a, a, b, a), startSession(notebook)]);
    expect(logged).toEqual([true, false, true, true]);
    expect(logs()).toHaveLength(1);
    expect(playedIds()).toEqual([a, b, a]);
  });

  it('keeps the order when the clock jumps back', async () => {
    await play(a);
    clock.advance(-HOUR_MS);
    await play(b, c);
    expect(playedIds()).toEqual([a, b, c]);
  });

  it('refuses a deleted track, and starts no session for it', async () => {
    await deleteRecords(notebook, 'track', [a]);
    await expect(play(a)).rejects.toThrow(MissingRecordError);
    expect(logs()).toEqual([]);
  });

  it('is taken back by Undo, one play at a time', async () => {
    await play(a, b);
    await undoLastPlay(notebook);
    expect(playedIds()).toEqual([a]);
    await undoLastPlay(notebook);
    await undoLastPlay(notebook);
    expect(playedIds()).toEqual([]);
  });

  it('is still there after a restart', async () => {
    await play(a, b, c);
    expect(playedIds(await testNotebook({ clock, connection }))).toEqual([a, b, c]);
  });
});

describe('End session', () => {
  it('ends now, and the next Play starts another', async () => {
    await play(a);
    clock.advance(5 * MINUTE_MS);
    await endSession(notebook);
    expect(logs()[0].session).toMatchObject({ status: 'ended', endedAt: notebook.now() });
    expect(playedIds()).toBeUndefined();
    await play(a);
    expect(logs()).toHaveLength(2);
    expect(playedIds()).toEqual([a]);
  });

  it('ends a forgotten session at its last track', async () => {
    await play(a);
    clock.advance(9 * HOUR_MS);
    await endSession(notebook);
    expect(logs()[0].session.endedAt).toBe(addMs(notebook.now(), -9 * HOUR_MS));
  });

  it('can be undone', async () => {
    await play(a, b);
    const undo = await endSession(notebook);
    await undo();
    expect(playedIds()).toEqual([a, b]);
    expect(logs()[0].session.endedAt).toBeUndefined();
  });

  it('is not undone once another session is open', async () => {
    await play(a);
    const undo = await endSession(notebook);
    clock.advance(1000);
    await play(b);
    await undo();
    expect(logs().map(({ session }) => session.status)).toEqual(['open', 'ended']);
  });
});

it('names a session, and takes the name away', async () => {
  const { id } = await startSession(notebook);
  expect(await nameSession(notebook, id, 'Harbour Room')).toHaveProperty('name', 'Harbour Room');
  expect(await nameSession(notebook, id, '')).not.toHaveProperty('name');
});

it('saves a session as a set, without the double that a removed play leaves', async () => {
  await saveMatch(notebook, { fromTrackId: a, toTrackId: b });
  await play(a, c, a, b, c);
  await deleteRecords(notebook, 'sessionEntry', [logs()[0].entries[1].id]);
  const { steps } = await saveSessionAsSet(notebook, logs()[0], { name: 'Set', bpmTolerance: 6 });
  expect(steps.map(({ trackId }) => trackId)).toEqual([a, b, c]);
  expect(steps.slice(1).map(({ origin }) => origin)).toEqual(['manual', 'auto']);
});
