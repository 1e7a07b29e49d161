import type { ReactNode } from 'react';
import { Bars } from '@/components/charts/Bars';
import { tempoBands, usualTempo, type Spread } from '@/domain/insights/spread';
import type { NumberRange } from '@/domain/search';
import { t } from '@/i18n';
import { useShowInLibrary } from '@/components/library/useShowInLibrary';
import { ChartSection } from './ChartSection';
import { formatCount, formatShortCount } from './figures';
import { Hint } from './Hint';

function nameBand({ min = 0, max }: NumberRange): { short: string; full: string } {
  if (max === undefined) return { short: `${min}+`, full: t('insights.tempo.from', { min }) };
  if (min > 0) return { short: `${min}`, full: t('insights.tempo.band', { min, max }) };
  return { short: `<${Math.ceil(max)}`, full: t('insights.tempo.under', { max: Math.ceil(max) }) };
}

export function TempoSection({ tempos }: { tempos: Spread<number> }): ReactNode {
  const show = useShowInLibrary();
  const { known, missing } = tempos;
  const usual = usualTempo(tempos);
  const bars = tempoBands(tempos).map(({ range, count }) => ({
    value: count,
    figure: formatShortCount(count),
    label: nameBand(range).short,
    description: t('insights.bar', { name: nameBand(range).full, count }),
    onPress: count > 0 ? () => show({ bpm: range }) : undefined,
  }));

  return (
    <ChartSection
      title={t('insights.tempo.title')}
      aside={t('insights.tempo.axes')}
      figures={[
        known > 0 && {
          value: usual.min === usual.max ? `${usual.min}` : `${usual.min}–${usual.max}`,
          label: t('insights.tempo.usual'),
          onPress: () => show({ bpm: usual }),
        },
        {
          value: formatCount(missing),
          label: t('insights.tempo.missing'),
          onPress: missing > 0 ? () => show({ missing: 'bpm' }) : undefined,
        },
      ]}
    >
      {known > 0 ? (
        <Bars label={t('insights.tempo.title')} bars={bars} />
      ) : (
        <Hint text={t('insights.tempo.none')} />
      )}
    </ChartSection>
  );
}
