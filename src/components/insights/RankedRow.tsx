import type { ReactNode } from 'react';
import { TrackRow } from '@/components/music';
import { Text, useOpenTrack } from '@/components/ui';
import { t } from '@/i18n';
import { PairRow } from './PairRow';
import type { CountUnit, Ranked } from './rankings';

export function RankedRow({ item, unit }: { item: Ranked; unit: CountUnit }): ReactNode {
  const openTrack = useOpenTrack();
  if ('from' in item) return <PairRow {...item} />;
  return (
    <TrackRow
      track={item.track}
      detail={<Text color="secondary">{t(`insights.${unit}`, { count: item.count })}</Text>}
      onPress={() => openTrack(item.track.id)}
    />
  );
}
