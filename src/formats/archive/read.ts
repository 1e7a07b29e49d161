import { parse as parseSlowly } from 'lossless-json';
import * as z from 'zod';
import { FileError } from '../fileError';
import { createPacer, type Progress } from '../pacer';
import { visitTrackIds } from './references';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  itemCount,
  outlineSchema,
  PARTS,
  type Archive,
  type ListName,
} from './schema';

const signatureSchema = z.object({ format: z.literal(ARCHIVE_FORMAT) });
const newerSchema = z.object({ version: z.int().gt(ARCHIVE_VERSION) });

// Engines word JSON.parse's errors differently, and Hermes gives no position.
function locateSyntaxError(text: string): FileError {
  try {
    parseSlowly(text);
  } catch (error) {
    const position = Number(/at position (\d+)$/.exec(String(error))?.[1]);
    if (position >= text.trimEnd().length) return new FileError('truncated');
    if (position >= 0) {
      return new FileError('brokenJson', { line: text.slice(0, position).split('\n').length });
    }
  }
  return new FileError('tooDeep');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw locateSyntaxError(text);
  }
}

function refuse(path: PropertyKey[], detail: string | undefined): never {
  throw new FileError('schema', { field: z.core.toDotPath(path), detail });
}

function validate<T>(schema: z.ZodType<T>, value: unknown, path: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const stray = issue?.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const isTime = issue?.code === 'invalid_format' && issue.format === 'datetime';
  const detail = isTime ? 'Expected a UTC time such as 2027-01-07T22:00:00.000Z' : issue?.message;
  return refuse([...path, ...(issue?.path ?? []), ...stray], detail);
}

function claimIds(seen: Set<string>, items: readonly { id: string }[], path: PropertyKey[]): void {
  items.forEach(({ id }, at) => {
    if (seen.has(id)) refuse([...path, at, 'id'], 'This id is used twice');
    seen.add(id);
  });
}

function checkIds(archive: Archive): void {
  const tracks = new Set<string>();
  claimIds(tracks, archive.tracks, ['tracks']);
  claimIds(tracks, archive.removedTracks, ['removedTracks']);
  visitTrackIds(archive, (id, path) => {
    if (!tracks.has(id)) refuse(path, 'The file has no track with this id');
  });
  archive.matches.forEach(({ fromTrackId, toTrackId }, at) => {
    if (fromTrackId === toTrackId) refuse(['matches', at], 'A track cannot mix into itself');
  });

  const others = new Set<string>();
  for (const list of ['genres', 'playlists', 'sets', 'sessions'] as const) {
    claimIds(others, archive[list], [list]);
  }
  archive.sessions.forEach(({ entries }, at) =>
    claimIds(others, entries, ['sessions', at, 'entries']),
  );
  archive.sets.forEach(({ steps }, at) => claimIds(new Set(), steps, ['sets', at, 'steps']));
}

/** Reads all of a Blendline file or none of it: the first fault is thrown with its line or field. */
export async function readArchive(text: string, progress: Progress = {}): Promise<Archive> {
  const json = parseJson(text);
  if (!signatureSchema.safeParse(json).success) throw new FileError('unsupported');
  if (newerSchema.safeParse(json).success) throw new FileError('newerVersion');
  const outline = validate(outlineSchema, json, []);

  const pace = createPacer(progress);
  const total = itemCount(outline);
  let done = 0;

  async function readList<T>(name: ListName, schema: z.ZodType<T>): Promise<T[]> {
    const items: T[] = [];
    for (const item of outline[name]) {
      items.push(validate(schema, item, [name, items.length]));
      await pace(++done / total);
    }
    return items;
  }

  const archive: Archive = {
    ...outline,
    genres: await readList('genres', PARTS.genre),
    tracks: await readList('tracks', PARTS.track),
    removedTracks: await readList('removedTracks', PARTS.removedTrack),
    matches: await readList('matches', PARTS.match),
    playlists: await readList('playlists', PARTS.playlist),
    sets: await readList('sets', PARTS.set),
    sessions: await readList('sessions', PARTS.session),
  };
  checkIds(archive);
  return archive;
}
