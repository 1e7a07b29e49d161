import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useColors, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
