import { readKey, readWheelKey } from '@/domain/keySpelling';
import { cleanText, foldName } from '@/domain/text';
import { baseName, withoutExtension } from './paths';

export interface NameParts {
  title?: string;
  artist?: string;
  /** A mix name that the program keeps apart from the title. */
  mix?: string;
  /** The file's name or path, which serves where there is no title. */
  fileName?: string;
}

// "01 ", "1-10 " and "3. " number a track; the 99 of "99 Problems" does not.
const TRACK_NUMBER = /^(?:(?:0\d{1,2}|\d{1,2}-\d{2})[\s._-]+|\d{1,3}\.\s+|\d{1,2} - )(?=\S)/;
const DASH = /\s[-–—]\s/;

export function titleFromFileName(name: string): string {
  return cleanText(withoutExtension(name)).replace(TRACK_NUMBER, '');
}

/** What programs put around a title: its number, its tempo or its key. */
function isLabel(part: string): boolean {
  const text = part.trim();
  if (/^\d*$/.test(text) || text.split('/').every(readWheelKey)) return true;
  return /^[^(/]{1,8}$/.test(text) && readKey(text) !== undefined;
}

function splitArtist(text: string): { title: string; artist?: string } {
  const dash = DASH.exec(text);
  if (!dash) return { title: text };
  const artist = text.slice(0, dash.index);
  const title = text.slice(dash.index + dash[0].length);
  return isLabel(artist) || isLabel(title) ? { title: text } : { title, artist };
}

const wordsOf = (text: string): string => ` ${foldName(text.replace(/[()[\]_]/g, ' '))} `;

function withMix(title: string, mix: string): string {
  const name = mix.replace(/^\((.*)\)$/, '$1');
  return title && name && !wordsOf(title).includes(wordsOf(name)) ? `${title} (${name})` : title;
}

/** The title and artist that a DJ would give the track. The title is empty if nothing names it. */
export function nameTrack(parts: NameParts): { title: string; artist?: string } {
  const { title = '', artist = '', mix = '', fileName = '' } = parts;
  const text = cleanText(title) || titleFromFileName(baseName(fileName));
  const named = cleanText(artist) ? { title: text, artist } : splitArtist(text);
  return { title: withMix(named.title, cleanText(mix)), artist: named.artist };
}
