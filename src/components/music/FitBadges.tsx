import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import type { Fit } from '@/domain/fit';
import { t } from '@/i18n';
import { formatDelta, MISSING } from '@/i18n/format';
import { radius, space, useColors } from '@/theme';

/** The key relation and the tempo change, as two siblings for the row around them to lay out. */
export function FitBadges({ fit }: { fit: Fit }): ReactNode {
  const colors = useColors();
  const { relation, delta, withinTolerance } = fit;
  const tone = relation === undefined ? 'faint' : relation === 'clash' ? 'clash' : 'fits';
  const stretched = delta !== undefined && !withinTolerance;
  return (
    <>
      <Text variant="tag" color={tone} style={[styles.relation, { borderColor: colors[tone] }]}>
        {relation ? t(`common.relation.${relation}`) : MISSING}
      </Text>
      <Text variant="strong" color={stretched ? 'stretch' : delta ? 'text' : 'faint'}>
        {formatDelta(delta)}
      </Text>
      {stretched && (
        <Text variant="tag" color="stretch">
          {t('common.stretch')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  relation: {
    flexShrink: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.badge,
  },
});
