import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type SpaceName } from '@/theme';

export interface BoxProps extends ViewProps {
  gap?: SpaceName;
  padX?: SpaceName;
  padY?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left, and lets long text inside be cut. */
  fill?: boolean;
}

export function Column(props: BoxProps): ReactNode {
  const { gap, padX, padY, align, justify, fill, style, ...rest } = props;
  const layout = {
    gap: gap && space[gap],
    paddingHorizontal: padX && space[padX],
    paddingVertical: padY && space[padY],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactNode {
  return <Column align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
