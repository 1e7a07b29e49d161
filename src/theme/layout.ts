import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radius = { badge: 8, control: 10, card: 14, sheet: 20, round: 999 } as const;

export const size = { target: 44, boothTarget: 56, listPane: 360, form: 560, wide: 768 } as const;

// Text can grow this much before a pane at its narrowest is too narrow for it.
const PANE_SLACK = 1.3;

/** Whether there is room for two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide * Math.max(1, useFontScale() / PANE_SLACK);
}
