import type { ReactNode } from 'react';
import { FitBadges } from '@/components/music';
import { Column, Row, Text } from '@/components/ui';
import type { PlayedPair } from '@/domain/plays';
import { t } from '@/i18n';

/** One track into another, over their badges and whatever else is to be said of the pair. */
export function PairName({
  pair,
  children,
}: {
  pair: PlayedPair;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column fill padY="sm">
      <Text variant="large" color="secondary" numberOfLines={1}>
        {pair.from.title}
      </Text>
      <Text variant="row" numberOfLines={1}>
        {t('session.into', { name: pair.track.title })}
      </Text>
      <Row wrap gap="sm" padY="xs">
        <FitBadges fit={pair.fit} />
        {children}
      </Row>
    </Column>
  );
}
