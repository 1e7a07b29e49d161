import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findMonth, tracksOfMonth } from '@/domain/insights/months';
import { t } from '@/i18n';
import { formatLength, joinFacts } from '@/i18n/format';
import { formatMonth } from './figures';
import { RankedListScreen } from './RankedListScreen';
import { useLibraryInView } from '@/state/useLibraryInView';

export function MonthScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const library = useLibraryInView();
  const month = findMonth(library, id);
  if (!month) return <Redirect href="/insights" />;

  const title = formatMonth(month, 'full');
  const tracks = tracksOfMonth(library, month);
  return (
    <RankedListScreen
      title={title}
      subtitle={joinFacts(
        t('insights.nights', { count: month.nights.length }),
        month.ms > 0 && formatLength(month.ms),
        t('common.tracks', { count: tracks.length }),
      )}
      none={t('insights.months.none')}
      items={tracks}
      unit="nights"
    />
  );
}
