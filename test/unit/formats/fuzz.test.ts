import fc from 'fast-check';
import { nameSchema, timestampSchema, trackSchema } from '@/domain/records';
import type { Collection } from '@/formats/collection';
import { FileError } from '@/formats/fileError';
import { readFile } from '@/formats/readFile';
import { writeM3u, writePlaylistCsv } from '@/formats/writers';
import { AUDIO_BUILDERS } from '../../support/audio';
import { join } from '../../support/audio/bytes';
import { wav, wavChunk } from '../../support/audio/chunked';
import { frame, id3v2, unsynchronise, utf16 } from '../../support/audio/id3';
import { apeTag, id3v1, summaryFrame } from '../../support/audio/mp3';
import * as programs from '../../support/exports';
import { fileOf } from '../../support/files';
import { rekordboxXml, xmlElement as xml } from '../../support/libraries';
import { metered } from '../../support/reading';
import { aTrack } from '../../support/records';

const RUNS = Number(process.env.FUZZ_RUNS ?? 200);

const TAGS = { title: 'Früh', artist: 'Jörn', bpm: 124, key: 'Am', comment: '8A - Energy 7' };
const TRACKS = [{ title: 'A - B', bpm: 124, durationSeconds: 200, location: '/a b.mp3' }];
const PLAY = programs.traktorPlace('A', { STARTDATE: 132_579_858, STARTTIME: 80_000 });

const SAMPLES: Record<string, string | Buffer> = {
  ...Object.fromEntries(
    Object.entries(AUDIO_BUILDERS).map(([name, build]) => [
      name,
      build(TAGS, { seconds: 0.05, coverBytes: 20, audioBytes: 20 }),
    ]),
  ),
  'ID3v2.2, APE and ID3v1': join(
    id3v2(2, [frame(2, 'TT2', '\0A')]),
    summaryFrame('Xing', 9),
    apeTag({ BPM: '99' }),
    id3v1({}),
  ),
  'unsynchronised ID3v2.3': id3v2(
    3,
    [unsynchronise(frame(3, 'TIT2', join([1], utf16('ÿ'))))],
    0x80,
  ),
  'WAV INFO': wav([wavChunk('LIST', 'INFO', wavChunk('INAM', 'A'))], 0.001),
  'rekordbox XML': rekordboxXml({
    tracks: [TAGS],
    playlists: { 'A/B': [0], 'HISTORY 2024-01-10': [0] },
  }),
  'rekordbox text': utf16('#\tTrack Title\tBPM\tTime\r\n1\tKiln\t124.00\t04:56\r\n'),
  Traktor: programs.traktorNml(
    [programs.traktorEntry('A')],
    [programs.traktorList('HISTORY', [PLAY], 'PROTOCOL')],
  ),
  'VirtualDJ database': programs.virtualDjDatabase([
    xml('Song', { FilePath: '/a.mp3' }, [xml('Scan', { Bpm: 0.5 })]),
  ]),
  'VirtualDJ history': '#EXTVDJ:<time>11:30</time><lastplaytime>1596965430</lastplaytime>\n/a.mp3',
  'Serato CSV': programs.seratoCsv('4/15/22, 11:58:53 PM EDT', ['11:59:00 PM GMT-4', '0.03.00']),
  'Serato text':
    'name  start time       deck\n----------\nSet   20.06.2019 16:40\nKiln  16:41            1',
  Exportify: 'Track Name,Duration (ms),Energy,Key,Mode\nKiln,220386,0.6,6,1\n',
  'cue sheet': programs.REKORDBOX_CUE,
  M3U8: writeM3u({ name: 'Set', tracks: TRACKS }),
  CSV: writePlaylistCsv(TRACKS),
};

const SPLICES = [
  '',
  '\0\0\0\0',
  '\0\0\0\x01',
  '\xff\xff\xff\xff',
  '\x7f\x7f\x7f\x7f',
  '99999999999999999999',
  ...'"<>&%,\t\n-',
];

const mutation = fc.record({
  kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'splice', 'repeat', 'cut'),
  place: fc.noBias(fc.nat()),
  length: fc.nat(64),
  bytes: fc.oneof(fc.constantFrom(...SPLICES), fc.uint8Array({ minLength: 1, maxLength: 4 })),
});

function mutantOf(sample: Buffer) {
  return fc.array(mutation, { minLength: 1, maxLength: 4 }).map((mutations) =>
    mutations.reduce((file: Buffer, { kind, place, length, bytes }) => {
      const at = place % (file.length + 1);
      const head = file.subarray(0, at);
      if (kind === 'cut') return head;
      if (kind === 'repeat') return join(file.subarray(0, at + length), file.subarray(at));
      return join(head, bytes, file.subarray(at + (kind === 'splice' ? length % 8 : bytes.length)));
    }, sample),
  );
}

function expectStorable({ tracks, playlists, histories }: Collection) {
  for (const track of tracks)
    expect(trackSchema.safeParse(aTrack('', track)).error).toBeUndefined();
  for (const { name, date } of [...playlists, ...histories]) {
    nameSchema.parse(name);
    timestampSchema.optional().parse(date);
  }
  const plays = histories.flatMap((history) => history.plays);
  for (const { playedAt } of plays) timestampSchema.optional().parse(playedAt);
  const places = [...playlists.flatMap((list) => list.tracks), ...plays.map((play) => play.track)];
  expect(places.filter((at) => !tracks[at])).toEqual([]);
}

it.each(Object.entries(SAMPLES))(
  'a damaged %s file is read or refused at little cost',
  async (_, sample) => {
    expect((await readFile(fileOf('a', sample))).kind).toBe('collection');
    const answers = {
      dateOrder: 'dayFirst',
      columns: { fields: ['title'], hasHeader: false },
    } as const;
    await fc.assert(
      fc.asyncProperty(mutantOf(Buffer.from(sample)), async (bytes) => {
        const file = metered(fileOf('2024-01-10', bytes));
        const result = await readFile(file, { answers }).catch((error: unknown) => {
          if (!(error instanceof FileError)) throw error;
        });
        if (result?.kind === 'collection') expectStorable(result.collection);
        expect(file.cost.reads).toBeLessThanOrEqual(3);
        expect(file.cost.bytes).toBeLessThanOrEqual(3 * bytes.length);
      }),
      { numRuns: RUNS },
    );
  },
);

it.each([
  ['frames', id3v2(3, [Buffer.alloc(4e6, frame(3, 'TIT2', '\0A'))])],
  ['chunks', wav([Buffer.alloc(4e6, wavChunk('LIST', 'INFO'))])],
  ['far-flung chunks', wav([Buffer.alloc(2e7, wavChunk('junk', Buffer.alloc(35_000)))])],
])('gives up on endless %s, and keeps what it has', async (_, bytes) => {
  const file = metered(fileOf('A.wav', bytes));
  expect(await readFile(file)).toMatchObject({ collection: { tracks: [{ title: 'A' }] } });
  expect(file.cost.reads).toBeLessThanOrEqual(500);
});
