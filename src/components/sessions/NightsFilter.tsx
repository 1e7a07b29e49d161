import type { ReactNode } from 'react';
import { Pill, Row } from '@/components/ui';
import { t } from '@/i18n';

const THRESHOLDS = [1, 2, 3];

interface NightsFilterProps {
  /** The nights of the most played pair: no threshold above it is offered. */
  most: number;
  value: number;
  onChange(fewestNights: number): void;
}

export function NightsFilter({ most, value, onChange }: NightsFilterProps): ReactNode {
  if (most < 2) return null;
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t('session.proposals.filter')}>
      {THRESHOLDS.filter((count) => count <= most).map((count) => (
        <Pill
          key={count}
          role="radio"
          label={
            count === 1 ? t('session.proposals.all') : t('session.proposals.atLeast', { count })
          }
          selected={count === value}
          onPress={() => onChange(count)}
        />
      ))}
    </Row>
  );
}
