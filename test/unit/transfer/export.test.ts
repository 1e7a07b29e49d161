import fc from 'fast-check';
import { tracklist } from '@/components/transfer/tracklist';
import { safeFileName } from '@/services/export/fileName';
import { listFile } from '@/services/export/files';
import { writesNothing } from '@/services/import/plan';
import { createPlaylist } from '@/services/playlists';
import { importFiles, listed, live, preview, reopened } from '../../support/importing';
import { addTracks, testNotebook } from '../../support/notebook';
import { playNight } from './livedIn';

const TRACKS = [
  { title: '=1+1', artist: 'Søren & Co', location: '/Music/#1 + 東京.mp3' },
  { title: 'Second', location: 'C:\\Music\\b.wav' },
  { title: 'Third', artist: 'Orla', location: '/Music/c.mp3' },
];

async function withTracks() {
  const notebook = await testNotebook();
  const ids = (await addTracks(notebook, TRACKS)).map(({ id }) => id);
  return { notebook, ids, library: () => notebook.getState().library };
}

test.each(['json', 'csv', 'm3u8', 'xml'] as const)(
  'a playlist survives %s, and is known where it came from',
  async (format) => {
    const { notebook, ids, library } = await withTracks();
    const playlist = await createPlaylist(notebook, 'Warm-up', ids);
    const file = reopened(await listFile(library(), playlist, format, notebook.now()));
    const elsewhere = await testNotebook();

    await importFiles(elsewhere, [file]);

    expect(file.name).toBe(`Warm-up.${format}`);
    expect(live(elsewhere, 'track')).toMatchObject(TRACKS);
    expect(listed(elsewhere, 'playlist')).toEqual(['Warm-up: =1+1 Second Third']);
    expect(writesNothing(await preview(notebook, [file]))).toBe(true);
  },
);

test('a tracklist counts from the start, right across midnight', async () => {
  const { notebook, ids, library } = await withTracks();
  const session = await playNight(
    notebook,
    ids,
    { startedAt: '2026-12-31T23:40:00.000Z' },
    1_865_000,
  );

  expect(tracklist(library(), session)).toBe(
    '0:00 Søren & Co - =1+1\n31:05 Second\n1:02:10 Orla - Third',
  );
});

test('a tracklist with no times is numbered', async () => {
  const { notebook, ids, library } = await withTracks();
  const session = await playNight(notebook, ids.slice(1), { untimed: true }, 1);

  expect(tracklist(library(), session)).toBe('1. Second\n2. Orla - Third');
});

test.each([
  ['House / Peak: 2am?', 'House Peak 2am.json'],
  ['../../etc/passwd', 'etc passwd.json'],
  ['東京の夜 (Émigré)', '東京の夜 (Émigré).json'],
  ['con', 'Blendline con.json'],
  ['🔥🔥', 'Blendline.json'],
])('%s is saved as %s', (name, fileName) => {
  expect(safeFileName(name, 'json')).toBe(fileName);
});

test('any name gives one visible file name that fits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (name) => {
      const fileName = safeFileName(name, 'm3u8');
      expect(fileName).toMatch(/^(?![ .])[^\p{Cc}/\\:*?"<>|#%]+\.m3u8$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
