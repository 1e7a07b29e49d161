import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Column, EmptyState, Header, Screen, Scroll } from '@/components/ui';
import { librarySpread } from '@/domain/insights/spread';
import { liveTracks } from '@/domain/tracks';
import { t } from '@/i18n';
import { EnergySection } from './EnergySection';
import { KeysSection } from './KeysSection';
import { TempoSection } from './TempoSection';
import { useLibraryInView } from './useLibraryInView';

export function InsightsScreen(): ReactNode {
  const library = useLibraryInView();
  const count = liveTracks(library).length;
  const { keys, tempos, energies } = librarySpread(library);
  return (
    <Screen title={t('insights.title')}>
      <Scroll>
        <Header title={t('insights.title')} subtitle={t('common.tracks', { count })} />
        {count === 0 ? (
          <EmptyState icon="stats-chart" title={t('insights.empty')} body={t('insights.emptyBody')}>
            <Button label={t('insights.import')} onPress={() => router.push('/import')} />
          </EmptyState>
        ) : (
          <Column padX="lg">
            <KeysSection keys={keys} />
            <TempoSection tempos={tempos} />
            <EnergySection energies={energies} />
          </Column>
        )}
      </Scroll>
    </Screen>
  );
}
