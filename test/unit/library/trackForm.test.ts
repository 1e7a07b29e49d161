import { editedOnly } from '@/components/editor/editedOnly';
import { formValuesOf, trackFormSchema } from '@/components/editor/trackForm';
import { describeIssue } from '@/i18n/problems';
import { addTrack, editTrack } from '@/services/tracks';
import { testNotebook } from '../../support/notebook';

const submit = (typed) =>
  trackFormSchema.safeParse(
    { ...formValuesOf({ title: 'Halogen' }), ...typed },
    { error: describeIssue },
  );

describe('the track form', () => {
  it.each([
    ['title', ` ${'🎧'.repeat(200)} `, '🎧'.repeat(200)],
    ['bpm', '122,5', 122.5],
    ['bpm', '123.96', 124],
    ['bpm', '20', 20],
    ['bpm', '300', 300],
    ['bpm', ' ', undefined],
    ['camelotKey', 'F#m', '11A'],
    ['camelotKey', '', undefined],
    ['energy', '10', 10],
    ['durationSeconds', '6:30', 390],
    ['durationSeconds', '6.30', 390],
    ['durationSeconds', '1:02:03', 3723],
    ['genreId', '', undefined],
  ])('reads %s %#', (field, typed, value) => {
    const { data, error } = submit({ [field]: typed });
    expect(error).toBeUndefined();
    expect(data[field]).toBe(value);
  });

  it.each([
    ['title', '  ', 'can’t be empty'],
    ['title', 'x'.repeat(201), '200 characters'],
    ['artist', 'x'.repeat(201), '200 characters'],
    ['mood', 'x'.repeat(101), '100 characters'],
    ['notes', 'x'.repeat(2001), '2,000 characters'],
    ['bpm', '19.9', '20 or more'],
    ['bpm', '300.1', '300 or less'],
    ['bpm', 'fast', 'Enter a number'],
    ['camelotKey', '13A', 'Type a key'],
    ['durationSeconds', '6', 'minutes and seconds'],
    ['durationSeconds', '6:75', 'minutes and seconds'],
    ['durationSeconds', '0:00', 'minutes and seconds'],
  ])('refuses %s %#, beside that field', (field, typed, message) => {
    expect(submit({ [field]: typed }).error.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  it('writes only what was edited, and can clear a field', async () => {
    const notebook = await testNotebook();
    const opened = await addTrack(notebook, { title: 'Halogen', bpm: 128, durationSeconds: 390.4 });
    await editTrack(notebook, opened.id, { mood: 'Changed elsewhere' });

    const { data } = submit({ ...formValuesOf(opened), bpm: '', artist: 'Tram Lights' });
    const saved = await editTrack(
      notebook,
      opened.id,
      editedOnly(data, { bpm: true, artist: true }),
    );
    expect(saved).toMatchObject({
      artist: 'Tram Lights',
      mood: 'Changed elsewhere',
      durationSeconds: 390.4,
    });
    expect(saved).not.toHaveProperty('bpm');
  });
});
