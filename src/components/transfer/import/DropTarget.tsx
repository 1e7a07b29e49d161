import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState } from '@/components/ui';
import { t } from '@/i18n';
import { radius, space, useColors } from '@/theme';

/** Covers the screen while files are dragged over it. */
export function DropTarget(): ReactNode {
  const { panel, accent } = useColors();
  return (
    <Column style={[styles.target, { backgroundColor: panel, borderColor: accent }]}>
      <EmptyState icon="download-outline" title={t('transfer.import.dropNow')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    inset: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
});
