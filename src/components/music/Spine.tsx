import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '@/components/ui';
import { radius, space, useColors, type ColorName } from '@/theme';

/** Solid accent where a transition is proven, dashed where it is a guess, plain for a timeline. */
export type SpineLine = 'proven' | 'guess' | 'plain';

interface SpineProps {
  above?: SpineLine;
  below?: SpineLine;
  /** Left out for the stretch between two dots. */
  dot?: ColorName;
  /** How far down the dot's centre is. Without it the dot is centred on the children. */
  dotAt?: number;
  children: ReactNode;
}

const DOT = 10;
const DOT_GAP = 2;

function Stretch({ line, height }: { line?: SpineLine; height?: number }): ReactNode {
  const colors = useColors();
  const backgroundColor =
    line && { proven: colors.accent, plain: colors.line, guess: undefined }[line];
  return (
    <View
      style={[styles.stretch, height === undefined && styles.grow, { height, backgroundColor }]}
    >
      {line === 'guess' && (
        <Svg width={2} height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={1}
            x2={1}
            y2="100%"
            stroke={colors.faint}
            strokeWidth={2}
            strokeDasharray="4 4"
          />
        </Svg>
      )}
    </View>
  );
}

/** One piece of the line that runs down a set or a history, with its content beside it. */
export function Spine({ above, below, dot, dotAt, children }: SpineProps): ReactNode {
  const colors = useColors();
  return (
    <Row align="stretch" style={styles.piece}>
      <Column aria-hidden align="center" style={styles.rail}>
        <Stretch line={above} height={dotAt && dotAt - DOT / 2 - DOT_GAP} />
        {dot && <View style={[styles.dot, { backgroundColor: colors[dot] }]} />}
        <Stretch line={below} />
      </Column>
      <Column fill justify="center">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  piece: { width: '100%', gap: space.md },
  rail: { width: 20 },
  stretch: { width: 2, overflow: 'hidden' },
  grow: { flex: 1 },
  dot: { width: DOT, height: DOT, marginVertical: DOT_GAP, borderRadius: radius.round },
});
