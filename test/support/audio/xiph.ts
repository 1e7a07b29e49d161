import {
  be,
  filler,
  join,
  le,
  mapValues,
  utf8,
  zeros,
  type AudioShape,
  type TagValues,
} from './bytes';

const NAMES: Partial<Record<keyof TagValues, string>> = {
  key: 'INITIALKEY',
  energy: 'EnergyLevel',
};

const pictureBlock = (bytes: number) =>
  join(be(3), be(10), 'image/jpeg', zeros(20), be(bytes), filler(bytes));

/** Takes either values, or `NAME=value` fields to write as they are. */
function vorbisComment(values: TagValues | string[], coverBytes = 0) {
  const fields = [
    ...(coverBytes
      ? [`METADATA_BLOCK_PICTURE=${pictureBlock(coverBytes).toString('base64')}`]
      : []),
    ...(Array.isArray(values)
      ? values
      : mapValues(values, (field, text) => `${NAMES[field] ?? field}=${text}`)),
  ].map(utf8);
  return join(
    le(4),
    'test',
    le(fields.length),
    ...fields.flatMap((text) => [le(text.length), text]),
  );
}

function streamInfo(seconds: number) {
  // 44.1 kHz in 20 bits, then two channels of 16 bits.
  const format = be(44_100 * 4096 + 0x2f0);
  return join([0], be(34, 3), zeros(10), format, be(seconds * 44_100), zeros(16));
}

export function taggedFlac(values: TagValues | string[], shape: AudioShape = {}) {
  const { seconds = 3, coverBytes = 0, audioBytes = 200 } = shape;
  const picture = pictureBlock(coverBytes);
  const comment = vorbisComment(values);
  const blocks = [[6], be(picture.length, 3), picture, [0x84], be(comment.length, 3), comment];
  return join('fLaC', streamInfo(seconds), ...blocks, filler(audioBytes));
}

const PAGE_BYTES = 16 * 255;

/** One packet over as many pages as it needs. */
function pages(packet: Buffer, samples: number, flags = 0) {
  const count = Math.floor(packet.length / PAGE_BYTES) + 1;
  return Buffer.concat(
    Array.from({ length: count }, (_, at) => {
      const data = packet.subarray(at * PAGE_BYTES, (at + 1) * PAGE_BYTES);
      const isLast = at === count - 1;
      const segments = Array(Math.floor(data.length / 255)).fill(255);
      if (isLast) segments.push(data.length % 255);
      const position = isLast ? le(samples, 8) : Buffer.alloc(8, 0xff);
      const header = join('OggS\0', [at > 0 ? 1 : flags], position, le(7), le(at), le(0));
      return join(header, [segments.length], segments, data);
    }),
  );
}

function ogg(header: Buffer, comment: Buffer, samples: number, { audioBytes = 200 }: AudioShape) {
  const audio = [pages(zeros(audioBytes), 1), pages(zeros(10), samples, 4)];
  return join(pages(header, 0, 2), pages(comment, 0), ...audio);
}

export function taggedVorbis(values: TagValues | string[], shape: AudioShape = {}) {
  const header = join('\x01vorbis', le(0), [2], le(44_100), zeros(14));
  const comment = join('\x03vorbis', vorbisComment(values, shape.coverBytes), [1]);
  return ogg(header, comment, (shape.seconds ?? 3) * 44_100, shape);
}

export function taggedOpus(values: TagValues | string[], shape: AudioShape = {}) {
  const skipped = 3840;
  const header = join('OpusHead', [1, 2], le(skipped, 2), le(44_100), zeros(3));
  const comment = join('OpusTags', vorbisComment(values, shape.coverBytes));
  return ogg(header, comment, (shape.seconds ?? 3) * 48_000 + skipped, shape);
}

export function taggedOggFlac(values: TagValues, shape: AudioShape = {}) {
  const header = join('\x7fFLAC', [1, 0, 0, 1], 'fLaC', streamInfo(0));
  const comment = vorbisComment(values, shape.coverBytes);
  const block = join([0x84], be(comment.length, 3), comment);
  return ogg(header, block, (shape.seconds ?? 3) * 44_100, shape);
}
