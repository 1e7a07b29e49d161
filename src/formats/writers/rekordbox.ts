import { isMinor, type CamelotKey } from '@/domain/keys';
import { tonicOf } from '@/domain/keySpelling';
import type { OutgoingList, OutgoingTrack } from '../collection';
import { OWN_PRODUCT } from '../libraries/rekordbox';
import { urlFromPath } from '../paths';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** XML has no way to write the other control characters, so they are dropped. */
function escapeXml(text: string): string {
  return text.replace(/[&<>"]|[^ -\uFFFD]/g, (character) => ENTITIES[character] ?? '');
}

function attributes(values: Record<string, string | number | undefined>): string {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`)
    .join(' ');
}

function classicKey(key: CamelotKey): string {
  return tonicOf(key).replace('♯', '#').replace('♭', 'b') + (isMinor(key) ? 'm' : '');
}

function trackElement(track: OutgoingTrack, path: string, id: number): string {
  return `<TRACK ${attributes({
    TrackID: id,
    Name: track.title,
    Artist: track.artist,
    Genre: track.genre,
    TotalTime: track.durationSeconds && Math.round(track.durationSeconds),
    AverageBpm: track.bpm?.toFixed(2),
    Tonality: track.camelotKey && classicKey(track.camelotKey),
    Location: urlFromPath(path),
  })}/>`;
}

/** One playlist and its tracks, each listed once. Tracks without a path are left out. */
export function writeRekordboxXml({ name, tracks }: OutgoingList): string {
  const ids = new Map<string, number>();
  const collection: string[] = [];
  const entries: string[] = [];
  for (const track of tracks) {
    if (!track.location) continue;
    if (!ids.has(track.location)) {
      ids.set(track.location, ids.size + 1);
      collection.push(`    ${trackElement(track, track.location, ids.size)}`);
    }
    entries.push(`        <TRACK ${attributes({ Key: ids.get(track.location) })}/>`);
  }

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<DJ_PLAYLISTS Version="1.0.0">',
    `  <PRODUCT ${attributes({ Name: OWN_PRODUCT, Version: 1, Company: OWN_PRODUCT })}/>`,
    `  <COLLECTION Entries="${collection.length}">`,
    ...collection,
    '  </COLLECTION>',
    '  <PLAYLISTS>',
    '    <NODE Type="0" Name="ROOT" Count="1">',
    `      <NODE ${attributes({ Name: name, Type: 1, KeyType: 0, Entries: entries.length })}>`,
    ...entries,
    '      </NODE>',
    '    </NODE>',
    '  </PLAYLISTS>',
    '</DJ_PLAYLISTS>',
    '',
  ].join('\n');
}
