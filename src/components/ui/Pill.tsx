import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useColors, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Marks a pill that opens a choice. */
  dropdown?: boolean;
  /** With the role `radio` or `checkbox`, this is announced as checked. */
  selected?: boolean;
  color?: ColorName;
}

export function Pill(props: PillProps): ReactNode {
  const { label, icon, dropdown, selected = false, color, style, ...rest } = props;
  const colors = useColors();
  const ink = rest.disabled ? 'faint' : (color ?? (selected ? 'accent' : 'secondary'));
  const checkable = rest.role === 'radio' || rest.role === 'checkbox';
  const outline = selected
    ? { borderColor: colors.accent, backgroundColor: colors.tint }
    : { borderColor: colors.line };
  return (
    <Touchable
      aria-checked={checkable ? selected : undefined}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, outline]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="strong" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
