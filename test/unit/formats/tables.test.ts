import { readFile } from '@/formats/readFile';
import { fileOf } from '../../support/files';
import { collectionIn, local, refusalOf, trackIn, tracksIn } from '../../support/reading';

const utf16 = (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le');

describe('a spreadsheet as people save it', () => {
  const clean = 'Title,Artist,BPM,Key\nFrüh,Jörn,123.5,Am\nKiln,Petra,132,11A\n';
  const semicolons = clean.replaceAll(',', ';').replace('.', ',');

  it.each([
    ['commas', clean],
    ['semicolons and decimal commas', semicolons],
    ['a line that names the separator', `sep=;\n${semicolons}`],
    ['tabs in UTF-16', utf16(clean.replaceAll(',', '\t'))],
    ['Windows-1252', Buffer.from(clean, 'latin1')],
    ['a byte order mark and CRLF', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
    ['CR alone', clean.replaceAll('\n', '\r')],
    ['mixed line ends and no last one', clean.replace('\n', '\r\n').trim()],
    ['a title above the header', `Playlist,,,\nName,Friday; late\n\n${clean}`],
    ['empty rows', clean.replaceAll('\n', '\n,,,\n\n')],
    ['spaces around cells', clean.replaceAll(',', ' , ')],
    ['a repeated header', clean.replace('Kiln', 'Title,Artist,BPM,Key\nKiln')],
    ['a row of totals', `${clean}Total,,255.5,\n`],
    ['loosely typed numbers', clean.replace('123.5', '~１２３.5 bpm').replace('132', '1.32E+02')],
    [
      'other names, case and order',
      'TONART,Label,tempo,track_name,Künstler\nAm,,123.5,Früh,Jörn\nF#m,,132,Kiln,Petra',
    ],
  ])('gives the same tracks with %s', async (_, file) => {
    expect(await tracksIn(file)).toEqual([
      { title: 'Früh', artist: 'Jörn', bpm: 123.5, camelotKey: '8A' },
      { title: 'Kiln', artist: 'Petra', bpm: 132, camelotKey: '11A' },
    ]);
  });

  it('keeps a row whose values are out of range, and says which they were', async () => {
    expect(await trackIn(`Title,BPM,Energy,Genre\nKiln,1240,-3,${'x'.repeat(41)}`)).toEqual({
      title: 'Kiln',
      genre: 'x'.repeat(40),
      adjusted: ['bpm', 'energy', 'genre'],
    });
  });

  it.each([
    ['Title,Notes\nA,"two\nlines"\nB,"never closed\nC,\n', { code: 'openQuote', line: 4 }],
    ['Title,Artist\n"Heroes" (Dub),Orla\n"Kiln",Petra\n', { code: 'openQuote', line: 2 }],
    ['Title,BPM,Key\n\nKiln,123,5,Am\n', { code: 'extraCells', line: 3 }],
    ['#,Title,Artist,Album,BPM,Key\n1,Kiln,Petra,,132,Am\n2,Fer', { code: 'truncated' }],
    ['Title,Artist\n', { code: 'noTracks' }],
    ['Title,Artist\n,Petra\n', { code: 'noTitles' }],
  ])('refuses %j rather than misread it', async (file, refusal) => {
    expect(await refusalOf(file)).toEqual(refusal);
  });

  it('loses no row where a large file is cut into chunks', async () => {
    const titles = Array.from({ length: 6000 }, (_, at) => `"${at}",\r\n${'ü'.repeat(at % 190)}.`);
    const rows = titles.map((title) => `Petra,"${title.replaceAll('"', '""')}"\r\n`);
    const tracks = await tracksIn(`Artist,Title\r\n${rows.join('')}`);
    expect(tracks.map((track) => track.title)).toEqual(titles);
  });
});

describe('a table with no known title column', () => {
  it('asks, suggesting what it can, and follows the answer', async () => {
    const file = 'My records\nPlatte;Wer;BPM\nKiln;Petra;132\n';
    expect(await readFile(fileOf('a.csv', file))).toEqual({
      kind: 'question',
      question: {
        topic: 'columns',
        rows: [
          ['Platte', 'Wer', 'BPM'],
          ['Kiln', 'Petra', '132'],
        ],
        suggested: { fields: [undefined, undefined, 'bpm'], hasHeader: true },
      },
    });
    const columns = { fields: ['title', 'artist', 'bpm'], hasHeader: true } as const;
    expect((await collectionIn(file, 'a.csv', { columns })).tracks).toEqual([
      { title: 'Kiln', artist: 'Petra', bpm: 132 },
    ]);
  });

  it('does not take a track called "Song" for the header', async () => {
    const columns = { fields: ['artist', 'title'], hasHeader: false } as const;
    const { tracks } = await collectionIn('Petra,Kiln\nOrla,Song\nJuno,Ferry', 'a.csv', {
      columns,
    });
    expect(tracks.map((track) => track.title)).toEqual(['Kiln', 'Song', 'Ferry']);
  });
});

describe('programs’ tables', () => {
  it('rekordbox: quotes are text, and a comment may run over lines', async () => {
    const file = utf16(
      '#\tArtwork\tTrack Title\tComments\tTime\tKey\r\n' +
        '7\t\t"Heroes" (12" Mix)\tlong\r\nintro\t04:56\t1m\r\n8\t\t"Kiln"\t\t1:02:00\t\r\n',
    );
    const { tracks, playlists } = await collectionIn(file, 'HISTORY 2020-02-15.txt');
    expect(tracks).toEqual([
      { title: '"Heroes" (12" Mix)', notes: 'long\nintro', durationSeconds: 296, camelotKey: '8A' },
      { title: '"Kiln"', durationSeconds: 3720 },
    ]);
    expect(playlists).toMatchObject([{ maybeHistory: true, date: local('2020-02-15T12:00') }]);
  });

  it('rekordbox, saved again by a spreadsheet: quotes are quoting', async () => {
    const track = await trackIn('#\tTrack Title\tArtist\n1\t"Kiln (12"" Mix)"\t"Petra, Jörn"\n');
    expect(track).toEqual({ title: 'Kiln (12" Mix)', artist: 'Petra, Jörn' });
  });

  it('rekordbox in Italian: Tempo is the length', async () => {
    const track = await trackIn('#\tTitolo Brano\tTempo\tBPM\tTonalità\n1\tKiln\t03:00\t88,00\tAm');
    expect(track).toEqual({ title: 'Kiln', durationSeconds: 180, bpm: 88, camelotKey: '8A' });
  });

  it.each([
    ['Engine DJ', '#,Title,Artist,Length,BPM,File name\n1,"Kiln","AC/DC",211,124,"D:/Kiln.mp3"'],
    [
      'Mixxx',
      '"#","Artist","Title","Duration","BPM","Location"\n"1","AC/DC","Kiln","3:31","124","D:/Kiln.mp3"',
    ],
    [
      'djay',
      '"Title","Artist","Time","BPM","URL"\n"Kiln","AC/DC","03:31","124.0","file:///D:/Kiln.mp3"',
    ],
  ])('%s: length and path', async (_, file) => {
    expect(await trackIn(file)).toEqual({
      title: 'Kiln',
      artist: 'AC/DC',
      bpm: 124,
      durationSeconds: 211,
      location: 'D:\\Kiln.mp3',
    });
  });

  it('Mixed In Key: the file name is the title and no path, and lists are named in a column', async () => {
    const file =
      'Collection name,File name,Key result,BPM,Energy\nPeak,AC/DC - Vol. II,8A,124,7\nWarm,01 Ferry.mp3,9A,118,4';
    const { tracks, playlists } = await collectionIn(file);
    expect(tracks).toEqual([
      { title: 'Vol. II', artist: 'AC/DC', camelotKey: '8A', bpm: 124, energy: 7 },
      { title: 'Ferry', camelotKey: '9A', bpm: 118, energy: 4 },
    ]);
    expect(playlists).toMatchObject([
      { name: 'Peak', tracks: [0] },
      { name: 'Warm', tracks: [1] },
    ]);
  });

  it.each([
    'Track URI,Track Name,Artist Name(s),Duration (ms),Genres,Energy,Key,Mode,Tempo',
    'URI,Track-Name,Künstlername(n),Spieldauer (ms),Genres,Energie,Tonart,Modus,Tempo',
  ])('Exportify: %s', async (header) => {
    const rows = [
      'x,Kiln,Petra;Jörn,220386,"hip hop,rap",0.646,6,1,176.153',
      'x,Ferry,Orla,,,2e-5,-1,0,',
      'x,,,,,,,,',
    ];
    const { tracks, playlists, skipped } = await collectionIn([header, ...rows].join('\n'));
    expect(tracks).toEqual([
      {
        title: 'Kiln',
        artist: 'Petra, Jörn',
        durationSeconds: 220.386,
        genre: 'hip hop',
        energy: 6,
        camelotKey: '2B',
        bpm: 176.2,
      },
      { title: 'Ferry', artist: 'Orla', energy: 1 },
    ]);
    expect([skipped, playlists[0]?.maybeHistory]).toEqual([1, undefined]);
  });

  it('Discogs: artists lose their numbers, and the shelf is no playlist', async () => {
    const read = await collectionIn(
      'Catalog#,Artist,Title,Format,release_id\nX1,Orla (4),Ferry,"12""",7',
    );
    expect(read).toEqual({
      tracks: [{ title: 'Ferry', artist: 'Orla' }],
      playlists: [],
      histories: [],
    });
  });
});
