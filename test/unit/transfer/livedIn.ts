import fc from 'fast-check';
import { CAMELOT_KEYS } from '@/domain/keys';
import { addMs } from '@/domain/time';
import { deleteRecords } from '@/services/deleting';
import { addGenre } from '@/services/genres';
import { saveMatch } from '@/services/matches';
import { mergeTracks } from '@/services/mergeTracks';
import { createPlaylist } from '@/services/playlists';
import { deleteForever } from '@/services/purge';
import { saveSet } from '@/services/sets';
import { live } from '../../support/importing';
import { addTracks, testNotebook } from '../../support/notebook';

const anyText = fc.string({ unit: 'binary', maxLength: 12 });

const trackFields = fc.record(
  {
    title: fc.oneof(
      fc.constant('Twin'),
      anyText.map((text) => `=${text}`),
    ),
    artist: anyText,
    bpm: fc.double({ min: 20, max: 300, noNaN: true }),
    camelotKey: fc.constantFrom(...CAMELOT_KEYS),
    energy: fc.integer({ min: 1, max: 10 }),
    genre: fc.constantFrom('House', 'Donk', 'Skweee'),
    mood: anyText,
    notes: anyText,
    durationSeconds: fc.integer({ min: 1, max: 900 }),
    folder: fc.constantFrom('/Music #1/', 'C:\\'),
  },
  { requiredKeys: ['title'] },
);

export function playNight(notebook, trackIds, fields = {}, gapMs = 200_000) {
  return notebook.write((edit) => {
    const { startedAt = edit.now } = fields as { startedAt?: string };
    const endedAt = addMs(startedAt, trackIds.length * gapMs);
    const session = edit.create('session', { status: 'ended', startedAt, endedAt, ...fields });
    trackIds.forEach((trackId, at) =>
      edit.create('sessionEntry', {
        sessionId: session.id,
        trackId,
        playedAt: addMs(startedAt, at * gapMs),
      }),
    );
    return session;
  });
}

const ACTIONS = {
  match: (notebook, [fromTrackId, toTrackId], note) =>
    fromTrackId !== toTrackId && saveMatch(notebook, { fromTrackId, toTrackId, priority: 2, note }),
  playlist: (notebook, ids) => createPlaylist(notebook, 'Crate', ids),
  set: (notebook, ids, note) =>
    saveSet(notebook, {
      name: 'Set',
      bpmTolerance: 4,
      steps: ids.map((trackId) => ({ trackId, note })),
    }),
  night: (notebook, ids, note) =>
    playNight(notebook, ids, note.length % 2 ? { name: 'Gig', untimed: true } : {}),
  merge: (notebook, [a, b]) => a !== b && mergeTracks(notebook, [[a, b]]),
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  picks: fc.array(fc.nat(20), { minLength: 2, maxLength: 4 }),
  note: anyText,
  thenDelete: fc.option(
    fc.constantFrom('track', 'track', 'genre', 'transition', 'playlist', 'set', 'session'),
    { freq: 2 },
  ),
  forever: fc.boolean(),
});

/** Some tracks, and what a DJ went on to do with them. */
export const anyLife = fc.record({
  tracks: fc.array(trackFields, { minLength: 3, maxLength: 10 }),
  steps: fc.array(step, { maxLength: 14, size: 'max' }),
});

export async function notebookAfter({ tracks, steps }) {
  const notebook = await testNotebook({ plan: 'pro', ownerId: 'account-4711' });
  for (const { genre, folder, ...fields } of tracks) {
    const genreId = genre && (await addGenre(notebook, genre));
    const location = folder && `${folder}${fields.artist} - ${fields.title}.mp3`;
    await addTracks(notebook, [{ ...fields, genreId, location }]);
  }
  const pick = (entity, at) => live(notebook, entity)[at % live(notebook, entity).length]?.id;

  for (const { action, picks, note, thenDelete: entity, forever } of steps) {
    const ids = picks.map((at) => pick('track', at));
    if (ids[0]) await ACTIONS[action](notebook, ids, note);
    const id = entity && pick(entity, picks[0]);
    if (id) await deleteRecords(notebook, entity, [id]);
    if (id && forever) await deleteForever(notebook, [{ entity, id }]);
  }
  return notebook;
}
