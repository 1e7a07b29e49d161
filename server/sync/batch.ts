import * as z from 'zod';
import { MAX_PUSH_CHANGES, parseChange, type PushReply } from '@/domain/api';
import { supersedes, type Change } from '@/domain/changes';
import { MAX_PAYLOAD_DEPTH } from '../limits';
import { describeIssue, parseRequest, Refusal } from '../refusal';
import { cursorAt } from './cursor';

/** For each change that was turned down, the stored version that beat it or the reason. */
export type Setbacks = Map<Change, Change | Refusal>;

export interface Stored {
  setbacks: Setbacks;
  /** The account's version before the changes and after them, with no other write between. */
  before: number;
  after: number;
}

const batchSchema = z.object({ changes: z.array(z.unknown()) });
const namedBatchSchema = z.object({ changes: z.array(z.looseObject({ id: z.string().max(200) })) });

export function recordKey({ entity, payload }: Change): string {
  return `${entity}:${payload.id}`;
}

function nestsDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => nestsDeeperThan(depth - 1, child));
}

function readChange(input: unknown): Change | Refusal {
  const change = parseChange(input);
  if (change instanceof z.ZodError) return new Refusal('invalid_change', describeIssue(change));
  return nestsDeeperThan(MAX_PAYLOAD_DEPTH, change.payload)
    ? new Refusal('invalid_change', `A record may nest ${MAX_PAYLOAD_DEPTH} levels at most.`)
    : change;
}

function readBatch(body: unknown): { id: string; change: Change | Refusal }[] {
  // Counted first, so that a huge batch is refused before any of it is checked.
  if (parseRequest(batchSchema, body).changes.length > MAX_PUSH_CHANGES) {
    throw new Refusal('too_large', `A push holds ${MAX_PUSH_CHANGES} changes at most.`);
  }
  const { changes } = parseRequest(namedBatchSchema, body);
  return changes.map((input) => ({ id: input.id, change: readChange(input) }));
}

/** Answers each change of a push. `store` gets valid changes only, and one per record. */
export async function answerBatch(
  body: unknown,
  epoch: string,
  store: (changes: Change[]) => Promise<Stored>,
): Promise<Omit<PushReply, 'serverTime'>> {
  const batch = readBatch(body);
  const latest = new Map<string, Change>();
  for (const { change } of batch) {
    if (change instanceof Refusal) continue;
    const key = recordKey(change);
    if (supersedes(change, latest.get(key))) latest.set(key, change);
  }

  const { setbacks, before, after } = await store([...latest.values()]);

  const results = batch.map(({ id, change }) => {
    if (change instanceof Refusal) return { id, status: change.status, ...change.body };
    const offered = latest.get(recordKey(change)) ?? change;
    const outcome = setbacks.get(offered) ?? offered;
    if (outcome instanceof Refusal) return { id, status: outcome.status, ...outcome.body };
    return { id, status: 200, winner: supersedes(outcome, change) ? outcome : undefined };
  });
  return { results, cursors: { before: cursorAt(epoch, before), after: cursorAt(epoch, after) } };
}
