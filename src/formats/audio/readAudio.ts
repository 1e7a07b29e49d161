import type { FileSource, IncomingTrack } from '../collection';
import { interpretTrack } from '../incomingTrack';
import { readAiff } from './aiff';
import { buffered } from './byteRanges';
import { codeAt } from './bytes';
import { readFlac } from './flac';
import { readId3v2 } from './id3v2';
import { readM4a } from './m4a';
import { readMp3 } from './mp3';
import { readOgg } from './ogg';
import { resolveTags } from './tag';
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

/** The track in an audio file, or undefined if the file holds neither audio nor tags. */
export async function readAudio(source: FileSource): Promise<IncomingTrack | undefined> {
  const file = buffered(source);
  // Taggers put ID3v2 in front of any kind of file, some with padding that its size leaves out.
  const leading = await readId3v2(file, 0);
  const opening = await file.read(leading.end, LONGEST_STRAY_PADDING);
  const afterPadding = leading.end > 0 ? opening.findIndex((byte) => byte !== 0) : 0;
  const [container] = [0, afterPadding].flatMap((at) =>
    CONTAINERS.filter(({ signature }) => signature.test(codeAt(opening, at, SIGNATURE_BYTES))).map(
      ({ read }) => ({ read, at }),
    ),
  );

  const facts = await (container?.read ?? readMp3)(file, leading.end + (container?.at ?? 0));
  const tags = [...leading.tags, ...facts.tags];
  // Without audio, what looks like a tag at the end of a file may be any text.
  const trusted = container ? tags : leading.tags;
  if (facts.durationSeconds === undefined && trusted.every((tag) => tag.size === 0)) {
    return undefined;
  }
  const durationSeconds = Math.round((facts.durationSeconds ?? 0) * 1000) / 1000;
  return interpretTrack({ ...resolveTags(tags), durationSeconds, fileName: source.name });
}
