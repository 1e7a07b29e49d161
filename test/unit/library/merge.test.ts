import fc from 'fast-check';
import { duplicateGroups } from '@/domain/duplicates';
import { findMatch, matchIndex } from '@/domain/matches';
import { findLiveTrack, liveTracks } from '@/domain/tracks';
import { saveMatch } from '@/services/matches';
import { mergeTracks, NotesTooLongError } from '@/services/mergeTracks';
import { editTrack } from '@/services/tracks';
import { collectionFile, importFiles, listed } from '../../support/importing';
import { testNotebook } from '../../support/notebook';
import { aTrack, libraryOf, STAMP } from '../../support/records';

const id = (at) => `00000000-0000-4000-8000-${String(at).padStart(12, '0')}`;

/** Tracks take rising ids, and matches name them by place. */
async function notebookWith(tracks, matches = []) {
  const notebook = await testNotebook();
  await notebook.write((edit) =>
    tracks.map((fields, at) =>
      edit.create('track', { title: 'Halogen', source: 'import', ...fields }, id(at)),
    ),
  );
  for (const [from, to, details] of matches) {
    await saveMatch(notebook, { fromTrackId: id(from), toTrackId: id(to), ...details });
  }
  const merge = (...groups) =>
    mergeTracks(
      notebook,
      groups.map((places) => places.map(id)),
    );
  return { notebook, merge, library: () => notebook.getState().library };
}

describe('finding duplicates', () => {
  const groupsOf = (...tracks) =>
    duplicateGroups(
      libraryOf({
        track: tracks.map((fields, at) => aTrack('Halogen', { id: id(at), ...fields })),
      }),
    );

  it('groups live tracks by title and artist, whatever their case and spacing', () => {
    const groups = groupsOf(
      { artist: 'Tram Lights' },
      { artist: 'TRAM  lights', title: 'halogen' },
      { artist: 'Tram Lights', deletedAt: STAMP.updatedAt },
      { artist: 'Tram Lights', title: 'Halogen (Dub)' },
      {},
    );
    expect(groups.map(({ tracks }) => tracks.map((track) => track.id))).toEqual([[id(0), id(1)]]);
  });

  it.each([
    [{ bpm: 128 }, { camelotKey: '8A' }, []],
    [{ durationSeconds: 300 }, { durationSeconds: 301.5 }, []],
    [{ durationSeconds: 300 }, { durationSeconds: 420 }, ['durationSeconds']],
    [{ bpm: 128, camelotKey: '8A' }, { bpm: 126, camelotKey: '9A' }, ['camelotKey', 'bpm']],
  ])('%j and %j conflict on %j', (a, b, conflicts) => {
    expect(groupsOf(a, b)[0].conflicts).toEqual(conflicts);
  });
});

describe('merging', () => {
  it('keeps the smallest id, fills its empty fields and joins the notes', async () => {
    const { merge, library } = await notebookWith([
      { bpm: 128, notes: 'Long intro' },
      { bpm: 126, camelotKey: '8A', notes: 'Vocal at 2:10' },
      { energy: 7, notes: 'Long intro' },
    ]);
    await merge([2, 1, 0]);
    expect(liveTracks(library())).toMatchObject([
      { id: id(0), bpm: 128, camelotKey: '8A', energy: 7, notes: 'Long intro\nVocal at 2:10' },
    ]);
    expect(library().tables.track.tombstones.get(id(2)).mergedInto).toBe(id(0));
  });

  it('leads old ids and files to the survivor through a second merge', async () => {
    const { merge, library } = await notebookWith([...'abc'].map((sourceKey) => ({ sourceKey })));
    await merge([1, 2]);
    await merge([0, 1]);
    expect(findLiveTrack(library(), id(2))).toMatchObject({
      id: id(0),
      sourceKey: 'a',
      mergedKeys: ['b', 'c'],
    });
  });

  it('finds the survivor when either file is imported again, even once it is retitled', async () => {
    const { notebook, library } = await notebookWith([]);
    const titles = ['Halogen', 'Halogen (copy)'];
    await importFiles(notebook, [collectionFile(titles)]);
    await mergeTracks(notebook, [liveTracks(library()).map((track) => track.id)]);
    await editTrack(notebook, liveTracks(library())[0].id, { title: 'Retitled' });

    await importFiles(notebook, [collectionFile(titles, { A: [0], B: [1] })]);
    expect(liveTracks(library())).toHaveLength(1);
    expect(listed(notebook, 'playlist')).toEqual(['A: Retitled', 'B: Retitled']);
  });

  it('makes one match of two, with the better priority and both notes', async () => {
    const { merge, library } = await notebookWith(
      [{}, {}, { title: 'Juniper' }, { title: 'Juniper' }],
      [
        [0, 2, { priority: 1, note: 'Swap bass' }],
        [1, 3, { priority: 4, note: 'Echo out' }],
      ],
    );
    await merge([0, 1], [2, 3]);
    expect(matchIndex(library()).count).toBe(1);
    expect(findMatch(library(), id(0), id(2)).transition).toMatchObject({
      priority: 1,
      note: 'Swap bass\nEcho out',
    });
  });

  it('refuses rather than cut a note', async () => {
    const { merge, library } = await notebookWith([{ notes: 'a'.repeat(2000) }, { notes: 'b' }]);
    await expect(merge([0, 1])).rejects.toThrow(NotesTooLongError);
    expect(liveTracks(library())).toHaveLength(2);
  });

  it('loses no note or match, and Undo puts everything back', async () => {
    const contents = ({ tables }) =>
      [...tables.track.records.values(), ...tables.transition.records.values()]
        .map(({ updatedAt, ...fields }) => fields)
        .sort((a, b) => a.id.localeCompare(b.id));
    const pair = fc.uniqueArray(fc.nat(4), { minLength: 2, maxLength: 2 });

    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(pair, { selector: String }), async (pairs) => {
        const tracks = [0, 1, 2, 3, 4].map((at) => ({
          notes: `track ${at}`,
          energy: at || undefined,
        }));
        const matches = pairs.map((ends) => [...ends, { note: `match ${ends}` }]);
        const { notebook, merge, library } = await notebookWith(tracks, matches);
        const before = contents(library());

        const undo = await merge([0, 3], [1, 4]);
        tracks.forEach(({ notes }, at) => {
          expect(findLiveTrack(library(), id(at)).notes).toContain(notes);
        });
        for (const [from, to, { note }] of matches) {
          const [a, b] = [from, to].map((at) => findLiveTrack(library(), id(at)));
          const kept = a === b ? a.notes : findMatch(library(), a.id, b.id).transition.note;
          expect(kept).toContain(note);
        }

        await undo();
        expect(contents(library())).toEqual(before);
        await notebook.close();
      }),
      { numRuns: 30 },
    );
  });
});
