import { tombstoneOf, type Upsert } from '@/domain/changes';
import type { Track } from '@/domain/records';
import { addMs } from '@/domain/time';
import { aTrack, STAMP } from '../../support/records';

/** A stamp some milliseconds after the one that test records start with. */
export const later = (ms: number) => ({ updatedAt: addMs(STAMP.updatedAt, ms) });

export function saved(
  title: string,
  fields: Partial<Track> & Record<string, unknown> = {},
): Upsert<'track'> {
  return { entity: 'track', op: 'upsert', payload: aTrack(title, fields) };
}

export const erased = (title: string, fields: Partial<Track> = {}) =>
  tombstoneOf(saved(title, fields));

export function manySaved(count: number, prefix = 'Track', fields: Partial<Track> = {}) {
  return Array.from({ length: count }, (_, index) => saved(`${prefix} ${index}`, fields));
}

export const titlesOf = (changes: unknown[]) =>
  (changes as Upsert<'track'>[]).map(({ payload }) => payload.title);

/** A well-formed code that is not `code`, and differs for each `n` from 1. */
export const otherCode = (code: string, n = 1) => String((Number(code) + n) % 1e8).padStart(8, '0');
