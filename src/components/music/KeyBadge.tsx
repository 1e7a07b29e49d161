import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import type { CamelotKey } from '@/domain/keys';
import { MISSING } from '@/i18n/format';
import { keyColor, ON_KEY, radius, space, useColors } from '@/theme';

interface KeyBadgeProps {
  camelotKey: CamelotKey | undefined;
  large?: boolean;
  greyed?: boolean;
}

export function KeyBadge({ camelotKey, large, greyed }: KeyBadgeProps): ReactNode {
  const { raised, faint } = useColors();
  const tone =
    camelotKey && !greyed
      ? { backgroundColor: keyColor(camelotKey), color: ON_KEY }
      : { backgroundColor: raised, color: faint };
  return (
    <Text
      variant={large ? 'figure' : 'strong'}
      align="center"
      style={[styles.badge, large && styles.large, tone]}
    >
      {camelotKey ?? MISSING}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 42,
    flexShrink: 0,
    padding: space.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  large: { minWidth: 60, paddingHorizontal: space.sm, borderRadius: radius.control },
});
