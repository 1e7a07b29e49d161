import { isIPv6 } from 'node:net';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../auth/keyedHash';
import type { Context } from '../context';
import type { RateName } from '../limits';
import { Refusal } from '../refusal';

/** Counts one request by `subject`, in the database so that every process shares the count. */
export async function countRequest(
  context: Context,
  rate: RateName,
  subject: string,
): Promise<void> {
  const { requests, minutes } = context.limits.rates[rate];
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rate,
    points: requests,
    duration: minutes * 60,
  });
  try {
    await limiter.consume(keyedHash(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new Refusal('rate_limited', 'Too many requests. Try again later.', error.msBeforeNext);
  }
}

export async function forgetOldCounts({ pool, clock }: Context): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [clock()]);
}

/** One IPv6 subscriber holds a whole /64, so that is what a limit per IP counts. */
export function networkOf(ip = ''): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
