import { MINUTE_MS } from '@/domain/time';
import { NoAnswerError, RefusedError } from '@/services/api';
import { t } from '.';

/** What to say when asking for a code, or using one, has failed. */
export function describeAccountError(error: unknown): string {
  if (error instanceof NoAnswerError) return t(`account.errors.${error.reason}`);
  if (!(error instanceof RefusedError)) return t('account.errors.storage');
  if (error.code === 'wrong_code') return t('account.errors.wrongCode');
  if (error.code === 'mail_unavailable') return t('account.errors.mail');
  if (error.status === 429) {
    return t('account.errors.tooMany', { count: Math.ceil(error.retryAfterMs / MINUTE_MS) });
  }
  return t(error.status === 401 ? 'account.errors.signedOut' : 'account.errors.server');
}
