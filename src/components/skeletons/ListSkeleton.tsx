import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Column, Row } from '@/components/ui';
import { t } from '@/i18n';
import { radius, useColors } from '@/theme';

const TITLE_WIDTHS = [58, 72, 46, 64, 52, 68, 40, 60];

function Bone({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { raised } = useColors();
  return <View style={{ width, height, borderRadius: radius.badge, backgroundColor: raised }} />;
}

/** The outline of a list of tracks, shown while the real one is being made. */
export function ListSkeleton({ withHeader }: { withHeader?: boolean }): ReactNode {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xl"
      padX="lg"
      padY="xl"
      style={styles.frame}
    >
      {withHeader && (
        <Column gap="md">
          <Bone width={120} height={28} />
          <Bone width={180} height={14} />
          <Bone width="100%" height={44} />
        </Column>
      )}
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <Bone width={42} height={28} />
          <Column fill gap="sm">
            <Bone width={`${width}%`} height={16} />
            <Bone width={`${width / 2}%`} height={14} />
          </Column>
          <Bone width={44} height={16} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1, overflow: 'hidden' } });
