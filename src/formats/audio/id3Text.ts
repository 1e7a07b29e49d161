import { ensureString } from 'ensure-string';
import { bigEndian } from './bytes';
import { addValues, isWanted, MAX_VALUES, type Tag } from './tag';

const UTF16 = 1;
const UTF16_BIG_ENDIAN = 2;
const UTF8 = 3;
const LANGUAGE_BYTES = 3;

const BYTE_ORDERS: Record<number, string> = { 0xfeff: 'utf-16be', 0xfffe: 'utf-16le' };

const isNamed = (id: string): boolean => id === 'TXXX' || id === 'TXX';
const isComment = (id: string): boolean => id === 'COMM' || id === 'COM';

export function isWantedFrame(id: string): boolean {
  return isNamed(id) || isComment(id) || isWanted(id);
}

/** Each string may have its own byte order mark; one that has none keeps the order before it. */
function utf16Strings(bytes: Uint8Array, defaultOrder: string): string[] {
  const strings: string[] = [];
  let order = defaultOrder;
  let end = 0;
  for (let start = 0; start < bytes.length && strings.length < MAX_VALUES; start = end += 2) {
    while (end + 1 < bytes.length && bigEndian(bytes, end, 2) !== 0) end += 2;
    order = BYTE_ORDERS[bigEndian(bytes, start, 2)] ?? order;
    strings.push(end > start ? new TextDecoder(order).decode(bytes.subarray(start, end)) : '');
  }
  return strings;
}

function readStrings(encoding: number | undefined, bytes: Uint8Array): string[] {
  if (encoding === UTF16) return utf16Strings(bytes, 'utf-16le');
  if (encoding === UTF16_BIG_ENDIAN) return utf16Strings(bytes, 'utf-16be');
  // Taggers also label UTF-8 as Latin-1.
  const text = encoding === UTF8 ? new TextDecoder().decode(bytes) : ensureString(bytes);
  return text.split('\0', MAX_VALUES);
}

export function addFrame(tag: Tag, id: string, data: Uint8Array): void {
  const strings = readStrings(data[0], data.subarray(1 + (isComment(id) ? LANGUAGE_BYTES : 0)));
  if (!isNamed(id) && !isComment(id)) return addValues(tag, id, strings.join('\0'));

  const description = strings.shift()?.trim() ?? '';
  if (isNamed(id)) addValues(tag, description, strings.join('\0'));
  // A comment with a description is a program's own data, such as iTunNORM.
  else if (description === '') addValues(tag, 'COMM', strings.join('\0'));
}
