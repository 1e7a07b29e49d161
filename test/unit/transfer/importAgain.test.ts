import fc from 'fast-check';
import { collectionFile, importFiles } from '../../support/importing';
import { addTracks, testNotebook } from '../../support/notebook';

const RUNS = Number(process.env.IMPORT_RUNS ?? 300);
const SAMPLES = ['/rekordbox/Sampler/OSC/1.wav', '/rekordbox/Sampler/OSC/2.wav'];

// So few names, lengths and paths that rows keep contradicting each other.
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const name = { title: fc.constantFrom('A', 'a ', 'B', 'C'), artist: maybe(undefined, 'X') };
const seconds = maybe(300, 320, 340, 400);
const track = fc.record({
  ...name,
  seconds,
  bpm: maybe(120, 124),
  genre: maybe('House', 'Donk'),
  path: fc.constantFrom('', '', '/1.mp3', '/2.mp3', '/3.mp3', '/4.mp3', ...SAMPLES),
});
const collection = fc
  .array(track, { minLength: 1, maxLength: 8 })
  .chain((tracks) =>
    fc
      .dictionary(
        fc.constantFrom('One', 'Two', 'HISTORY 2024-01-10', 'HISTORY 2024-01-10 (1)'),
        fc.array(fc.nat(tracks.length - 1), { maxLength: 4 }),
      )
      .map((lists) => [tracks, lists]),
  );
const filesOf = (collections) =>
  collections.map(([tracks, lists]) => collectionFile(tracks, lists));

test(
  'importing any files into any library a second time writes nothing',
  async () => {
    const typedIn = fc.array(fc.record({ ...name, durationSeconds: seconds }), { maxLength: 2 });
    const importedBefore = fc.array(collection, { maxLength: 1 });
    const picked = fc.array(collection, { minLength: 1, maxLength: 2 });
    const crateOf = (...rows) => [
      [rows.map((row) => ({ title: 'A', ...row })), { One: rows.map((_, at) => at) }],
    ];

    await fc.assert(
      fc.asyncProperty(typedIn, importedBefore, picked, async (own, earlier, collections) => {
        const files = filesOf(collections);
        const notebook = await testNotebook({ plan: 'pro' });
        await addTracks(notebook, own);
        await importFiles(notebook, filesOf(earlier));
        await importFiles(notebook, files);
        const { library } = notebook.getState();

        expect(await importFiles(notebook, files)).toEqual({
          newTracks: 0,
          updatedTracks: 0,
          matches: 0,
          lists: [],
        });
        expect(notebook.getState().library).toBe(library);
        await notebook.close();
      }),
      {
        numRuns: RUNS,
        examples: [
          [
            [],
            crateOf({ path: '/1.mp3' }, { artist: 'X' }),
            crateOf(
              { artist: 'X' },
              { artist: 'X', seconds: 400, path: '/1.mp3' },
              { artist: 'X', seconds: 300 },
            ),
          ],
          [
            [],
            crateOf({ path: '/1.mp3' }),
            crateOf({ seconds: 300 }, { seconds: 320, path: '/1.mp3' }, { seconds: 340 }),
          ],
          [[], [], crateOf({ seconds: 320, path: SAMPLES[0] }, { seconds: 300 }, { seconds: 340 })],
          [
            [],
            [],
            crateOf(
              { path: '/1.mp3' },
              { artist: 'X', path: SAMPLES[0] },
              { title: 'B', artist: 'X', path: '/1.mp3' },
            ),
          ],
          [[{ title: 'A', durationSeconds: 300 }], [], crateOf({}, { seconds: 400 })],
        ],
      },
    );
  },
  RUNS * 200,
);
