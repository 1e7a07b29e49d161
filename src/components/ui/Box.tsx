import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, stylesFor, type SpaceName } from '@/theme';

export interface BoxProps extends ViewProps {
  gap?: SpaceName;
  padX?: SpaceName;
  padY?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left, and lets long text inside be cut. */
  fill?: boolean;
}

const GAPS = stylesFor(space, (gap) => ({ gap }));
const SIDE_PADDINGS = stylesFor(space, (paddingHorizontal) => ({ paddingHorizontal }));
const END_PADDINGS = stylesFor(space, (paddingVertical) => ({ paddingVertical }));

export function Column(props: BoxProps): ReactNode {
  const { gap, padX, padY, align, justify, fill, style, ...rest } = props;
  const layout = [
    gap && GAPS[gap],
    padX && SIDE_PADDINGS[padX],
    padY && END_PADDINGS[padY],
    (align ?? justify) && { alignItems: align, justifyContent: justify },
    fill && styles.fill,
    style,
  ];
  return <View style={layout} {...rest} />;
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      style={[styles.row, !rest.align && styles.centred, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
