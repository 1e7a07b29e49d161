import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useColors } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowFrameProps extends TouchableProps {
  /** The row whose detail is open beside the list. */
  selected?: boolean;
  /** Controls of their own, kept outside the row's button. */
  trailing?: ReactNode;
}

/** A full-width row with gutters, which is a button if it has `onPress`. */
export function RowFrame(props: RowFrameProps): ReactNode {
  const { selected, trailing, testID, style, children, ...touch } = props;
  const { tint } = useColors();
  const bodyStyle = [styles.body, !!trailing && styles.beforeTrailing, style];
  return (
    <View
      testID={testID}
      style={[styles.frame, !!trailing && styles.padded, selected && { backgroundColor: tint }]}
    >
      {touch.onPress ? (
        <Touchable aria-current={selected || undefined} style={bodyStyle} {...touch}>
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  padded: { paddingRight: space.sm },
  body: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    // Inside the row, where a list cannot clip it.
    outlineOffset: -2,
  },
  beforeTrailing: { paddingRight: space.sm },
});
