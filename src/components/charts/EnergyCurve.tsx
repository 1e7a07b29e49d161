import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Card, Column, SectionLabel } from '@/components/ui';
import type { Mixable } from '@/domain/fit';
import { ENERGY_RANGE } from '@/domain/records';
import { t } from '@/i18n';
import { keyColor, useColors } from '@/theme';

interface EnergyCurveProps {
  tracks: readonly Mixable[];
  /** The energy aimed at for each track, drawn behind the curve. */
  target?: readonly number[];
}

const HEIGHT = 96;
const MARGIN = { x: 26, y: 16 };
const DOT_ROOM = 12;

/** The labelled energy card of a set or session. Nothing, unless two tracks have an energy. */
export function EnergyCurve({ tracks, target = [] }: EnergyCurveProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const known = tracks.flatMap(({ energy, camelotKey }, at) =>
    energy === undefined ? [] : [{ energy, camelotKey, at }],
  );
  const [first, last] = [known[0], known.at(-1)];
  if (!first || !last || first === last) return null;

  const levels = known.map(({ energy }) => energy);
  const floor = Math.min(...levels, ...target) - 1;
  const step = (width - 2 * MARGIN.x) / (Math.max(tracks.length, target.length) - 1);
  const x = (at: number): number => MARGIN.x + at * step;
  const y = (energy: number): number =>
    HEIGHT - MARGIN.y - ((energy - floor) / (ENERGY_RANGE.max - floor)) * (HEIGHT - 2 * MARGIN.y);
  const curve = known.map(({ energy, at }) => `${x(at)},${y(energy)}`).join(' ');
  const aim = target.map((energy, at) => `${x(at)},${y(energy)}`).join(' ');

  return (
    <Column>
      <SectionLabel flush title={t('common.energy')} aside={`${first.energy} → ${last.energy}`} />
      <Card padX={undefined} padY={undefined}>
        <View
          accessible
          role="img"
          aria-label={t('common.energyCurve', { levels: levels.join(', ') })}
          style={{ height: HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Polygon
                points={`${x(first.at)},${HEIGHT} ${curve} ${x(last.at)},${HEIGHT}`}
                fill={colors.accent}
                fillOpacity={0.12}
              />
              {aim !== '' && (
                <Polyline
                  points={aim}
                  fill="none"
                  stroke={colors.faint}
                  strokeWidth={2}
                  strokeDasharray="4 5"
                />
              )}
              <Polyline
                points={curve}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {step >= DOT_ROOM &&
                known.map(({ energy, camelotKey, at }) => (
                  <Circle
                    key={at}
                    cx={x(at)}
                    cy={y(energy)}
                    r={5}
                    fill={camelotKey ? keyColor(camelotKey) : colors.faint}
                    stroke={colors.panel}
                    strokeWidth={2}
                  />
                ))}
            </Svg>
          )}
        </View>
      </Card>
    </Column>
  );
}
