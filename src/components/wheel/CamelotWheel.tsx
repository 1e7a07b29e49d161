import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import type { CamelotKey } from '@/domain/keys';
import { t } from '@/i18n';
import { formatKeyName } from '@/i18n/format';
import { keyColor, space, useColors } from '@/theme';
import { SEGMENTS, SIDE, textSized } from './geometry';
import { shadeOf, type Shading } from './shading';
import { WheelKey } from './WheelKey';

/** The size at which every segment is large enough for a thumb. */
const FULL_SIZE = 320;

interface CamelotWheelProps extends Shading {
  size?: number;
  onPress(key: CamelotKey): void;
}

/** One stop for the Tab key: left and right go round the wheel, up and down change ring. */
export function CamelotWheel({ current, counts, size, onPress }: CamelotWheelProps): ReactNode {
  const colors = useColors();
  const side = Math.min(size ?? FULL_SIZE, useWindowDimensions().width - 2 * space.lg);
  const scale = side / SIDE;
  const buttons = useRef(new Map<CamelotKey, View | null>());
  const [focused, setFocused] = useState<CamelotKey>();
  const tabStop = focused ?? current ?? '12A';

  function moveTo(key: CamelotKey): void {
    setFocused(key);
    buttons.current.get(key)?.focus();
  }

  return (
    <View
      role="toolbar"
      aria-label={t('track.wheel.label')}
      style={[styles.wheel, { width: side, height: side }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={side} height={side} viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
          {SEGMENTS.map(({ camelotKey, path }) => (
            <Path
              key={camelotKey}
              d={path}
              fill={keyColor(camelotKey)}
              fillOpacity={shadeOf(camelotKey, { current, counts })}
              stroke={camelotKey === current ? colors.text : 'none'}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      {current && (
        <>
          <Text variant="title" allowFontScaling={false} style={textSized(32 * scale)}>
            {current}
          </Text>
          <Text color="secondary" allowFontScaling={false} style={textSized(14 * scale)}>
            {formatKeyName(current)}
          </Text>
        </>
      )}
      {SEGMENTS.map((segment) => (
        <WheelKey
          key={segment.camelotKey}
          ref={(button) => void buttons.current.set(segment.camelotKey, button)}
          segment={segment}
          scale={scale}
          current={current}
          counts={counts}
          isTabStop={segment.camelotKey === tabStop}
          onPress={onPress}
          onMove={moveTo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
