import { be, join, le, utf8, zeros, type AudioShape, type TagValues } from './bytes';
import { id3Of } from './id3';

// MPEG-1 layer III, 128 kbit/s, 48 kHz, stereo.
const FRAME_HEADER = [0xff, 0xfb, 0x94, 0];
const FRAME_BYTES = 384;
const FRAME_SECONDS = 0.024;

export function mpegAudio(seconds: number) {
  const frame = join(FRAME_HEADER, zeros(FRAME_BYTES - 4));
  return Buffer.alloc(Math.round(seconds / FRAME_SECONDS) * FRAME_BYTES, frame);
}

/** A first frame in which the encoder states the length of the whole. */
export function summaryFrame(kind: 'Xing' | 'Info' | 'VBRI', seconds: number) {
  const frames = be(Math.round(seconds / FRAME_SECONDS));
  const summary = join(FRAME_HEADER, zeros(32), kind, kind === 'VBRI' ? zeros(10) : be(1), frames);
  return join(summary, zeros(FRAME_BYTES - summary.length));
}

export function id3v1({ title = '', artist = '', comment = '', genre = 255 }) {
  const texts = [title, artist, ''].map((text) => text.padEnd(30, '\0'));
  return join('TAG', ...texts, '2024', comment.padEnd(29, '\0'), [7, genre]);
}

export function apeTag(fields: Record<string, string>) {
  const items = Object.entries(fields).map(([name, text]) =>
    join(le(utf8(text).length), le(0), `${name}\0`, utf8(text)),
  );
  const body = join(...items);
  return join(body, 'APETAGEX', le(2000), le(body.length + 32), le(items.length), zeros(12));
}

export function taggedMp3(values: TagValues, { seconds = 3, coverBytes }: AudioShape = {}) {
  return join(id3Of(values, coverBytes), mpegAudio(seconds));
}
