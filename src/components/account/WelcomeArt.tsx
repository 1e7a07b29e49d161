import { area, curveBumpX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import type { CamelotKey } from '@/domain/keys';
import { fontFamily, keyColor, ON_KEY, useColors } from '@/theme';

const WIDTH = 360;
const HEIGHT = 124;

const STEPS: { key: CamelotKey; at: [x: number, y: number] }[] = [
  { key: '5A', at: [22, 100] },
  { key: '6A', at: [101, 72] },
  { key: '7A', at: [180, 86] },
  { key: '8A', at: [259, 52] },
  { key: '9A', at: [338, 38] },
];
const POINTS = STEPS.map(({ at }) => at);
const curve = line().curve(curveBumpX);
const PROVEN = curve(POINTS.slice(0, -1)) ?? '';
const GUESSED = curve(POINTS.slice(-2)) ?? '';
const GLOW = area().curve(curveBumpX).y0(HEIGHT)(POINTS) ?? '';

/** A set on the rise: three proven transitions, and a guess at the next. */
export function WelcomeArt(): ReactNode {
  const { accent, faint, ground } = useColors();
  return (
    <View aria-hidden style={styles.art}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id="glow" cx="52%" cy="20%" r="50%" gradientTransform="scale(1 1.4)">
            <Stop offset={0} stopColor={accent} stopOpacity={0.42} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={GLOW} fill="url(#glow)" />
        <Path d={PROVEN} fill="none" stroke={accent} strokeWidth={3} />
        <Path d={GUESSED} fill="none" stroke={faint} strokeWidth={2.5} strokeDasharray="5 5" />
        {STEPS.map(({ key, at: [x, y] }) => (
          <G key={key}>
            <Circle cx={x} cy={y} r={7} fill={keyColor(key)} stroke={ground} strokeWidth={3} />
            <Rect x={x - 19} y={y - 37} width={38} height={24} rx={7} fill={keyColor(key)} />
            <Text
              x={x}
              y={y - 20}
              textAnchor="middle"
              fill={ON_KEY}
              fontFamily={fontFamily.semiBold}
              fontSize={14}
            >
              {key}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ art: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
