import { be, filler, join, utf8, zeros, type Part } from '../../support/audio/bytes';
import { frame, id3v2, synchsafe, unsynchronise, utf16 } from '../../support/audio/id3';
import { trackIn } from '../../support/reading';

const UNSYNCHRONISED = 0x80;
const EXTENDED = 0x40;

it('reads 2.2, with its three-letter frames', async () => {
  const frames = {
    TT2: 'Kiln',
    TBP: '135',
    TKE: 'Dm',
    TXX: 'EnergyLevel\x009',
    COM: 'eng\0Opener',
  };
  const tag = id3v2(
    2,
    Object.entries(frames).map(([id, text]) => frame(2, id, `\0${text}`)),
  );
  expect(await trackIn(tag)).toEqual({
    title: 'Kiln',
    bpm: 135,
    camelotKey: '7A',
    energy: 9,
    notes: 'Opener',
  });
});

it.each<[string, Part]>([
  ['Windows-1252', '\0J\xf6rn\x92s\0Mira'],
  ['UTF-8 labelled as Latin-1', join([0], utf8('Jörn’s\0Mira'))],
  ['UTF-16 in two byte orders', join([1], utf16('Jörn’s\0'), utf16('Mira').swap16())],
  ['UTF-16 with one mark', join([1], utf16('Jörn’s\0Mira\0').swap16())],
  ['UTF-16 with half a terminator', join([1], utf16('Jörn’s\0Mira'), [0])],
  ['UTF-16BE', join([2], utf16('Jörn’s\0Mira').swap16().subarray(2))],
  ['UTF-8', join([3], utf8('\uFEFFJörn’s\0\uFEFFMira\0'))],
])('reads a list of artists in %s', async (_, content) => {
  expect((await trackIn(id3v2(3, [frame(3, 'TPE1', content)])))?.artist).toBe('Jörn’s, Mira');
});

it('ends UTF-16 text only at an even offset', async () => {
  const tag = id3v2(3, [frame(3, 'TIT2', join([1], utf16('AĀ')))]);
  expect((await trackIn(tag))?.title).toBe('AĀ');
});

const TITLE = join([1], utf16('Haÿ'));
const title = frame(3, 'TIT2', TITLE);
const cover = frame(3, 'APIC', filler(300));

it.each([
  ['an unsynchronised 2.3 tag', id3v2(3, [unsynchronise(join(cover, title))], UNSYNCHRONISED)],
  [
    'sizes counted after unsynchronisation',
    id3v2(
      3,
      [frame(3, 'APIC', unsynchronise(filler(300))), frame(3, 'TIT2', unsynchronise(TITLE))],
      UNSYNCHRONISED,
    ),
  ],
  [
    'an unsynchronised 2.4 frame',
    id3v2(4, [frame(4, 'TIT2', join(be(9), unsynchronise(TITLE)), 3)]),
  ],
  ['a grouped 2.3 frame', id3v2(3, [frame(3, 'TIT2', join([7], TITLE), 0x20)])],
  ['a grouped 2.4 frame', id3v2(4, [frame(4, 'TIT2', join([7], TITLE), 0x40)])],
  ['a compressed frame', id3v2(3, [frame(3, 'TIT2', '\0\0\0\x09x\x9c', 0x80), title])],
  ['a 2.3 extended header', id3v2(3, [be(6), zeros(6), title], EXTENDED)],
  ['a 2.4 extended header', id3v2(4, [synchsafe(6), [1, 0], title], EXTENDED)],
  ['an extended header that is not there', id3v2(3, [title], EXTENDED)],
  ['plain sizes in 2.4', id3v2(4, [cover, title])],
  ['a padded id', id3v2(3, [frame(3, 'TT2 ', TITLE)])],
  ['an invented frame', id3v2(3, [frame(3, 'Date', '\x002010'), title])],
  ['an empty frame', id3v2(3, [frame(3, 'TIT2', ''), title])],
  ['an empty tag in front', join(id3v2(4, []), id3v2(3, [title]))],
])('finds the title despite %s', async (_, tag) => {
  expect((await trackIn(tag))?.title).toBe('Haÿ');
});

it.each([
  ['35', 'House'],
  ['(35)', 'House'],
  ['(51)(39)', 'Techno-Industrial'],
  ['(4)Eurodisco', 'Disco'],
  ['(255)Gqom', 'Gqom'],
  ['(RX)', 'Remix'],
  ['((Not) Techno', '(Not) Techno'],
  ['0', 'Blues'],
  ['127', 'Drum & Bass'],
  ['189', 'Dubstep'],
  ['255', undefined],
  ['2-Step', '2-Step'],
  ['Techno (Peak Time / Driving)', 'Techno (Peak Time / Driving)'],
])('reads the genre %s as %s', async (text, genre) => {
  expect((await trackIn(id3v2(3, [frame(3, 'TCON', `\0${text}`)])))?.genre).toBe(genre);
});

it('passes over comments that hold a program’s data', async () => {
  const comments = ['\0engiTunNORM\0 0000044E', '\0\0\0\0\0Closing track'];
  const tag = id3v2(
    3,
    comments.map((text) => frame(3, 'COMM', text)),
  );
  expect((await trackIn(tag))?.notes).toBe('Closing track');
});
