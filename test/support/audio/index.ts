import { taggedAiff, taggedWav } from './chunked';
import { taggedM4a } from './m4a';
import { taggedMp3 } from './mp3';
import { taggedFlac, taggedOpus, taggedVorbis } from './xiph';

/** A builder of tagged files for each format, by extension. */
export const AUDIO_BUILDERS = {
  mp3: taggedMp3,
  aiff: taggedAiff,
  wav: taggedWav,
  flac: taggedFlac,
  ogg: taggedVorbis,
  opus: taggedOpus,
  m4a: taggedM4a,
};
