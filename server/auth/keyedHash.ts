import { createHmac } from 'node:crypto';
import type { Context } from '../context';

/** Codes and addresses are few enough to try them all, so a plain hash would not hide them. */
export function keyedHash({ authSecret }: Context, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('base64url');
}
