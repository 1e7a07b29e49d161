import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { onKeys, Text, Touchable } from '@/components/ui';
import { isMinor, keyAt, keyNumber, type CamelotKey } from '@/domain/keys';
import { t } from '@/i18n';
import { formatKeyName } from '@/i18n/format';
import { ON_KEY, radius } from '@/theme';
import { SIDE, textSized, type Segment } from './geometry';
import { BRIGHT, compatibleKeys, shadeOf, type Shading } from './shading';

interface WheelKeyProps extends Shading {
  segment: Segment;
  scale: number;
  isTabStop: boolean;
  onPress(key: CamelotKey): void;
  onMove(key: CamelotKey): void;
  ref: Ref<View>;
}

/** The button and label over one segment. A drawn shape can take neither focus nor a name. */
export function WheelKey(props: WheelKeyProps): ReactNode {
  const { segment, scale, current, counts, isTabStop, onPress, onMove, ref } = props;
  const key = segment.camelotKey;
  const number = keyNumber(key);
  const { x, y, width, height, radians } = segment.target;
  const place = {
    left: (SIDE / 2 + x - width / 2) * scale,
    top: (SIDE / 2 + y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${radians}rad` }],
  };
  const upright = { transform: [{ rotate: `${-radians}rad` }] };
  const name = [
    key,
    formatKeyName(key),
    current && compatibleKeys(current).includes(key) && t('track.wheel.compatible'),
    counts && t('common.tracks', { count: counts.get(key) ?? 0 }),
  ];

  return (
    <Touchable
      ref={ref}
      aria-label={name.filter(Boolean).join(', ')}
      aria-current={key === current || undefined}
      // Only a browser reports arrow keys, so elsewhere every key stays a stop.
      tabIndex={isTabStop || Platform.OS !== 'web' ? 0 : -1}
      onPress={() => onPress(key)}
      style={[styles.target, place]}
      {...onKeys({
        ArrowRight: () => onMove(keyAt(number + 1, isMinor(key))),
        ArrowLeft: () => onMove(keyAt(number - 1, isMinor(key))),
        ArrowUp: () => onMove(keyAt(number, false)),
        ArrowDown: () => onMove(keyAt(number, true)),
      })}
    >
      <Text
        variant="tag"
        color={counts ? 'text' : 'secondary'}
        allowFontScaling={false}
        style={[
          textSized(14 * scale),
          upright,
          shadeOf(key, { current, counts }) >= BRIGHT && styles.onBright,
        ]}
      >
        {key}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  onBright: { color: ON_KEY },
});
