import { addTrack, emptyCollection, finishCollection } from '../collecting';
import { interpretTrack, type RawTrack } from '../incomingTrack';
import { leadingNumber } from '../values';
import type { Attributes, XmlReader } from './xml';

/** The attributes of a Song and of each of its children, by element. */
type Entry = Partial<Record<string, Attributes>>;

function rawTrack({ Song, Tags, Infos, Scan }: Entry, comment: string): RawTrack {
  const secondsPerBeat = leadingNumber(Scan?.Bpm) || leadingNumber(Tags?.Bpm);
  return {
    title: Tags?.Title,
    artist: Tags?.Author,
    mix: Tags?.Remix,
    bpm: secondsPerBeat && 60 / secondsPerBeat,
    key: Scan?.Key || Tags?.Key,
    genre: Tags?.Genre,
    comment,
    durationSeconds: leadingNumber(Infos?.SongLength),
    location: Song?.FilePath,
  };
}

export function virtualDjReader(): XmlReader {
  const collection = emptyCollection();
  let entry: Entry = {};
  let comment = '';

  return {
    open(element, attributes, parent) {
      if (element === 'Song') {
        entry = { Song: attributes };
        comment = '';
      } else if (parent === 'Song') {
        entry[element] = attributes;
      }
    },
    text(text, element) {
      if (element === 'Comment') comment = text;
    },
    close(element) {
      if (element === 'Song') addTrack(collection, interpretTrack(rawTrack(entry, comment)));
    },
    finish: () => finishCollection('virtualDj', collection),
  };
}
