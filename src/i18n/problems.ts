import type * as z from 'zod';
import { MAX_LENGTH } from '@/domain/records';
import { NotesTooLongError } from '@/services/mergeTracks';
import { MissingRecordError } from '@/services/notebook';
import { t } from '.';

/** A zod error map: what to say beside a field that its schema refused. */
export const describeIssue: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? t('common.field.required')
        : t('common.field.tooSmall', { min: Number(issue.minimum) });
    case 'too_big':
      return t(issue.origin === 'string' ? 'common.field.tooLong' : 'common.field.tooBig', {
        max: Number(issue.maximum),
      });
    case 'invalid_type':
      if (issue.expected === 'int') return t('common.field.wholeNumber');
      return t(issue.expected === 'number' ? 'common.field.number' : 'common.field.required');
    default:
      return t('common.field.invalid');
  }
};

/** What to say of an action that failed. */
export function describeFailure(error: unknown): string {
  if (error instanceof MissingRecordError) return t('common.failure.missing');
  if (error instanceof NotesTooLongError) {
    return t('library.duplicates.notesTooLong', { max: MAX_LENGTH.note });
  }
  const full = /disk is full|quota/i.test(String(error));
  return t(full ? 'common.failure.full' : 'common.failure.unknown');
}
