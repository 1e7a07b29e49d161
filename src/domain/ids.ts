import { parse, v5 } from 'uuid';

// Stored records hold ids made from this namespace, so it can never change.
const NAMESPACE = parse('7c1f3a52-9d0e-4b86-a4c7-52e8b1d06f39');

/** An id that every device derives alike, so that two offline devices make the same record. */
export function derivedId(name: string): string {
  return v5(name, NAMESPACE);
}

export function transitionId(fromTrackId: string, toTrackId: string): string {
  return derivedId(`transition:${fromTrackId}:${toTrackId}`);
}
