import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Group } from '@/components/ui';
import type { Library } from '@/domain/library';
import { playCounts } from '@/domain/plays';
import { t } from '@/i18n';
import { MonthsSection } from './MonthsSection';
import { RankingSection } from './RankingSection';

export function HistorySections({ library }: { library: Library }): ReactNode {
  if (playCounts(library).size === 0) {
    return (
      <Group title={t('insights.history.title')}>
        <EmptyState
          icon="time-outline"
          title={t('insights.history.none')}
          body={t('insights.history.noneBody')}
        >
          <Button label={t('insights.history.play')} onPress={() => router.navigate('/mix')} />
          <Button
            variant="tonal"
            label={t('insights.history.import')}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      </Group>
    );
  }
  return (
    <>
      <MonthsSection library={library} />
      <RankingSection library={library} name="played" />
      <RankingSection library={library} name="transitions" />
      <RankingSection library={library} name="deadEnds" />
    </>
  );
}
