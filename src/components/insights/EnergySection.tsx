import type { ReactNode } from 'react';
import { Bars } from '@/components/charts/Bars';
import type { Spread } from '@/domain/insights/spread';
import { ENERGY_RANGE } from '@/domain/records';
import { t } from '@/i18n';
import { useShowInLibrary } from '@/components/library/useShowInLibrary';
import { ChartSection } from './ChartSection';
import { formatCount, formatShortCount } from './figures';
import { Hint } from './Hint';

const LEVELS = Array.from({ length: ENERGY_RANGE.max }, (_, at) => ENERGY_RANGE.min + at);

export function EnergySection({ energies }: { energies: Spread<number> }): ReactNode {
  const show = useShowInLibrary();
  const { counts, commonest, missing } = energies;
  if (commonest === undefined) {
    return (
      <ChartSection title={t('common.energy')} figures={[]}>
        <Hint text={t('insights.energy.none')} />
      </ChartSection>
    );
  }

  const bars = LEVELS.map((energy) => {
    const count = counts.get(energy) ?? 0;
    return {
      value: count,
      figure: formatShortCount(count),
      label: String(energy),
      description: t('insights.bar', { name: t('common.energyOf', { energy }), count }),
      onPress: count > 0 ? () => show({ energy }) : undefined,
    };
  });
  return (
    <ChartSection
      title={t('common.energy')}
      aside={t('insights.energy.axes')}
      figures={[
        {
          value: String(commonest),
          label: t('insights.energy.commonest'),
          onPress: () => show({ energy: commonest }),
        },
        {
          value: formatCount(missing),
          label: t('insights.energy.missing'),
          onPress: missing > 0 ? () => show({ missing: 'energy' }) : undefined,
        },
      ]}
    >
      <Bars label={t('common.energy')} bars={bars} />
    </ChartSection>
  );
}
