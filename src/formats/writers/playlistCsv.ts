import Papa from 'papaparse';
import type { OutgoingTrack } from '../collection';
import { COLUMN_FIELDS } from '../reading';
import { guardCell, OWN_HEADER } from '../tables/ownCsv';

// Without it Excel takes the file for the system's code page, and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
// Commas are quoted anyway, but a spreadsheet may split at these too.
const SEPARATOR = /[;\t|]/;

export function writePlaylistCsv(tracks: readonly OutgoingTrack[]): string {
  const rows = tracks.map((track) =>
    COLUMN_FIELDS.map((field) => {
      const value = track[field];
      return typeof value === 'string' ? guardCell(value) : value;
    }),
  );
  const csv = Papa.unparse([OWN_HEADER, ...rows], {
    quotes: (cell) => SEPARATOR.test(String(cell)),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
