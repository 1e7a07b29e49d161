import { ENERGY_RANGE } from '@/domain/records';
import type { IncomingTrack } from '../collection';
import { interpretTrack, type RawTrack } from '../incomingTrack';
import { titleFromFileName } from '../naming';
import { keyFromPitch, readSeconds } from '../values';
import type { Cells } from './columns';

/** The number in a cell as people type one: `124`, `123,5`, `~124`, `７/10`, `1.24E+02`. */
function numberIn(cell = ''): number | undefined {
  const [number] = /-?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?/i.exec(cell.normalize('NFKC')) ?? [];
  return number === undefined ? undefined : Number(number.replace(',', '.'));
}

/** The sums that a spreadsheet may end with. */
export function isTotal({ title = '', artist, camelotKey }: Cells): boolean {
  return /^((grand )?totals?|sum|summe|gesamt):?$/i.test(title) && !artist && !camelotKey;
}

/** Spotify numbers the note and the mode; a DJ's sheet may spell them out in two columns. */
function keyOf({ camelotKey: key = '', mode = '' }: Cells): string | undefined {
  if (/^-?\d+([.,]0+)?$/.test(key) && /^[01]/.test(mode)) {
    return keyFromPitch(parseInt(key, 10), mode.startsWith('0'));
  }
  return /^[a-g][#♯b♭]?$/i.test(key) && /^m(in|aj)/i.test(mode) ? `${key} ${mode}` : key;
}

function spotifyFields({ artist, genre, energy, milliseconds = '' }: Cells): RawTrack {
  const level = numberIn(energy) ?? NaN;
  const wholeMilliseconds = milliseconds.replace(/[\s.,'](?=\d{3})/g, '');
  return {
    artist: artist?.replace(/; ?/g, ', ').replaceAll('\\,', ','),
    genre: genre?.split(',', 1)[0],
    // Spotify's energy runs from 0 to 1.
    energy: level <= 1 ? Math.max(ENERGY_RANGE.min, Math.round(level * ENERGY_RANGE.max)) : level,
    durationSeconds: (numberIn(wholeMilliseconds) ?? 0) / 1000,
  };
}

/** Discogs tells artists of one name apart by a number, and stars a variant spelling. */
function discogsFields({ artist }: Cells): RawTrack {
  return { artist: artist?.replace(/ \(\d+\)|\*(?=$|,| )/g, '') };
}

export function rawTrackOf(cells: Cells): RawTrack {
  return {
    title: cells.title,
    artist: cells.artist,
    mix: cells.mix,
    bpm: numberIn(cells.bpm),
    key: keyOf(cells),
    energy: numberIn(cells.energy),
    genre: cells.genre,
    mood: cells.mood,
    comment: cells.notes,
    durationSeconds: readSeconds(cells.durationSeconds),
    location: cells.location,
    ...(cells.milliseconds !== undefined && spotifyFields(cells)),
    ...(cells.discogsRelease !== undefined && discogsFields(cells)),
  };
}

const PATH = /^([a-z]+:|[~.]{0,2})[\\/]|[\\/][^\\/]{1,255}\.\w{3,4}$/i;

/** A row of another program's table, or of the DJ's own. */
export function interpretRow(cells: Cells): IncomingTrack | undefined {
  const raw = rawTrackOf(cells);
  if (!raw.location || PATH.test(raw.location)) return interpretTrack(raw);
  // Mixed In Key's "File name" is only a name, which no program could open.
  const title = raw.title || titleFromFileName(raw.location);
  return interpretTrack({ ...raw, title, location: undefined });
}
