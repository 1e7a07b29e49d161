import type { ByteRanges } from './byteRanges';
import { bigEndian, hasCode } from './bytes';
import type { AudioFacts } from './tag';
import { readTrailingTags } from './trailingTags';

const MPEG1 = 3;
const LAYER_2 = 2;
const LAYER_3 = 1;
const MONO = 3;

const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
// By version: MPEG 2.5, reserved, MPEG 2, MPEG 1.
const SAMPLE_RATE_FACTORS = [0.25, 0, 0.5, 1];
const KILOBITS = {
  layer2: [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
  layer3: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  mpeg2: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};

const VBRI_OFFSET = 36;
const FRAMES_TO_CONFIRM = 3;
// Audio nearly always begins at once. Padding or a broken tag can push it much further.
const SEARCH_BYTES = { near: 8 * 1024, far: 256 * 1024 };

interface Frame {
  at: number;
  length: number;
  bitRate: number;
  sampleRate: number;
  samples: number;
  /** Where an encoder puts its Xing or Info header. */
  xingAt: number;
}

function frameAt(bytes: Uint8Array, at: number): Frame | undefined {
  const header = bigEndian(bytes, at, 4);
  const version = (header >>> 19) & 3;
  const layer = (header >>> 17) & 3;
  if (header >>> 21 !== 0x7ff || (layer !== LAYER_2 && layer !== LAYER_3)) return undefined;

  const table = version !== MPEG1 ? 'mpeg2' : layer === LAYER_2 ? 'layer2' : 'layer3';
  const bitRate = (KILOBITS[table][(header >>> 12) & 15] ?? 0) * 1000;
  const sampleRate =
    (MPEG1_SAMPLE_RATES[(header >>> 10) & 3] ?? 0) * (SAMPLE_RATE_FACTORS[version] ?? 0);
  if (bitRate === 0 || sampleRate === 0) return undefined;

  const samples = version !== MPEG1 && layer === LAYER_3 ? 576 : 1152;
  const length = Math.floor((samples * bitRate) / (8 * sampleRate)) + ((header >>> 9) & 1);
  const [monoSideInfo, stereoSideInfo] = version === MPEG1 ? [17, 32] : [9, 17];
  const xingAt = at + 4 + (((header >>> 6) & 3) === MONO ? monoSideInfo : stereoSideInfo);
  return { at, length, bitRate, sampleRate, samples, xingAt };
}

/** The number of frames that the encoder noted in the first one, or 0. */
function statedFrames(bytes: Uint8Array, { at, xingAt }: Frame): number {
  if (hasCode(bytes, xingAt, 'Xing') || hasCode(bytes, xingAt, 'Info')) {
    return bigEndian(bytes, xingAt + 4, 4) & 1 ? bigEndian(bytes, xingAt + 8, 4) : 0;
  }
  return hasCode(bytes, at + VBRI_OFFSET, 'VBRI') ? bigEndian(bytes, at + VBRI_OFFSET + 14, 4) : 0;
}

/** Any data holds bytes that look like one frame, but not like several in a row. */
function beginsStream(bytes: Uint8Array, first: Frame): boolean {
  let frame = first;
  for (let count = 0; count < FRAMES_TO_CONFIRM; count += 1) {
    const end = frame.at + frame.length;
    if (end + 4 > bytes.length) return first.at === 0;
    const next = frameAt(bytes, end);
    if (next?.sampleRate !== first.sampleRate) return first.at === 0 && count > 0;
    frame = next;
  }
  return true;
}

function durationOf(bytes: Uint8Array, audioBytes: number): number | undefined {
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const frame = frameAt(bytes, at);
    if (!frame) continue;
    const frames = statedFrames(bytes, frame);
    if (frames > 0) return (frames * frame.samples) / frame.sampleRate;
    if (beginsStream(bytes, frame)) return ((audioBytes - at) * 8) / frame.bitRate;
  }
  return undefined;
}

/** An MP3 has no signature, so the duration is undefined where no audio was found. */
export async function readMp3(file: ByteRanges, start: number): Promise<AudioFacts> {
  const opening = await file.read(start, SEARCH_BYTES.near);
  const { tags, start: end } = await readTrailingTags(file);
  const audioBytes = end - start;
  const durationSeconds =
    durationOf(opening.subarray(0, Math.max(0, audioBytes)), audioBytes) ??
    durationOf(await file.read(start, Math.min(SEARCH_BYTES.far, audioBytes)), audioBytes);
  return { tags, durationSeconds };
}
