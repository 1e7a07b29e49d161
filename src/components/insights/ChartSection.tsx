import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, SectionLabel, Tile, Touchable } from '@/components/ui';
import { radius } from '@/theme';

export interface Figure {
  value: string;
  label: string;
  /** Opens the tracks behind the figure, where there are any. */
  onPress?(): void;
}

interface ChartSectionProps {
  title: string;
  aside?: string;
  figures: readonly (Figure | false | undefined)[];
  children: ReactNode;
}

/** A label, a chart in a card, and its figures beneath. */
export function ChartSection({ title, aside, figures, children }: ChartSectionProps): ReactNode {
  const shown = figures.filter((figure) => !!figure);
  return (
    <Column>
      <SectionLabel flush title={title} aside={aside} />
      <Column gap="sm">
        <Card padX="sm">{children}</Card>
        <Row wrap gap="sm" align="stretch">
          {shown.map(({ onPress, ...figure }) =>
            onPress ? (
              <Touchable
                key={figure.label}
                background="panel"
                onPress={onPress}
                style={styles.tile}
              >
                <Tile {...figure} />
              </Touchable>
            ) : (
              <Column key={figure.label} style={styles.tile}>
                <Tile {...figure} />
              </Column>
            ),
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48%', borderRadius: radius.card },
});
