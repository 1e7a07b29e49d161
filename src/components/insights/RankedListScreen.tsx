import type { ReactNode } from 'react';
import { useTrackRowHeight } from '@/components/music';
import { Column, EmptyState, goBack, Heading, List, Screen, TopBar } from '@/components/ui';
import { t } from '@/i18n';
import { RankedRow } from './RankedRow';
import { rankedKey, type CountUnit, type Ranked } from './rankings';

interface RankedListScreenProps {
  title: string;
  subtitle: string;
  /** Why there are no items, should there be none. */
  none: string;
  items: readonly Ranked[];
  unit: CountUnit;
}

export function RankedListScreen(props: RankedListScreenProps): ReactNode {
  const { title, subtitle, none, items, unit } = props;
  const height = useTrackRowHeight();
  return (
    <Screen narrow title={title}>
      <TopBar onBack={() => goBack('/insights')} />
      <List
        data={items}
        keyExtractor={rankedKey}
        estimatedItemSize={height}
        getFixedItemSize={() => height}
        renderItem={({ item }) => <RankedRow item={item} unit={unit} />}
        ListHeaderComponent={
          <Column padX="lg" padY="sm">
            <Heading title={title} subtitle={subtitle} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="stats-chart" title={t('insights.nothingHere')} body={none} />
        }
      />
    </Screen>
  );
}
