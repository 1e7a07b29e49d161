import { useState, type ReactNode } from 'react';
import { Column } from '@/components/ui';
import { CamelotWheel } from '@/components/wheel/CamelotWheel';
import type { Spread } from '@/domain/insights/spread';
import type { CamelotKey } from '@/domain/keys';
import { t } from '@/i18n';
import { useShowInLibrary } from '@/components/library/useShowInLibrary';
import { ChartSection } from './ChartSection';
import { formatCount } from './figures';
import { Hint } from './Hint';

const LARGEST_WHEEL = 340;

export function KeysSection({ keys }: { keys: Spread<CamelotKey> }): ReactNode {
  const show = useShowInLibrary();
  const [room, setRoom] = useState(LARGEST_WHEEL);
  const { counts, commonest, missing } = keys;
  return (
    <ChartSection
      title={t('insights.keys.title')}
      aside={t('insights.keys.used', { used: counts.size })}
      figures={[
        commonest && {
          value: commonest,
          label: t('insights.keys.commonest'),
          onPress: () => show({ keys: [commonest] }),
        },
        {
          value: formatCount(missing),
          label: t('insights.keys.missing'),
          onPress: missing > 0 ? () => show({ missing: 'key' }) : undefined,
        },
      ]}
    >
      {commonest ? (
        <Column onLayout={(event) => setRoom(event.nativeEvent.layout.width || room)}>
          <CamelotWheel
            counts={counts}
            size={Math.min(room, LARGEST_WHEEL)}
            onPress={(key) => show({ keys: [key] })}
          />
        </Column>
      ) : (
        <Hint text={t('insights.keys.none')} />
      )}
    </ChartSection>
  );
}
