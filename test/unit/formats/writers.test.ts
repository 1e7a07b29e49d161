import fc from 'fast-check';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import { CAMELOT_KEYS } from '@/domain/keys';
import { cleanText } from '@/domain/text';
import { writeM3u, writePlaylistCsv, writeRekordboxXml } from '@/formats/writers';
import { collectionIn, tracksIn } from '../../support/reading';

const AWKWARD = [
  ...'=+-@\'",;|#&<>%\t\n\r\\{',
  ' - ',
  '%20',
  '01 ',
  '8A',
  'Energy 6',
  'Total',
  '```',
];

const textOf = (pieces: string[]) =>
  fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'grapheme', maxLength: 2 })), {
      maxLength: 5,
    })
    .map((parts) => cleanText(parts.join('')))
    .filter((text) => text !== '' && text.length <= 40);

const text = textOf(AWKWARD);
const fileName = textOf([...'#+&?%, ', '%20', '夜']).filter((name) => !/[\\/]/.test(name));
const path = fc
  .tuple(fc.constantFrom('/Users/dj/', 'C:\\My Music\\', '\\\\nas\\music\\'), fileName)
  .map(([folder, name]) => `${folder}${name}.mp3`);

const bpm = fc.integer({ min: 200, max: 3000 }).map((tenths) => tenths / 10);
const camelotKey = fc.constantFrom(...CAMELOT_KEYS);
const named = { title: text, artist: text, durationSeconds: fc.integer({ min: 1, max: 86_400 }) };

describe('playlist CSV', () => {
  const track = fc.record(
    {
      ...named,
      bpm,
      camelotKey,
      energy: fc.integer({ min: 1, max: 10 }),
      genre: text,
      mood: text,
      notes: text,
      location: text,
    },
    { requiredKeys: ['title'] },
  );

  it('reads back unchanged', () =>
    fc.assert(
      fc.asyncProperty(fc.array(track), async (tracks) => {
        const read = await collectionIn(writePlaylistCsv(tracks), 'Peak time.csv');
        expect(read.tracks).toEqual(tracks);
        expect(read.playlists).toMatchObject([{ name: 'Peak time', tracks: [...tracks.keys()] }]);
      }),
    ));

  it('has no cell that a spreadsheet would run', () =>
    fc.assert(
      fc.property(fc.array(track), (tracks) => {
        const cells = Papa.parse<string[]>(writePlaylistCsv(tracks), {
          delimiter: ',',
        }).data.flat();
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
      }),
    ));

  it('opens with a byte order mark, so that accents survive', () => {
    expect(writePlaylistCsv([{ title: '=1+1', artist: 'Jörn', bpm: 123.5 }])).toBe(
      '\uFEFFTitle,Artist,BPM,Key,Energy,Genre,Mood,Notes,Length (s),Location\r\n' +
        `'=1+1,Jörn,123.5,,,,,,,\r\n`,
    );
  });
});

describe.each([
  ['M3U8', writeM3u, named],
  ['rekordbox XML', writeRekordboxXml, { ...named, bpm, camelotKey, genre: text }],
])('%s', (_, write, fields) => {
  const track = fc.record({ ...fields, location: path }, { requiredKeys: ['title', 'location'] });
  const list = fc.uniqueArray(track, { minLength: 1, selector: ({ location }) => location });

  it('reads back to the same tracks and paths, repeats included', () =>
    fc.assert(
      fc.asyncProperty(list, async (distinct) => {
        const tracks = [...distinct, ...distinct.slice(0, 1)];
        const read = await collectionIn(write({ name: 'R&B / <Late>', tracks }));
        expect(read.playlists[0]?.name).toBe('R&B / <Late>');
        expect(read.playlists[0]?.tracks.map((at) => read.tracks[at])).toEqual(tracks);
      }),
    ));

  it('leaves out tracks that have no path', async () => {
    const kiln = { title: 'Kiln', location: '/Kiln.mp3' };
    expect(await tracksIn(write({ name: 'Set', tracks: [{ title: 'Vinyl' }, kiln] }))).toEqual([
      kiln,
    ]);
  });
});

describe('what rekordbox is given', () => {
  const kiln = {
    title: 'Kiln',
    artist: 'Petra',
    durationSeconds: 390.6,
    camelotKey: '11A',
    location: 'C:\\Music\\A B#+&ö.mp3',
  } as const;

  it('is an M3U8 with a native path', () => {
    expect(writeM3u({ name: 'Set', tracks: [kiln] })).toBe(
      '#EXTM3U\r\n#PLAYLIST:Set\r\n#EXTINF:391,Petra - Kiln\r\nC:\\Music\\A B#+&ö.mp3\r\n',
    );
  });

  it('is well-formed XML with its own kind of address', () => {
    const xml = writeRekordboxXml({ name: 'Set\x07', tracks: [kiln] });
    expect(xml).toContain(
      'Tonality="F#m" Location="file://localhost/C:/Music/A%20B#+%26%C3%B6.mp3"',
    );
    expect(() => new SaxesParser().write(xml).close()).not.toThrow();
  });
});
