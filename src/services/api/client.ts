import * as z from 'zod';
import {
  planReplySchema,
  pullReplySchema,
  pushReplySchema,
  signInReplySchema,
  type PlanReply,
  type PullReply,
  type PushReply,
  type SignInReply,
} from '@/domain/api';
import { request, type Connection } from './request';

/** Every call fails with a `NoAnswerError` or a `RefusedError`. */
export interface Api {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<SignInReply>;
  signOut(): Promise<void>;
  deleteAccount(code: string): Promise<void>;
  pull(cursor: string): Promise<PullReply>;
  /** Takes each change as JSON text. */
  push(changes: readonly string[]): Promise<PushReply>;
  verifyReceipt(receipt: string): Promise<PlanReply>;
}

const noContent = z.undefined();

export function pushBody(changes: readonly string[]): string {
  return `{"changes":[${changes.join()}]}`;
}

export function createApi(connection: Connection): Api {
  const post = <T>(path: string, reply: z.ZodType<T>, body?: string): Promise<T> =>
    request(connection, { method: 'POST', path, body, reply });

  return {
    requestCode: (email) => post('/auth/code', noContent, JSON.stringify({ email })),
    signIn: (email, code) =>
      post('/auth/signin', signInReplySchema, JSON.stringify({ email, code })),
    signOut: () => post('/auth/signout', noContent),
    deleteAccount: (code) =>
      request(connection, {
        method: 'DELETE',
        path: '/account',
        body: JSON.stringify({ code }),
        reply: noContent,
      }),
    pull: (cursor) =>
      request(connection, {
        method: 'GET',
        path: `/sync/pull?since=${encodeURIComponent(cursor)}`,
        reply: pullReplySchema,
      }),
    push: (changes) => post('/sync/push', pushReplySchema, pushBody(changes)),
    verifyReceipt: (receipt) =>
      post('/entitlement/verify', planReplySchema, JSON.stringify({ receipt })),
  };
}
