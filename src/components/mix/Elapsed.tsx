import type { ReactNode } from 'react';
import { msBetween, type Timestamp } from '@/domain/time';
import { formatClock } from '@/i18n/format';
import { useNow } from '@/state/useNow';

/** A running clock, for use inside a `Text`. Only this renders again as the seconds pass. */
export function Elapsed({ since }: { since: Timestamp }): ReactNode {
  return formatClock(msBetween(since, useNow(1000)));
}
