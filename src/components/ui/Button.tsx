import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useColors, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'plain' | 'danger';

const TONES: Record<ButtonVariant, { background?: ColorName; ink: ColorName }> = {
  primary: { background: 'accent', ink: 'onAccent' },
  tonal: { background: 'tint', ink: 'accent' },
  plain: { ink: 'accent' },
  danger: { background: 'raised', ink: 'clash' },
};

export function buttonTone(
  variant: ButtonVariant,
  disabled: TouchableProps['disabled'],
): (typeof TONES)[ButtonVariant] {
  const tone = TONES[variant];
  return disabled ? { background: tone.background && 'raised', ink: 'faint' } : tone;
}

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', busy, onPress, style, ...rest } = props;
  const colors = useColors();
  const { background, ink } = buttonTone(variant, rest.disabled);
  return (
    <Touchable
      background={background}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="row" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
