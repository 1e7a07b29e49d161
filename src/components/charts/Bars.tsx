import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row, Text, Touchable } from '@/components/ui';
import { radius, space, useColors } from '@/theme';

export interface Bar {
  value: number;
  /** The value in three or four characters, above the bar. */
  figure: string;
  /** As short, beneath it. */
  label: string;
  /** Both in full, for a screen reader. */
  description: string;
  /** Opens the tracks behind the bar, where there are any. */
  onPress?(): void;
}

const TALLEST = 96;
const SHORTEST = 3;

/** A bar chart in which each bar's whole column is a button. */
export function Bars({ label, bars }: { label: string; bars: readonly Bar[] }): ReactNode {
  const colors = useColors();
  const peak = Math.max(...bars.map(({ value }) => value));
  return (
    <Row role="group" aria-label={label} align="stretch">
      {bars.map((bar, at) => {
        const isEmpty = bar.value === 0;
        const height = isEmpty ? SHORTEST : Math.max(SHORTEST, (bar.value / peak) * TALLEST);
        return (
          <Touchable
            key={at}
            aria-label={bar.description}
            disabled={!bar.onPress}
            onPress={bar.onPress}
            style={styles.column}
          >
            <Text variant="tag" allowFontScaling={false} style={styles.text}>
              {isEmpty ? '' : bar.figure}
            </Text>
            <Svg width="100%" height={height}>
              <Rect
                x="14%"
                width="72%"
                height={height}
                rx={Math.min(space.xs, height / 2)}
                fill={bar.onPress ? colors.accent : colors.line}
                fillOpacity={isEmpty || bar.value === peak ? 1 : 0.6}
              />
            </Svg>
            <Text color="secondary" allowFontScaling={false} style={styles.text}>
              {bar.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const TEXT_HEIGHT = 16;

const styles = StyleSheet.create({
  column: {
    flex: 1,
    height: TALLEST + 2 * TEXT_HEIGHT + 4 * space.xs,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  // A column has no room to grow into, so this text keeps its size, as on the wheel.
  text: {
    fontSize: 12,
    lineHeight: TEXT_HEIGHT,
    letterSpacing: -0.3,
    marginHorizontal: -space.xs,
    textAlign: 'center',
  },
});
