import type { FileError } from '@/formats/fileError';
import { FILE_LIMITS, MEGABYTE } from '@/formats/limits';
import { t } from '.';

/** Why a file was refused, where in it, and what to do. */
export function describeFileError({ code, place }: FileError): string {
  const { line, field, detail } = place;
  const limits = { ...FILE_LIMITS, megabytes: FILE_LIMITS.textBytes / MEGABYTE };
  const cause = t(`fileErrors.${code}`, limits);
  const message = line === undefined ? cause : t('fileErrors.atLine', { line, message: cause });
  if (!field) return message;
  return detail
    ? t('fileErrors.atFieldWithDetail', { message, field, detail })
    : t('fileErrors.atField', { message, field });
}
