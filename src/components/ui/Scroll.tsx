import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { size, space } from '@/theme';

interface ScrollProps extends ScrollViewProps {
  /** A centred column of a form's width, with gutters and room between its children. */
  form?: boolean;
  ref?: Ref<ScrollView>;
}

export function Scroll({ form, contentContainerStyle, ...rest }: ScrollProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, form && styles.form, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.xxl },
  form: {
    width: '100%',
    maxWidth: size.form + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    gap: space.lg,
  },
});
