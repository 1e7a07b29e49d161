import * as z from 'zod';
import type { Change } from './changes';
import { planSchema } from './entitlement';
import { ENTITIES, RECORD_SCHEMAS, timestampSchema, tombstoneSchema } from './records';

export const CODE_LENGTH = 8;
export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 4_000_000;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Mail programs and people add spaces and dashes to a code. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const userSchema = z.object({ id: z.string(), email: z.string(), plan: planSchema });
export const signInReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  serverTime: timestampSchema,
});

/** Every error code, with its status. Only a dead token is a 401. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_code: 403,
  not_found: 404,
  superseded: 409,
  other_account: 409,
  too_large: 413,
  quota_exceeded: 413,
  invalid_change: 422,
  invalid_receipt: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  internal: 500,
  store_not_configured: 501,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

// Any code is read, since a newer server may know more of them.
const errorSchema = z.object({ code: z.string(), message: z.string() });
export const errorReplySchema = z.object({ error: errorSchema });

const envelopeSchema = z.object({
  entity: z.enum(ENTITIES),
  op: z.enum(['upsert', 'delete']),
  payload: z.unknown(),
});

/** Checks one change on its own, so that a bad one does not fail its batch. */
export function parseChange(input: unknown): Change | z.ZodError {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return envelope.error;
  const { entity, op } = envelope.data;
  const schema = op === 'delete' ? tombstoneSchema : RECORD_SCHEMAS[entity];
  const payload = schema.safeParse(envelope.data.payload);
  return payload.success ? ({ entity, op, payload: payload.data } as Change) : payload.error;
}

export const pushReplySchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.int(),
      error: errorSchema.optional(),
      /** The `{entity, op, payload}` that superseded this change. */
      winner: z.unknown().optional(),
    }),
  ),
  /** The account's cursor around this push. A device at `before` need not pull its own changes. */
  cursors: z.object({ before: z.string(), after: z.string() }),
  serverTime: timestampSchema,
});

export const planReplySchema = z.object({
  plan: planSchema,
  proExpiresAt: timestampSchema.nullable(),
  serverTime: timestampSchema,
});

export const pullReplySchema = planReplySchema.extend({
  changes: z.array(z.unknown()),
  cursor: z.string(),
  more: z.boolean(),
  /** At most this many changes follow this page. It serves the progress bar. */
  remaining: z.int(),
  reset: z.boolean(),
});

export type User = z.infer<typeof userSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PlanReply = z.infer<typeof planReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
