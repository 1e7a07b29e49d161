import type { PullReply } from '@/domain/api';

/** A point in one account's changes. */
export interface Position {
  epoch: string;
  version: number;
}

/**
 * The version to read on from. A cursor that this history never gave out, from another epoch or
 * from beyond the head, means that the server has lost changes: the device starts over.
 */
export function readCursor(cursor: string, head: Position): { after: number; reset: boolean } {
  const [, epoch, version] = /^(.+):(\d+)$/.exec(cursor) ?? [];
  return epoch === head.epoch && Number(version) <= head.version
    ? { after: Number(version), reset: false }
    : { after: 0, reset: cursor !== '' };
}

export function cursorAt(epoch: string, version: number): string {
  return `${epoch}:${version}`;
}

export function progressAt(
  version: number,
  head: Position,
): Pick<PullReply, 'cursor' | 'more' | 'remaining'> {
  const remaining = head.version - version;
  return { cursor: cursorAt(head.epoch, version), more: remaining > 0, remaining };
}
