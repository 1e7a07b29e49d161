import * as z from 'zod';
import { CAMELOT_KEYS } from './keys';
import { BPM_RANGE, roundBpm, TOLERANCE_RANGE } from './tempo';
import { cleanText, fitsLength } from './text';

export const MAX_LENGTH = {
  title: 200,
  artist: 200,
  genre: 40,
  mood: 100,
  name: 200,
  note: 2000,
  path: 4096,
} as const;

export const ENERGY_RANGE = { min: 1, max: 10 } as const;
export const PRIORITY_RANGE = { min: 1, max: 5 } as const;
export const DEFAULT_PRIORITY = 3;
export const MAX_DURATION_SECONDS = 24 * 60 * 60;

function text(maximum: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .check(({ value, issues }) => {
      if (fitsLength(value, maximum)) return;
      issues.push({ code: 'too_big', origin: 'string', maximum, inclusive: true, input: value });
    });
}

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const nameSchema = text(MAX_LENGTH.name).min(1);
export const noteSchema = text(MAX_LENGTH.note);
export const toleranceSchema = z.number().min(TOLERANCE_RANGE.min).max(TOLERANCE_RANGE.max);

/** Keeps the fields of a newer version when parsing, while its type admits only the known ones. */
function openObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as z.ZodObject as z.ZodObject<Shape>;
}

const stamped = openObject({
  id: idSchema,
  ownerId: text(64).optional(),
  updatedAt: timestampSchema,
  deviceId: z.string().regex(/^[\w-]{1,64}$/),
});

const deletable = stamped.extend({ deletedAt: timestampSchema.optional() });

/** `sourceKey` says where an imported record came from, so that the next import finds it. */
const importable = deletable.extend({ sourceKey: text(MAX_LENGTH.path).optional() });

export const trackSchema = importable.extend({
  title: text(MAX_LENGTH.title).min(1),
  artist: text(MAX_LENGTH.artist).optional(),
  bpm: z.number().overwrite(roundBpm).min(BPM_RANGE.min).max(BPM_RANGE.max).optional(),
  camelotKey: z.enum(CAMELOT_KEYS).optional(),
  energy: z.int().min(ENERGY_RANGE.min).max(ENERGY_RANGE.max).optional(),
  genreId: idSchema.optional(),
  mood: text(MAX_LENGTH.mood).optional(),
  notes: noteSchema.optional(),
  durationSeconds: z.number().positive().max(MAX_DURATION_SECONDS).optional(),
  location: text(MAX_LENGTH.path).optional(),
  source: z.enum(['manual', 'import']),
  createdAt: timestampSchema.optional(),
  mergedInto: idSchema.optional(),
  /** The `sourceKey`s of the tracks that were merged into this one. */
  mergedKeys: z.array(text(MAX_LENGTH.path)).optional(),
});

/** A custom genre. Built-in genres are constants, neither stored nor synced. */
export const genreSchema = deletable.extend({ name: text(MAX_LENGTH.genre).min(1) });

/** What the app calls a match: `fromTrackId` is proven to mix into `toTrackId`. */
export const transitionSchema = deletable
  .extend({
    fromTrackId: idSchema,
    toTrackId: idSchema,
    priority: z.int().min(PRIORITY_RANGE.min).max(PRIORITY_RANGE.max),
    note: noteSchema.optional(),
    createdAt: timestampSchema,
  })
  .refine(({ fromTrackId, toTrackId }) => fromTrackId !== toTrackId, {
    path: ['toTrackId'],
    error: 'A track cannot mix into itself',
  });

export const playlistSchema = importable.extend({
  name: nameSchema,
  trackIds: z.array(idSchema),
  /** Fingerprint of `trackIds` as last imported: where it differs, the DJ has edited the list. */
  sourceDigest: text(64).optional(),
});

export const setStepSchema = openObject({
  id: idSchema,
  trackId: idSchema,
  origin: z.enum(['manual', 'auto']),
  note: noteSchema.optional(),
});

export const setSchema = importable.extend({
  name: nameSchema,
  startTrackId: idSchema,
  bpmTolerance: toleranceSchema,
  steps: z.array(setStepSchema),
});

export const sessionSchema = importable.extend({
  name: nameSchema.optional(),
  status: z.enum(['open', 'ended']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.optional(),
  /** The history gave an order and no times: entries are 1 ms apart, and no time is shown. */
  untimed: z.boolean().optional(),
});

export const sessionEntrySchema = deletable.extend({
  sessionId: idSchema,
  trackId: idSchema,
  playedAt: timestampSchema,
});

/** What stays of a record deleted forever. A track's keeps its name for the lists that hold it. */
export const tombstoneSchema = stamped.extend({
  title: trackSchema.shape.title.optional(),
  artist: trackSchema.shape.artist,
  mergedInto: trackSchema.shape.mergedInto,
});

export type Track = z.infer<typeof trackSchema>;
export type CustomGenre = z.infer<typeof genreSchema>;
export type Transition = z.infer<typeof transitionSchema>;
export type Playlist = z.infer<typeof playlistSchema>;
export type SetStep = z.infer<typeof setStepSchema>;
export type DjSet = z.infer<typeof setSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

export interface Records {
  track: Track;
  genre: CustomGenre;
  transition: Transition;
  playlist: Playlist;
  set: DjSet;
  session: Session;
  sessionEntry: SessionEntry;
}

export type Entity = keyof Records;

export const RECORD_SCHEMAS: { [E in Entity]: z.ZodType<Records[E]> } = {
  track: trackSchema,
  genre: genreSchema,
  transition: transitionSchema,
  playlist: playlistSchema,
  set: setSchema,
  session: sessionSchema,
  sessionEntry: sessionEntrySchema,
};

export const ENTITIES = Object.keys(RECORD_SCHEMAS) as Entity[];
