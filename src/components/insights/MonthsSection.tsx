import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Bars } from '@/components/charts/Bars';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { monthPages, playedMonths, type PlayedMonth } from '@/domain/insights/months';
import type { Library } from '@/domain/library';
import { sessionTotals } from '@/domain/sessions';
import { t } from '@/i18n';
import { formatLength } from '@/i18n/format';
import { ChartSection } from './ChartSection';
import { formatCount, formatHours, formatMonth } from './figures';

const MONTHS_PER_PAGE = 6;

function openMonth({ id }: PlayedMonth): void {
  router.push(`/insights/month/${id}`);
}

export function MonthsSection({ library }: { library: Library }): ReactNode {
  const [pagesBack, setPagesBack] = useState(0);
  const pages = monthPages(library, MONTHS_PER_PAGE);
  const at = Math.min(pagesBack, pages.length - 1);
  const months = pages[at] ?? [];
  const totals = sessionTotals(library);
  // Histories from rekordbox have no times, which leaves only their nights to count.
  const unit = totals.ms > 0 ? 'hours' : 'nights';
  const [busiest] = playedMonths(library).sort(
    (a, b) => b.ms - a.ms || b.nights.length - a.nights.length,
  );

  const bars = months.map((month) => {
    const count = month.nights.length;
    const amount = month.ms > 0 ? formatLength(month.ms) : t('insights.nights', { count });
    return {
      value: unit === 'hours' ? month.ms : count,
      figure: unit === 'hours' ? formatHours(month.ms) : formatCount(count),
      label: formatMonth(month, 'bare'),
      description: `${formatMonth(month, 'full')}: ${amount}`,
      onPress: count > 0 ? () => openMonth(month) : undefined,
    };
  });
  const span = [months[0], months.at(-1)].map((month) => month && formatMonth(month, 'short'));

  return (
    <ChartSection
      title={t(`insights.months.${unit}`)}
      aside={t('insights.months.axes')}
      figures={[
        {
          value: unit === 'hours' ? formatHours(totals.ms) : formatCount(totals.count),
          label: t(`insights.months.total.${unit}`),
          onPress: () => router.navigate('/library?segment=sessions'),
        },
        busiest && {
          value: formatMonth(busiest, 'short'),
          label: t('insights.months.busiest'),
          onPress: () => openMonth(busiest),
        },
      ]}
    >
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('insights.months.earlier')}
          disabled={at === pages.length - 1}
          onPress={() => setPagesBack(at + 1)}
        />
        <Column fill>
          <Text variant="strong" color="secondary" align="center" aria-live="polite">
            {span.join(' – ')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('insights.months.later')}
          disabled={at === 0}
          onPress={() => setPagesBack(at - 1)}
        />
      </Row>
      <Bars label={t(`insights.months.${unit}`)} bars={bars} />
    </ChartSection>
  );
}
