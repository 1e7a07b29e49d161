import { findLive } from '@/domain/library';
import { planSet } from '@/domain/planner/plan';
import { planRequest, provenByLookingAhead } from '@/domain/setDraft';
import { placeSteps, savedSets, summarizeSet, toRehearse } from '@/domain/sets';
import { deleteRecords } from '@/services/deleting';
import { saveMatch } from '@/services/matches';
import { readSlot } from '@/services/notebook';
import { adoptPlan, discardDraft, reopenSet, saveDraft, SET_DRAFT } from '@/services/setDraft';
import { duplicateSet, saveSet } from '@/services/sets';
import { draftEditor, savedSetEditor } from '@/services/setSteps';
import { addTracks, testNotebook } from '../../support/notebook';

let notebook, a, b, c, d, e;
const library = () => notebook.getState().library;
const draft = () => readSlot(notebook.getState().values, SET_DRAFT);
const match = (from, to, priority?) =>
  saveMatch(notebook, { fromTrackId: from.id, toTrackId: to.id, priority });
const save = (...tracks) =>
  saveSet(notebook, {
    name: 'Friday',
    bpmTolerance: 6,
    steps: tracks.map(({ id }) => ({ trackId: id })),
  });

/** "A = B ~ C (note)": a match leads from A to B, and none from B to C. */
const drawn = ({ steps }) =>
  placeSteps(library(), steps, 6)
    .flatMap(({ step, ref, arrival }) => [
      arrival && (arrival.origin === 'manual' ? '=' : '~'),
      ref.track.title,
      step.note && `(${step.note})`,
    ])
    .filter(Boolean)
    .join(' ');

async function generate(start, from = 0, amount = 4) {
  const brief = { mode: 'stepByStep', length: { unit: 'tracks', amount }, tolerance: 6 };
  const request = planRequest(library(), { brief, start, from }, draft()?.steps ?? []);
  return adoptPlan(notebook, { brief, start, from }, await planSet(library(), brief.mode, request));
}

beforeEach(async () => {
  notebook = await testNotebook();
  [a, b, c, d, e] = await addTracks(
    notebook,
    [...'ABCDE'].map((title) => ({ title, camelotKey: '8A', bpm: 124 })),
  );
  await match(a, b);
});

describe('a saved set', () => {
  test('each edit labels the steps afresh, and a note stays with its step', async () => {
    const { id, steps } = await save(a, b, c);
    const editor = savedSetEditor(notebook, id);
    const stored = () => findLive(library(), 'set', id);

    await editor.update(steps[1].id, { note: 'loop' });
    await editor.move(1, 0);
    expect([drawn(stored()), stored().startTrackId]).toEqual(['B (loop) ~ A ~ C', b.id]);
    await editor.move(0, 2);
    const undo = await editor.remove(steps[2], 1);
    expect([drawn(stored()), stored().steps[1].origin]).toEqual(['A = B (loop)', 'manual']);
    await editor.insert(2, d.id);
    await undo();
    expect(drawn(stored())).toBe('A ~ C ~ B (loop) ~ D');
  });

  test('a deleted track keeps its place and its label, and is not rehearsed', async () => {
    const set = await save(a, b, c, d, d);
    await deleteRecords(notebook, 'track', [b.id]);
    const steps = placeSteps(library(), set.steps, 6);
    expect([drawn(set), steps[1].ref.state]).toEqual(['A = B ~ C ~ D ~ D', 'deleted']);
    expect(toRehearse(steps)).toMatchObject([{ from: c, to: d }]);
  });

  test('its running time is estimated where only some tracks have a length', async () => {
    const [timed] = await addTracks(notebook, [{ durationSeconds: 200 }]);
    const timeOf = async (...tracks) =>
      summarizeSet(placeSteps(library(), (await save(...tracks)).steps, 6)).runningTime;
    expect(await timeOf(a, b)).toBeUndefined();
    expect(await timeOf(timed)).toEqual({ seconds: 200, estimated: false });
    expect(await timeOf(a, timed)).toEqual({ seconds: 500, estimated: true });
  });

  test('a copy has the same steps, and a name cut to fit', async () => {
    const copy = await duplicateSet(notebook, (await save(a, b)).id, 'x'.repeat(205));
    expect([drawn(copy), copy.name.length, savedSets(library()).length]).toEqual(['A = B', 200, 2]);
  });
});

describe('the draft', () => {
  test('regenerating keeps the step and those before it, and can be undone', async () => {
    await generate(a);
    await draftEditor(notebook).update(draft().steps[0].id, { note: 'intro' });
    await draftEditor(notebook).update(draft().steps[1].id, { note: 'loop' });
    await match(b, e);
    const undo = await generate(b, 1);
    expect(drawn(draft())).toBe('A (intro) = B (loop) = E ~ C');
    await undo();
    expect(drawn(draft())).toBe('A (intro) = B (loop) ~ C ~ D');
  });

  test('a locked step survives regenerating, and the lock is not saved', async () => {
    await generate(a);
    await draftEditor(notebook).update(draft().steps[3].id, { locked: true, note: 'closer' });
    await generate(e);
    expect(drawn(draft())).toBe('E ~ A = B ~ D (closer)');
    expect((await saveDraft(notebook, 'Friday')).steps[3]).not.toHaveProperty('locked');
    expect(draft()).toBeUndefined();
  });

  test('regenerating among steps added by hand keeps the length', async () => {
    await generate(a, 0, 2);
    await draftEditor(notebook).insert(2, e.id);
    expect(draft().outcome).toBeUndefined();
    await generate(b, 1, 2);
    expect(drawn(draft())).toBe('A = B ~ C');
  });

  test('it knows how many more steps looking ahead would prove', async () => {
    for (const [from, to] of [
      [a, c],
      [c, d],
      [d, e],
    ])
      await match(from, to, 5);
    await generate(a);
    expect(drawn(draft())).toBe('A = B ~ C = D');
    expect(await provenByLookingAhead(library(), draft(), async () => {})).toBe(1);
  });

  test('a reopened set is saved over, unless it starts from another track', async () => {
    const set = await save(a, c);
    await reopenSet(notebook, set);
    await generate(a);
    const edited = await saveDraft(notebook, 'Friday');
    expect([edited.id, drawn(edited)]).toEqual([set.id, 'A = B ~ C ~ D']);

    await reopenSet(notebook, edited);
    await generate(e);
    expect((await saveDraft(notebook, 'Saturday')).id).not.toBe(set.id);
  });

  test('a set that was changed meanwhile is not saved over', async () => {
    const set = await save(a, c);
    await reopenSet(notebook, set);
    await savedSetEditor(notebook, set.id).update(set.steps[1].id, { note: 'loop' });
    await saveDraft(notebook, 'Friday');
    expect(savedSets(library()).map(drawn).sort()).toEqual(['A ~ C', 'A ~ C (loop)']);
  });

  test('changes to a set that was deleted meanwhile are saved as a new one', async () => {
    const set = await save(a, c);
    await reopenSet(notebook, set);
    await deleteRecords(notebook, 'set', [set.id]);
    await (
      await discardDraft(notebook)
    )();
    const saved = await saveDraft(notebook, 'Friday');
    expect([savedSets(library()), drawn(saved)]).toEqual([[saved], 'A ~ C']);
  });
});
