import { readFile } from '@/formats/readFile';
import { AUDIO_BUILDERS } from '../../support/audio';
import { filler, join, zeros } from '../../support/audio/bytes';
import { id3Of } from '../../support/audio/id3';
import { apeTag, id3v1, mpegAudio, summaryFrame, taggedMp3 } from '../../support/audio/mp3';
import { taggedFlac, taggedOggFlac } from '../../support/audio/xiph';
import { fileOf } from '../../support/files';
import { metered, refusalOf, trackIn } from '../../support/reading';

const TAGS = {
  title: '夜の電車 🌙',
  artist: 'Jörn',
  bpm: 124,
  genre: 'House',
  mood: 'Warm',
  energy: 7,
};

describe.each(Object.entries({ ...AUDIO_BUILDERS, oga: taggedOggFlac }))(
  '%s',
  (extension, build) => {
    it('gives every field and the length, whatever the file is called', async () => {
      const track = await trackIn(
        build({ ...TAGS, key: 'Am', comment: 'Long intro' }),
        'notes.txt',
      );
      expect(track).toEqual({ ...TAGS, camelotKey: '8A', notes: 'Long intro', durationSeconds: 3 });
    });

    it('names an untagged track after its file', async () => {
      const track = await trackIn(build({}), `03 Petra - Kiln.${extension}`);
      expect(track).toEqual({ title: 'Kiln', artist: 'Petra', durationSeconds: 3 });
    });

    it('steps over the cover and the audio in a few reads', async () => {
      const bytes = build(TAGS, { coverBytes: 300_000, audioBytes: 3e6, seconds: 360 });
      const file = metered(fileOf('a', bytes));
      expect(await readFile(file)).toMatchObject({
        collection: { tracks: [{ ...TAGS, durationSeconds: 360 }] },
      });
      // Ogg has a page header every few kilobytes of its cover, and each must be read.
      const isOgg = extension.startsWith('o');
      expect(file.cost.bytes).toBeLessThan(isOgg ? 700_000 : 100_000);
      expect(file.cost.reads).toBeLessThanOrEqual(isOgg ? 10 : 5);
    });
  },
);

describe('choosing among values', () => {
  it.each([
    [['bpm=123,46'], { bpm: 123.5 }],
    [['BPM=128 BPM'], { bpm: 128 }],
    [['BPM=0', 'TEMPO=98.3'], { bpm: 98.3 }],
    [['BPM=0', 'ENERGY=0', 'KEY=o'], {}],
    [['BPM=1352', 'ENERGY=11', 'KEY=H'], { adjusted: ['bpm', 'energy', 'camelotKey'] }],
    [['initial_key=G Major'], { camelotKey: '9B' }],
    [['INITIALKEY=All', 'INITIAL KEY=2m'], { camelotKey: '9A' }],
    [['KEY=eyJrZXkiOiI4QSJ9', 'ENERGY=eyJlIjo3fQ==', 'ENERGYLEVEL=10'], { energy: 10 }],
    [['ARTIST=AC/DC', 'artist=Orla', 'ARTIST=AC/DC'], { artist: 'AC/DC, Orla' }],
    [['TITLE= ', 'TITLE=E=MC²'], { title: 'E=MC²' }],
    [['COMMENT=8A/9A - Energy 5'], { camelotKey: '8A', energy: 5 }],
    [['KEY=Cm', 'ENERGY=3', 'COMMENT=8A - Energy 5'], { camelotKey: '5A', energy: 3 }],
    [[`TITLE=${'🌙'.repeat(201)}`], { title: '🌙'.repeat(200), adjusted: ['title'] }],
  ])('%#: %j', async (fields, expected) => {
    const track = await trackIn(taggedFlac(fields), 'Kiln.flac');
    expect(track).toEqual({ title: 'Kiln', durationSeconds: 3, ...expected });
  });

  it('fills the gaps of ID3v2 from APE, and then from ID3v1', async () => {
    const file = join(
      taggedMp3({ title: 'Newest' }),
      apeTag({ 'Cover Art (Front)': 'x'.repeat(9000), Title: 'Older', Artist: 'Jörn', BPM: '126' }),
      'LYRICSBEGIN000011LYRICS200',
      id3v1({ title: 'Oldest', artist: 'Nobody', comment: 'På vinyl', genre: 35 }),
    );
    expect(await trackIn(file)).toEqual({
      title: 'Newest',
      artist: 'Jörn',
      bpm: 126,
      genre: 'House',
      notes: 'På vinyl',
      durationSeconds: 3,
    });
  });

  it('trusts a FLAC’s own comment above an ID3 tag in front of it', async () => {
    const file = join(
      id3Of({ title: 'Stale', bpm: 120 }),
      zeros(100),
      taggedFlac({ title: 'Kiln' }),
    );
    expect(await trackIn(file)).toEqual({ title: 'Kiln', bpm: 120, durationSeconds: 3 });
  });
});

it('takes ID3v1 padded with spaces for a tag after audio, and for text in a table', async () => {
  const ending = 'TAGLINE'.padEnd(128);
  expect((await trackIn(join(mpegAudio(1), ending)))?.title).toBe('LINE');
  expect((await trackIn(`Title\n${ending}`))?.title).toBe('TAGLINE');
});

describe('the length of an MP3', () => {
  it.each(['Xing', 'Info', 'VBRI'] as const)('is taken from a %s frame', async (kind) => {
    expect((await trackIn(join(summaryFrame(kind, 360), mpegAudio(1))))?.durationSeconds).toBe(360);
  });

  it('leaves out whatever comes before the audio', async () => {
    expect((await trackIn(join(filler(50_000), mpegAudio(6))))?.durationSeconds).toBe(6);
  });

  it('is unknown where only the tag is left', async () => {
    expect(await trackIn(id3Of({ title: 'Kiln' }))).toEqual({ title: 'Kiln' });
  });
});

it.each([
  ['a picture', filler(5000)],
  ['zeros', zeros(5000)],
  ['a signature alone', 'fLaC'],
  ['a video', join('RIFF', zeros(4), 'AVI ', zeros(100))],
  ['a web page', '<!doctype html><html><p>Not found</html>'],
  ['plain text', 'The download has expired.'],
])('%s named .mp3 is unsupported', async (_, content) => {
  expect(await refusalOf(content, 'Kiln.mp3')).toEqual({ code: 'unsupported' });
});
