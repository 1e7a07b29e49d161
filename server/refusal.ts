import type * as z from 'zod';
import { ERROR_STATUS, type ErrorCode } from '@/domain/api';

/** A failure that the client is told about, for a whole request or for one pushed change. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.retryAfterMs = retryAfterMs;
  }

  get body(): { error: { code: ErrorCode; message: string } } {
    return { error: { code: this.code, message: this.message } };
  }
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal('invalid_request', describeIssue(result.error));
  return result.data;
}

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'Sign in again.');
}
