import type { ReactNode } from 'react';
import { FitBadges } from '@/components/music';
import { Row, Text } from '@/components/ui';
import type { Arrival } from '@/domain/sets';
import { t } from '@/i18n';

/** Manual or Auto, the key relation and the tempo change of one transition. */
export function ArrivalBadges({ origin, fit }: Pick<Arrival, 'origin' | 'fit'>): ReactNode {
  return (
    <Row wrap gap="sm">
      <Text variant="tag" color={origin === 'manual' ? 'accent' : 'secondary'}>
        {t(`set.origin.${origin}`)}
      </Text>
      <FitBadges fit={fit} />
    </Row>
  );
}
