import * as z from 'zod';
import { findLive, type Library } from './library';
import { idSchema, timestampSchema, type SessionEntry, type Track } from './records';
import type { LooseStep } from './sets';
import { findLiveTrack, resolveTrackId } from './tracks';

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('set'), setId: idSchema }),
  z.object({ kind: z.literal('route'), trackIds: z.array(idSchema) }),
]);

/** A saved set or a route that Mix leads the DJ through. */
export const guideSchema = z.object({
  source: sourceSchema,
  /** Earlier plays are no part of it. */
  since: timestampSchema.optional(),
  /** Put aside, to be rejoined. */
  left: z.boolean(),
});

export type Guide = z.infer<typeof guideSchema>;
export type GuideSource = Guide['source'];

export interface GuideProgress {
  steps: number;
  /** Absent once the last step has been played. `step` counts from 1. */
  next: { track: Track; note: string | undefined; step: number } | undefined;
  /** What is playing is no part of the guide. */
  strayed: boolean;
}

export function guideSteps(library: Library, source: GuideSource): readonly LooseStep[] {
  if (source.kind === 'route') return source.trackIds.map((trackId) => ({ trackId }));
  return findLive(library, 'set', source.setId)?.steps ?? [];
}

/**
 * The place reached is read from the plays and never stored, so Undo, a skipped step and an edit
 * to the set all move it rightly.
 */
export function guideProgress(
  library: Library,
  { source, since = '' }: Guide,
  entries: readonly SessionEntry[],
): GuideProgress {
  const steps = guideSteps(library, source);
  const ids = steps.map(({ trackId }) => resolveTrackId(library, trackId));
  let reached = 0;
  let strayed = false;
  for (const { trackId } of entries.filter(({ playedAt }) => playedAt >= since)) {
    const id = resolveTrackId(library, trackId);
    const ahead = ids.indexOf(id, reached);
    const place = ahead === -1 ? ids.lastIndexOf(id) : ahead;
    strayed = place === -1;
    if (!strayed) reached = place + 1;
  }

  const playing = entries.at(-1);
  const playingId = playing && resolveTrackId(library, playing.trackId);
  const [next] = steps.flatMap(({ trackId, note }, at) => {
    const track = at >= reached && findLiveTrack(library, trackId);
    return track && track.id !== playingId ? { track, note, step: at + 1 } : [];
  });
  return { steps: steps.length, next, strayed };
}
