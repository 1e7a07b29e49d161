import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RankedListScreen } from './RankedListScreen';
import { RANKINGS, type RankingName } from './rankings';
import { useLibraryInView } from '@/state/useLibraryInView';

export function RankingScreen({ name }: { name: RankingName }): ReactNode {
  const library = useLibraryInView();
  return (
    <RankedListScreen
      title={t(`insights.${name}.title`)}
      subtitle={t(`insights.${name}.about`)}
      none={t(`insights.${name}.none`)}
      items={RANKINGS[name].select(library)}
      unit="plays"
    />
  );
}
