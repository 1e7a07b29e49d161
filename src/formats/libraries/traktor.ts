import type { CamelotKey } from '@/domain/keys';
import { toTimestamp, type Timestamp } from '@/domain/time';
import { addTrack, emptyCollection, finishCollection, playlistAt } from '../collecting';
import type { IncomingHistory } from '../collection';
import { dayOf, localTime, utcMidnight, type Day } from '../dates';
import { interpretTrack, type RawTrack } from '../incomingTrack';
import { keyFromPitch, leadingNumber } from '../values';
import type { Attributes, XmlReader } from './xml';

const BUILT_IN_LISTS = ['_LOOPS', '_RECORDINGS'];
const FIRST_MINOR_KEY = 12;

/** The attributes of an ENTRY and of each of its children, by element. */
type Entry = Partial<Record<string, Attributes>>;

function pathOf({ VOLUME = '', DIR = '', FILE = '' }: Attributes): string {
  const path = DIR.replaceAll('/:', '/') + FILE;
  if (/^[a-z]:$/i.test(VOLUME)) return VOLUME + path;
  // A Mac's startup disk, whatever its name, is not under /Volumes.
  const onStartupDisk = VOLUME === '' || VOLUME === 'Macintosh HD' || path.startsWith('/Users/');
  return onStartupDisk ? path : `/Volumes/${VOLUME}${path}`;
}

function analysedKey(value: number | undefined): CamelotKey | undefined {
  if (value === undefined) return undefined;
  const minor = value >= FIRST_MINOR_KEY;
  return keyFromPitch(minor ? value - FIRST_MINOR_KEY : value, minor);
}

function rawTrack({ ENTRY, LOCATION, INFO, TEMPO, MUSICAL_KEY }: Entry): RawTrack {
  return {
    title: ENTRY?.TITLE,
    artist: ENTRY?.ARTIST,
    mix: INFO?.MIX,
    bpm: leadingNumber(TEMPO?.BPM),
    key: analysedKey(leadingNumber(MUSICAL_KEY?.VALUE)) ?? INFO?.KEY,
    genre: INFO?.GENRE,
    comment: INFO?.COMMENT,
    durationSeconds: leadingNumber(INFO?.PLAYTIME),
    location: LOCATION && pathOf(LOCATION),
  };
}

/** STARTDATE packs the year above one byte each for the month and the day. */
function playedOn({ STARTDATE }: Attributes): Day | undefined {
  const packed = Number(STARTDATE);
  return dayOf(packed >>> 16, (packed >>> 8) & 0xff, packed & 0xff);
}

function playedAt(play: Attributes): Timestamp | undefined {
  const day = playedOn(play);
  if (!day || !/^\d{1,5}$/.test(play.STARTTIME ?? '')) return undefined;
  return toTimestamp(localTime(day, Number(play.STARTTIME)));
}

function historyOf(name: string, entries: { track: number; play: Attributes }[]): IncomingHistory {
  // The others were only loaded, or heard in the headphones.
  const played = entries.filter(({ play }) => play.PLAYEDPUBLIC !== '0');
  const first = played[0]?.play ?? {};
  const day = playedOn(first);
  // Traktor calls every history HISTORY.
  const dated = day && `${name} ${toTimestamp(utcMidnight(day)).slice(0, 10)}`;
  return {
    name: name === 'HISTORY' && dated ? dated : name,
    sourceKey: day ? `${first.STARTDATE}/${first.STARTTIME}` : name,
    plays: played.map(({ track, play }) => ({ track, playedAt: playedAt(play) })),
  };
}

export function traktorReader(): XmlReader {
  const collection = emptyCollection();
  const byKey = new Map<string | undefined, number | undefined>();
  const lists: { path: string[]; isHistory: boolean; entries: Entry[] }[] = [];
  const nodes: string[] = [];
  let entry: Entry = {};

  return {
    open(element, attributes, parent) {
      if (element === 'ENTRY') entry = { ENTRY: attributes };
      else if (parent === 'ENTRY') entry[element] = attributes;
      else if (element === 'NODE') nodes.push(attributes.NAME ?? '');
      else if (element === 'PLAYLIST') {
        lists.push({
          path: nodes.slice(1),
          isHistory: attributes.TYPE === 'PROTOCOL',
          entries: [],
        });
      }
    },

    close(element, parent) {
      if (element === 'NODE') nodes.pop();
      if (element !== 'ENTRY') return;
      if (parent === 'PLAYLIST') lists.at(-1)?.entries.push(entry);
      if (parent === 'COLLECTION') {
        const { VOLUME = '', DIR = '', FILE = '' } = entry.LOCATION ?? {};
        byKey.set(VOLUME + DIR + FILE, addTrack(collection, interpretTrack(rawTrack(entry))));
      }
    },

    finish() {
      for (const { path, isHistory, entries } of lists) {
        const name = path.at(-1) ?? '';
        const known = entries.flatMap(({ PRIMARYKEY, EXTENDEDDATA = {} }) => {
          const track = byKey.get(PRIMARYKEY?.KEY);
          return track === undefined ? [] : { track, play: EXTENDEDDATA };
        });
        const tracks = known.map(({ track }) => track);
        if (isHistory) collection.histories.push(historyOf(name, known));
        else if (tracks.length > 0) {
          const builtIn = BUILT_IN_LISTS.includes(name) || undefined;
          collection.playlists.push({ ...playlistAt(path, tracks), builtIn });
        }
      }
      return finishCollection('traktor', collection);
    },
  };
}
