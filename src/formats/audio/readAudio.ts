import type { FileSource, IncomingTrack } from '../collection';
import { interpretTrack } from '../incomingTrack';
import { readAiff } from './aiff';
import { buffered, type ByteRanges } from './byteRanges';
import { codeAt } from './bytes';
import { readFlac } from './flac';
import { readId3v2 } from './id3v2';
import { readM4a } from './m4a';
import { readMp3 } from './mp3';
import { readOgg } from './ogg';
import { resolveTags, type AudioFacts } from './tag';
import { readWav } from './wav';

const CONTAINERS = [
  { signature: /^fLaC/, read: readFlac },
  { signature: /^OggS/, read: readOgg },
  { signature: /^(RIFF|RF64|BW64)[^]{4}WAVE/, read: readWav },
  { signature: /^FORM[^]{4}AIF[FC]/, read: readAiff },
  { signature: /^[^]{4}ftyp/, read: readM4a },
];

const SIGNATURE_BYTES = 12;
const LONGEST_STRAY_PADDING = 4096;

/** A container that begins at `start`, or after padding that a tag's size left out. */
async function readContainer(file: ByteRanges, start: number): Promise<AudioFacts | undefined> {
  const opening = await file.read(start, LONGEST_STRAY_PADDING);
  for (const at of [0, opening.findIndex((byte) => byte !== 0)]) {
    const code = codeAt(opening, at, SIGNATURE_BYTES);
    const container = CONTAINERS.find(({ signature }) => signature.test(code));
    if (container) return container.read(file, start + at);
  }
  return undefined;
}

async function readFacts(file: ByteRanges): Promise<AudioFacts> {
  // Taggers put ID3v2 in front of any kind of file, but only in an MP3 is it the main tag.
  const leading = await readId3v2(file, 0);
  const contained = await readContainer(file, leading.end);
  if (contained) return { ...contained, tags: [...contained.tags, ...leading.tags] };
  const mp3 = await readMp3(file, leading.end);
  // With nothing else of an MP3 about it, the file is text that has TAG near its end.
  if (mp3.durationSeconds === undefined && leading.end === 0) return { tags: [] };
  return { ...mp3, tags: [...leading.tags, ...mp3.tags] };
}

/** The track in an audio file, or undefined if the file holds neither audio nor tags. */
export async function readAudio(source: FileSource): Promise<IncomingTrack | undefined> {
  const { tags, durationSeconds } = await readFacts(buffered(source));
  if (durationSeconds === undefined && tags.every((tag) => tag.size === 0)) return undefined;
  return interpretTrack({
    ...resolveTags(tags),
    durationSeconds: Math.round((durationSeconds ?? 0) * 1000) / 1000,
    fileName: source.name,
  });
}
