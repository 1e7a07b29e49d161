import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, type ColorName } from '@/theme';
import { buttonTone, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
  /** The size for the booth and for a floating button. */
  large?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, variant = 'plain', color, large, style, ...rest } = props;
  const { background, ink } = buttonTone(variant, rest.disabled);
  return (
    <Touchable
      aria-label={label}
      background={background}
      style={[styles.button, large && styles.large, style]}
      {...rest}
    >
      <Icon name={icon} size={large ? 26 : 22} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: size.boothTarget, height: size.boothTarget },
});
