import { HOUR_MS } from '@/domain/time';
import { forgetOldCodes } from './auth/codes';
import { forgetOldTokens } from './auth/tokens';
import type { Context } from './context';
import { forgetOldCounts } from './http/rateLimit';
import { purgeDeleted } from './sync/purge';

/** Safe to run from several processes at once. What fails is left for the next round. */
export async function keepHouse(context: Context): Promise<void> {
  for (const chore of [purgeDeleted, forgetOldCodes, forgetOldTokens, forgetOldCounts]) {
    await chore(context).catch((err) => context.logger.error({ err }, 'Housekeeping failed'));
  }
}

/** Runs now and every hour. The function that stops it waits for a round under way. */
export function startHousekeeping(context: Context): () => Promise<void> {
  let round = keepHouse(context);
  const timer = setInterval(() => {
    round = round.then(() => keepHouse(context));
  }, HOUR_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
