import { ensureString } from 'ensure-string';
import type { ByteRanges } from './byteRanges';
import { bigEndian, codeAt, hasCode } from './bytes';
import { addValues, isWanted, MAX_VALUE_BYTES, type AudioFacts, type Tag } from './tag';

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const VERSION_BYTES = 4;
const SIZE_TO_END = 0;
const SIZE_FOLLOWS = 1;
const UTF8 = 1;
const UTF16 = 2;

interface Atom {
  type: string;
  start: number;
  end: number;
}

async function childrenOf(file: ByteRanges, parent: Atom): Promise<Atom[]> {
  const atoms: Atom[] = [];
  let at = parent.start;
  // `meta` usually opens with a version and flags, all zero, which no child's size can be.
  if (parent.type === 'meta' && bigEndian(await file.read(at, 4), 0, 4) === 0) at += VERSION_BYTES;
  while (at + HEADER_BYTES <= parent.end) {
    const header = await file.read(at, LONG_HEADER_BYTES);
    const stated = bigEndian(header, 0, 4);
    const start = at + (stated === SIZE_FOLLOWS ? LONG_HEADER_BYTES : HEADER_BYTES);
    const size = stated === SIZE_FOLLOWS ? bigEndian(header, HEADER_BYTES, 8) : stated;
    const end = size === SIZE_TO_END ? parent.end : Math.min(at + size, parent.end);
    if (end < start) break;
    atoms.push({ type: codeAt(header, 4, 4), start, end });
    at = end;
  }
  return atoms;
}

/** Every atom at a path of types, such as `udta`, `meta`, `ilst`. */
async function findAll(file: ByteRanges, from: Atom[], ...path: string[]): Promise<Atom[]> {
  let atoms = from;
  for (const type of path) {
    const children: Atom[][] = [];
    for (const atom of atoms) children.push(await childrenOf(file, atom));
    atoms = children.flat().filter((child) => child.type === type);
  }
  return atoms;
}

async function contentOf(file: ByteRanges, atom: Atom | undefined): Promise<Uint8Array> {
  if (!atom) return new Uint8Array();
  return file.read(atom.start, Math.min(atom.end - atom.start, MAX_VALUE_BYTES));
}

/** A free-form item names itself. Those that are not iTunes' hold programs' private data. */
async function itemName(file: ByteRanges, item: Atom): Promise<string> {
  if (item.type !== '----') return item.type;
  const textOf = async (type: string): Promise<string> => {
    const [atom] = await findAll(file, [item], type);
    return ensureString((await contentOf(file, atom)).subarray(VERSION_BYTES));
  };
  return (await textOf('mean')) === 'com.apple.iTunes' ? textOf('name') : '';
}

function itemValue(name: string, data: Uint8Array): string {
  const type = bigEndian(data, 1, 3);
  const value = data.subarray(8);
  if (type === UTF16) return new TextDecoder('utf-16be').decode(value);
  if (type === UTF8 || (name !== 'tmpo' && name !== 'gnre')) return ensureString(value);
  const number = bigEndian(value, 0, value.length);
  // Both are 0 when unset, so `gnre` is the ID3v1 genre number plus one.
  return number === 0 ? '' : String(name === 'gnre' ? number - 1 : number);
}

async function readItems(file: ByteRanges, list: Atom): Promise<Tag> {
  const tag: Tag = new Map();
  for (const item of await childrenOf(file, list)) {
    const name = await itemName(file, item);
    if (!isWanted(name)) continue;
    for (const data of await findAll(file, [item], 'data')) {
      addValues(tag, name, itemValue(name, await contentOf(file, data)));
    }
  }
  return tag;
}

async function soundDuration(file: ByteRanges, movies: Atom[]): Promise<number | undefined> {
  for (const media of await findAll(file, movies, 'trak', 'mdia')) {
    const [handler] = await findAll(file, [media], 'hdlr');
    if (handler && !hasCode(await contentOf(file, handler), 8, 'soun')) continue;
    const header = await contentOf(file, (await findAll(file, [media], 'mdhd'))[0]);
    // Two dates come before the time scale. They and the duration are longer in version 1.
    const width = header[0] === 1 ? 8 : 4;
    const scaleAt = VERSION_BYTES + 2 * width;
    return bigEndian(header, scaleAt + 4, width) / bigEndian(header, scaleAt, 4);
  }
  return undefined;
}

/** A file saved from a stream comes in fragments, and only their index knows its length. */
function indexedDuration(index: Uint8Array): number {
  const countAt = index[0] === 1 ? 30 : 22;
  let ticks = 0;
  for (let fragment = 0; fragment < bigEndian(index, countAt, 2); fragment += 1) {
    ticks += bigEndian(index, countAt + 6 + fragment * 12, 4);
  }
  return ticks / bigEndian(index, 8, 4);
}

export async function readM4a(file: ByteRanges, start: number): Promise<AudioFacts> {
  const atoms = await childrenOf(file, { type: '', start, end: file.size });
  const movies = atoms.filter(({ type }) => type === 'moov');
  const index = atoms.find(({ type }) => type === 'sidx');
  const stated = await soundDuration(file, movies);
  const durationSeconds = stated === 0 ? indexedDuration(await contentOf(file, index)) : stated;
  const owners = [...(await findAll(file, movies, 'udta')), ...movies];
  const tags: Tag[] = [];
  for (const list of await findAll(file, owners, 'meta', 'ilst')) {
    tags.push(await readItems(file, list));
  }
  return { tags, durationSeconds };
}
