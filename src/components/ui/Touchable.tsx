import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors, type ColorName } from '@/theme';
import { onKeys } from './onKeys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  children?: ReactNode;
  onPress?(): void;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It shows hover and press, and is a button unless told otherwise. */
export function Touchable(props: TouchableProps): ReactNode {
  const { background, style, role = 'button', onPress, ...rest } = props;
  const colors = useColors();
  const press = (): void => onPress?.();

  function feedback({ pressed, hovered }: PressableStateCallbackType): ViewStyle | undefined {
    if (background) {
      return { backgroundColor: colors[background], opacity: pressed ? 0.7 : hovered ? 0.94 : 1 };
    }
    if (pressed) return { backgroundColor: colors.pressed };
    return hovered ? { backgroundColor: colors.hover } : undefined;
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      style={(state) => [style, feedback(state)]}
      // A browser gives Space to buttons alone.
      {...(role !== 'button' && !rest.disabled && onKeys({ ' ': press }))}
      {...rest}
    />
  );
}
