import type { Change } from './changes';

const BOOKKEEPING = new Set(['id', 'ownerId', 'updatedAt', 'deviceId', 'createdAt']);

// The server may hand a record back with its keys in another order.
function same(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  return differingKeys(a, b).length === 0;
}

function differingKeys(a: object, b: object): string[] {
  return Object.keys({ ...a, ...b }).filter(
    (key) => !same(Reflect.get(a, key), Reflect.get(b, key)),
  );
}

export function isDeleted(version: Change): boolean {
  return version.op === 'delete' || version.payload.deletedAt !== undefined;
}

/** The fields in which two versions of a record differ, leaving out who wrote them and when. */
export function differingFields(a: Change, b: Change): string[] {
  return differingKeys(a.payload, b.payload).filter((field) => !BOOKKEEPING.has(field));
}

/** Whether the DJ could miss anything in `loser` once `winner` has taken its place. */
export function losesWork(loser: Change, winner: Change): boolean {
  if (isDeleted(loser) && isDeleted(winner)) {
    const restorable = loser.op === 'upsert' && winner.op === 'upsert';
    return restorable && differingFields(loser, winner).some((field) => field !== 'deletedAt');
  }
  return loser.op !== winner.op || differingFields(loser, winner).length > 0;
}
