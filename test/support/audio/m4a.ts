import {
  be,
  filler,
  join,
  mapValues,
  utf8,
  zeros,
  type AudioShape,
  type Part,
  type TagValues,
} from './bytes';

export function atom(type: string, ...parts: Part[]) {
  const content = join(...parts);
  return join(be(content.length + 8), type, content);
}

export const FILE_TYPE = atom('ftyp', 'M4A ', zeros(4), 'isom');

/** A value: text, or the bytes of a number. */
export const data = (value: string | number[]) =>
  typeof value === 'string'
    ? atom('data', be(1), be(0), utf8(value))
    : atom('data', zeros(8), value);

export const freeform = (name: string, text: string, mean = 'com.apple.iTunes') =>
  atom('----', atom('mean', zeros(4), mean), atom('name', zeros(4), name), data(text));

export function mediaTrack(seconds: number, handler = 'soun', version = 0) {
  const width = version === 1 ? 8 : 4;
  const times = join(zeros(2 * width), be(44_100), be(seconds * 44_100, width));
  const header = atom('mdhd', [version, 0, 0, 0], times, zeros(4));
  const codec = atom('mp4a', zeros(16), be(2, 2), be(16, 2), zeros(4), be(44_100, 2), zeros(2));
  const frames = Math.round((seconds * 44_100) / 1024);
  const sizes = atom('stsz', zeros(8), be(frames), zeros(frames * 4));
  const samples = atom('minf', atom('stbl', atom('stsd', zeros(4), be(1), codec), sizes));
  const media = atom('mdia', header, atom('hdlr', zeros(8), handler, zeros(13)), samples);
  return atom('trak', atom('tkhd', zeros(12), be(1), zeros(68)), media);
}

export const itemList = (...items: Part[]) =>
  atom('udta', atom('meta', zeros(4), atom('ilst', ...items)));

export function m4a(items: Part[], { seconds = 3, audioBytes = 200 }: AudioShape = {}) {
  const movie = atom('moov', mediaTrack(seconds), itemList(...items));
  return join(FILE_TYPE, atom('mdat', filler(audioBytes)), movie);
}

const NAMES = {
  title: '©nam',
  artist: '©ART',
  genre: '©gen',
  comment: '©cmt',
  bpm: 'BPM',
  key: 'initialkey',
  mood: 'MOOD',
  energy: 'energylevel',
};

export function taggedM4a(values: TagValues, shape: AudioShape = {}) {
  const cover = atom('covr', atom('data', be(13), be(0), filler(shape.coverBytes ?? 0)));
  const items = mapValues(values, (field, text) =>
    NAMES[field].startsWith('©') ? atom(NAMES[field], data(text)) : freeform(NAMES[field], text),
  );
  return m4a([cover, ...items], shape);
}
