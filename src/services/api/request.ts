import type * as z from 'zod';
import { errorReplySchema } from '@/domain/api';
import { NoAnswerError, RefusedError } from './errors';

export interface Connection {
  url: string | undefined;
  fetch: typeof fetch;
  token?: string;
  /** Ends every call in flight, and turns away any reply that still comes. */
  signal?: AbortSignal;
}

export interface Call<T> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** JSON text. */
  body?: string;
  reply: z.ZodType<T>;
}

const ANSWER_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
// A large push on one bar of signal is slow, not lost.
const SLOWEST_UPLOAD_BYTES_PER_MS = 4;

async function exchange(
  { url, fetch, token, signal }: Connection,
  { method, path, body }: Call<unknown>,
): Promise<{ response: Response; text: string }> {
  if (url === undefined) throw new NoAnswerError('noAddress');
  if (signal?.aborted) throw new NoAnswerError('unreachable');

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const uploadMs = (body?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS;
  let timer = setTimeout(abort, ANSWER_TIMEOUT_MS + uploadMs);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url + path, {
      method,
      body,
      signal: controller.signal,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    clearTimeout(timer);
    timer = setTimeout(abort, DOWNLOAD_TIMEOUT_MS);
    const text = await response.text();
    if (signal?.aborted) throw new NoAnswerError('unreachable');
    return { response, text };
  } catch {
    throw new NoAnswerError(controller.signal.aborted && !signal?.aborted ? 'slow' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Only a reply in the API's own shape is believed: a portal's 200 or 401 means nothing. */
export async function request<T>(connection: Connection, call: Call<T>): Promise<T> {
  const { response, text } = await exchange(connection, call);
  const { ok, status, headers } = response;
  const json = status === 204 ? undefined : readJson(text);

  if (ok) {
    const reply = call.reply.safeParse(json);
    if (reply.success) return reply.data;
    throw new NoAnswerError('foreign');
  }

  const refusal = errorReplySchema.safeParse(json).data?.error;
  if (refusal)
    throw new RefusedError(status, refusal, Number(headers.get('Retry-After')) * 1000 || 0);
  // A proxy in front of the server has a body limit of its own, and speaks for it when it is down.
  if (status === 413) throw new RefusedError(status, { code: 'too_large', message: '' });
  throw new NoAnswerError(status >= 502 && status <= 504 ? 'unreachable' : 'foreign');
}
