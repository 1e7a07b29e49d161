import * as z from 'zod';
import {
  genreSchema,
  playlistSchema,
  sessionEntrySchema,
  sessionSchema,
  setSchema,
  setStepSchema,
  timestampSchema,
  tombstoneSchema,
  trackSchema,
  transitionSchema,
} from '@/domain/records';

export const ARCHIVE_FORMAT = 'blendline';

/** Unknown fields are refused, so a field added to any record needs a new version. */
export const ARCHIVE_VERSION = 1;

// A file may be passed around, so it names neither the account nor the device.
const PRIVATE = { ownerId: true, deviceId: true } as const;

const genre = genreSchema.omit(PRIVATE).omit({ deletedAt: true }).strict();

const track = trackSchema
  .omit({ ...PRIVATE, genreId: true, mergedInto: true })
  .extend({ genre: genreSchema.shape.name.optional() })
  .strict();

const removedTrack = tombstoneSchema.omit(PRIVATE).strict();
const match = z.strictObject(transitionSchema.shape).omit({ ...PRIVATE, id: true });
const playlist = playlistSchema.omit(PRIVATE).strict();
const step = setStepSchema.strict();

const set = setSchema
  .omit(PRIVATE)
  .extend({ steps: z.array(step) })
  .strict();

const entry = sessionEntrySchema.omit({ ...PRIVATE, sessionId: true, deletedAt: true }).strict();

const session = sessionSchema
  .omit(PRIVATE)
  .extend({ entries: z.array(entry) })
  .strict();

export const PARTS = { genre, track, removedTrack, match, playlist, step, set, entry, session };

export type Archived<Part extends keyof typeof PARTS> = z.infer<(typeof PARTS)[Part]>;

const items = z.array(z.unknown()).default([]);

/** The file's outline. Its items are checked one by one, so that reading can pause and stop early. */
export const outlineSchema = z.strictObject({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.literal(ARCHIVE_VERSION),
  kind: z.enum(['backup', 'playlist', 'set', 'session']),
  exportedAt: timestampSchema,
  genres: items,
  tracks: items,
  removedTracks: items,
  matches: items,
  playlists: items,
  sets: items,
  sessions: items,
});

type Header = Pick<z.infer<typeof outlineSchema>, 'format' | 'version' | 'kind' | 'exportedAt'>;

/** Blendline's own file: one set, session or playlist with its tracks, or the whole library. */
export interface Archive extends Header {
  genres: Archived<'genre'>[];
  tracks: Archived<'track'>[];
  /** Tracks deleted forever that a list still names, and tracks merged into others. */
  removedTracks: Archived<'removedTrack'>[];
  matches: Archived<'match'>[];
  playlists: Archived<'playlist'>[];
  sets: Archived<'set'>[];
  sessions: Archived<'session'>[];
}

export type ListName = Exclude<keyof Archive, keyof Header>;

export function itemCount(lists: Record<ListName, unknown[]>): number {
  return Object.values(lists).reduce(
    (sum, list) => sum + (Array.isArray(list) ? list.length : 0),
    0,
  );
}
