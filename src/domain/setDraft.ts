import * as z from 'zod';
import type { Library } from './library';
import { ENERGY_SHAPES } from './planner/energyShapes';
import { CAVEAT_KINDS, PLAN_MODES, planSet, STOP_REASONS } from './planner/plan';
import { LENGTH_UNITS, openingOf, type Pace, type PlanRequest } from './planner/request';
import { filledBy, openPlaces } from './planner/schedule';
import { tracksInPool } from './playlists';
import {
  idSchema,
  setStepSchema,
  timestampSchema,
  toleranceSchema,
  type DjSet,
  type Track,
} from './records';
import { placeSteps, summarizeSet } from './sets';
import { findLiveTrack, trackRef } from './tracks';

/** What the DJ asked the generator for. */
const briefSchema = z.object({
  mode: z.enum(PLAN_MODES),
  length: z.object({ unit: z.enum(LENGTH_UNITS), amount: z.int().positive() }),
  tolerance: toleranceSchema,
  playlistId: idSchema.optional(),
  shape: z.enum(ENERGY_SHAPES).optional(),
  closingTrackId: idSchema.optional(),
});

const draftStepSchema = setStepSchema
  .partial({ origin: true })
  .extend({ locked: z.boolean().optional() });

/** The set that is open in Build. It stays on this device until it is saved. */
export const setDraftSchema = z.object({
  /** The saved set that it was opened from, as that set then stood. */
  source: z.object({ id: idSchema, updatedAt: timestampSchema }).optional(),
  brief: briefSchema,
  steps: z.array(draftStepSchema).min(1),
  /** How the generator fared, from step `from` on. Dropped once the tracks are changed by hand. */
  outcome: z
    .object({
      from: z.int(),
      stop: z.enum(STOP_REASONS),
      caveats: z.array(z.object({ kind: z.enum(CAVEAT_KINDS), trackId: idSchema })),
    })
    .optional(),
});

export type Brief = z.infer<typeof briefSchema>;
export type DraftStep = z.infer<typeof draftStepSchema>;
export type SetDraft = z.infer<typeof setDraftSchema>;

/** A run of the generator: `start` stands at step `from`, and the steps before it are kept. */
export interface Generation {
  brief: Brief;
  start: Track;
  from: number;
}

/** Not once the set has been changed elsewhere: saving over it would lose that change. */
export function isEditOf({ source }: SetDraft, set: DjSet): boolean {
  return source?.id === set.id && source.updatedAt === set.updatedAt;
}

/** The brief less the options that only looking ahead can honour. */
export function effectiveBrief(brief: Brief): Brief {
  const { shape, closingTrackId, ...plain } = brief;
  return brief.mode === 'lookAhead' ? brief : plain;
}

export function planRequest(
  library: Library,
  { brief, start, from }: Generation,
  steps: readonly DraftStep[],
): PlanRequest {
  const { tolerance, playlistId, shape, closingTrackId } = brief;
  const before = steps.slice(0, from).map(({ trackId }) => trackRef(library, trackId).track);

  // Tracks added by hand can take a set past its brief, and regenerating must not cut it off.
  const outgrown = from > 0 && openPlaces(brief.length, filledBy([...before, start])) === 0;
  return {
    start,
    before,
    tolerance,
    shape,
    length: outgrown ? { unit: 'tracks', amount: steps.length } : brief.length,
    pool: playlistId === undefined ? undefined : tracksInPool(library, playlistId),
    closing: closingTrackId === undefined ? undefined : findLiveTrack(library, closingTrackId),
    locks: steps.flatMap(({ locked, trackId }, position) => {
      const track = locked && position > from && findLiveTrack(library, trackId);
      return track ? [{ track, position }] : [];
    }),
  };
}

/** False for the last step of a set that is already as long as asked. */
export function canRegenerateFrom(
  library: Library,
  draft: SetDraft,
  generation: Generation,
): boolean {
  const request = planRequest(library, generation, draft.steps);
  return openPlaces(request.length, filledBy(openingOf(request))) > 0;
}

/** The run that made the draft, or one from its first step if it was changed by hand since. */
export function lastGeneration(library: Library, draft: SetDraft): Generation | undefined {
  const from = draft.outcome?.from ?? 0;
  const step = draft.steps[from];
  const start = step && findLiveTrack(library, step.trackId);
  return start && { brief: draft.brief, start, from };
}

/** How many more of the draft's steps would be proven, had its last run looked ahead. */
export async function provenByLookingAhead(
  library: Library,
  draft: SetDraft,
  pace: Pace,
): Promise<number> {
  const generation = lastGeneration(library, draft);
  if (!generation) return 0;
  const request = planRequest(library, generation, draft.steps);
  const ahead = await planSet(library, 'lookAhead', request, pace);
  const now = summarizeSet(
    placeSteps(library, draft.steps.slice(generation.from), request.tolerance),
  );
  return ahead.tracks.length >= now.tracks ? ahead.proven - now.proven : 0;
}
