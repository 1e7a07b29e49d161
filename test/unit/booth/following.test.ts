import { guideProgress } from '@/domain/following';
import { DAY_MS } from '@/domain/time';
import { deleteRecords } from '@/services/deleting';
import { dropGuide, follow, leaveGuide, rejoinGuide } from '@/services/following';
import { readSlot } from '@/services/notebook';
import { endSession, GUIDES, playTrack, undoLastPlay } from '@/services/sessions';
import { saveSet } from '@/services/sets';
import { openSessionOf } from '../../support/nights';
import { addTracks, manualClock, testNotebook } from '../../support/notebook';
import { connect } from '../../support/sqlite';

let clock, connection, notebook, tracks;
const ids = (titles) => [...titles].map((name) => tracks.find(({ title }) => title === name).id);
const play = (titles) => Promise.all(ids(titles).map((id) => playTrack(notebook, id)));
const guides = () => readSlot(notebook.getState().values, GUIDES) ?? [];

async function followSet(titles) {
  const steps = ids(titles).map((trackId, at) => ({ trackId, note: `Note ${at + 1}` }));
  const set = await saveSet(notebook, { name: 'Set', bpmTolerance: 6, steps });
  await follow(notebook, { kind: 'set', setId: set.id });
}

function progress() {
  const guide = guides().find(({ left }) => !left);
  const entries = openSessionOf(notebook)?.entries ?? [];
  return guide && guideProgress(notebook.getState().library, guide, entries);
}
const next = () => progress()?.next?.track.title;

beforeEach(async () => {
  clock = manualClock();
  connection = connect();
  notebook = await testNotebook({ clock, connection });
  tracks = await addTracks(
    notebook,
    [...'ABCDXY'].map((title) => ({ title })),
  );
});

it('pins each step with its note until the set is finished, and steps back with Undo', async () => {
  await followSet('ABC');
  expect(openSessionOf(notebook)).toBeUndefined();
  expect(next()).toBe('A');
  await play('A');
  expect(progress().next).toMatchObject({ step: 2, note: 'Note 2' });
  await play('BC');
  expect(progress()).toEqual({ steps: 3, next: undefined, strayed: false });
  await undoLastPlay(notebook);
  expect(next()).toBe('C');
});

it.each([
  ['A', 'B'],
  ['AC', 'A'],
  ['AX', 'A'],
])('begun after playing %s, starts at %s', async (before, expected) => {
  await play(before);
  await followSet('ABC');
  expect(next()).toBe(expected);
});

it('waits while something else is played, and goes on from a step played early', async () => {
  await followSet('ABCD');
  await play('AXY');
  expect(progress()).toMatchObject({ strayed: true, next: { step: 2 } });
  await play('C');
  expect(progress()).toMatchObject({ strayed: false, next: { step: 4 } });
});

it('keeps its place in a set that holds a track twice', async () => {
  await followSet('ABAC');
  await play('A');
  expect(next()).toBe('B');
  await play('BA');
  expect(next()).toBe('C');
});

it('passes over a deleted track', async () => {
  await followSet('ABC');
  await play('A');
  await deleteRecords(notebook, 'track', ids('B'));
  expect(next()).toBe('C');
});

it('puts a set aside for a route, and rejoins it where it was left', async () => {
  await followSet('ABC');
  await play('A');
  await follow(notebook, { kind: 'route', trackIds: ids('AXY') });
  expect(next()).toBe('X');
  await play('XY');
  await dropGuide(notebook, 'route');
  expect(next()).toBeUndefined();
  await rejoinGuide(notebook, 'set');
  expect(next()).toBe('B');
  await leaveGuide(notebook);
  expect(guides()).toMatchObject([{ left: true }]);
});

it('keeps its place when asked for again, and starts over once finished', async () => {
  await followSet('ABC');
  await play('AB');
  await follow(notebook, guides()[0].source);
  expect(next()).toBe('C');
  await play('C');
  await follow(notebook, guides()[0].source);
  expect(next()).toBe('A');
});

it('stays lined up when last night’s forgotten session is ended', async () => {
  await play('X');
  clock.advance(DAY_MS);
  await followSet('ABC');
  await endSession(notebook);
  expect(next()).toBe('A');
});

it('survives a restart, and ends with the session', async () => {
  await followSet('ABC');
  await play('A');
  notebook = await testNotebook({ clock, connection });
  expect(next()).toBe('B');
  await endSession(notebook);
  expect(guides()).toEqual([]);
});
