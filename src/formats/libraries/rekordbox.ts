import { addTrack, emptyCollection, finishCollection, playlistAt } from '../collecting';
import { dateInName } from '../dates';
import { interpretTrack, trackAsWritten, type RawTrack } from '../incomingTrack';
import { nativePath } from '../paths';
import { leadingNumber } from '../values';
import type { Attributes, XmlReader } from './xml';

/** The product that our own exports name, by which they are known and read as written. */
export const OWN_PRODUCT = 'Blendline';

const PLAYLIST_NODE = '1';
const KEYED_BY_LOCATION = '1';
// Players and rekordbox name a night so; a linked player puts LINK in front.
const HISTORY_NAME = /^(LINK )?HISTORY \d/;

function rawTrack(attributes: Attributes): RawTrack {
  return {
    title: attributes.Name,
    artist: attributes.Artist,
    mix: attributes.Mix,
    bpm: leadingNumber(attributes.AverageBpm),
    key: attributes.Tonality,
    genre: attributes.Genre,
    comment: attributes.Comments,
    durationSeconds: leadingNumber(attributes.TotalTime),
    location: nativePath(attributes.Location ?? ''),
  };
}

export function rekordboxReader(): XmlReader {
  const collection = emptyCollection();
  const byId = new Map<string | undefined, number | undefined>();
  const byPath = new Map<string | undefined, number | undefined>();
  const lists: { path: string[]; byLocation: boolean; keys: string[] }[] = [];
  const nodes: string[] = [];
  let toTrack = interpretTrack;

  return {
    open(element, attributes, parent) {
      if (element === 'TRACK' && parent === 'COLLECTION') {
        const raw = rawTrack(attributes);
        const place = addTrack(collection, toTrack(raw));
        byId.set(attributes.TrackID, place);
        byPath.set(raw.location, place);
      } else if (element === 'TRACK' && parent === 'NODE') {
        lists.at(-1)?.keys.push(attributes.Key ?? '');
      } else if (element === 'NODE') {
        nodes.push(attributes.Name ?? '');
        if (attributes.Type !== PLAYLIST_NODE) return;
        const byLocation = attributes.KeyType === KEYED_BY_LOCATION;
        lists.push({ path: nodes.slice(nodes.length > 1 ? 1 : 0), byLocation, keys: [] });
      } else if (element === 'PRODUCT' && attributes.Name === OWN_PRODUCT) {
        toTrack = trackAsWritten;
      }
    },

    close(element) {
      if (element === 'NODE') nodes.pop();
    },

    finish() {
      for (const { path, byLocation, keys } of lists) {
        const tracks = keys.flatMap(
          (key) => (byLocation ? byPath.get(nativePath(key)) : byId.get(key)) ?? [],
        );
        if (tracks.length === 0) continue;
        const name = path.at(-1) ?? '';
        const date = dateInName(name);
        if (!HISTORY_NAME.test(name)) {
          collection.playlists.push(playlistAt(path, tracks));
        } else if (date) {
          // A night stays the same one when it is moved to another folder.
          const plays = tracks.map((track) => ({ track }));
          collection.histories.push({ name, sourceKey: name, date, plays });
        } else {
          collection.playlists.push({ ...playlistAt(path, tracks), maybeHistory: true });
        }
      }
      return finishCollection('rekordbox', collection);
    },
  };
}
