import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ImportOrAdd } from '@/components/library/ImportOrAdd';
import { Column, EmptyState, Header, Screen, Scroll } from '@/components/ui';
import { librarySpread } from '@/domain/insights/spread';
import { matchIndex } from '@/domain/matches';
import { playCounts } from '@/domain/plays';
import { sessionTotals } from '@/domain/sessions';
import { liveTracks } from '@/domain/tracks';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { size, space, useIsWide } from '@/theme';
import { EnergySection } from './EnergySection';
import { KeysSection } from './KeysSection';
import { MonthsSection } from './MonthsSection';
import { NoPlaysYet } from './NoPlaysYet';
import { RankingSection } from './RankingSection';
import { TempoSection } from './TempoSection';
import { useLibraryInView } from '@/state/useLibraryInView';

export function InsightsScreen(): ReactNode {
  const library = useLibraryInView();
  const isWide = useIsWide();
  const tracks = liveTracks(library).length;
  const nights = sessionTotals(library).count;
  const hasPlays = playCounts(library).size > 0;
  const { keys, tempos, energies } = librarySpread(library);
  const totals = joinFacts(
    t('common.tracks', { count: tracks }),
    t('common.matches', { count: matchIndex(library).count }),
    nights > 0 && t('insights.nights', { count: nights }),
  );

  return (
    <Screen title={t('insights.title')}>
      <Scroll contentContainerStyle={styles.page}>
        <Header title={t('insights.title')} subtitle={tracks > 0 ? totals : undefined} />
        {tracks === 0 ? (
          <EmptyState icon="stats-chart" title={t('insights.empty')} body={t('insights.emptyBody')}>
            <ImportOrAdd />
          </EmptyState>
        ) : (
          <Column padX="lg" style={isWide && styles.columns}>
            <Column fill={isWide}>
              <KeysSection keys={keys} />
              <TempoSection tempos={tempos} />
              <EnergySection energies={energies} />
              {hasPlays && <MonthsSection library={library} />}
            </Column>
            <Column fill={isWide}>
              {hasPlays ? (
                <>
                  <RankingSection library={library} name="played" />
                  <RankingSection library={library} name="transitions" />
                  <RankingSection library={library} name="deadEnds" />
                </>
              ) : (
                <NoPlaysYet />
              )}
            </Column>
          </Column>
        )}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 2 * (size.form + space.xl), alignSelf: 'center' },
  columns: { flexDirection: 'row', gap: space.lg },
});
