import type { ReactNode } from 'react';
import { useTrackRowHeight } from '@/components/music';
import { Column, Icon, Row, RowFrame, Text, useOpenTrack } from '@/components/ui';
import type { CountedPair } from '@/domain/insights/rankings';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';

/** Opens the first track, where the pair is among its matches or can be saved as one. */
export function PairRow({ from, to, nights, isMatch }: CountedPair): ReactNode {
  const openTrack = useOpenTrack();
  const height = useTrackRowHeight();
  const played = t('insights.nights', { count: nights });
  const standing = isMatch ? t('insights.transitions.saved') : t('insights.transitions.unsaved');
  const pair = t('insights.transitions.pair', { from: from.title, to: to.title });
  return (
    <RowFrame
      aria-label={joinFacts(pair, played, standing)}
      style={{ height }}
      onPress={() => openTrack(from.id)}
    >
      <Column fill>
        <Text variant="row" numberOfLines={1}>
          {from.title}
        </Text>
        <Row gap="xs">
          <Icon name="return-down-forward" size={16} color={isMatch ? 'accent' : 'faint'} />
          <Column fill>
            <Text variant="row" numberOfLines={1}>
              {to.title}
            </Text>
          </Column>
        </Row>
      </Column>
      <Column align="flex-end" gap="xxs">
        <Text color="secondary">{played}</Text>
        <Text variant="tag" color={isMatch ? 'accent' : 'faint'}>
          {standing}
        </Text>
      </Column>
    </RowFrame>
  );
}
