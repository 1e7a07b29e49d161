import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, useColors, type ColorName } from '@/theme';
import { DocumentTitle } from './DocumentTitle';
import { ScreenOffset } from './PageSheet';

interface ScreenProps {
  /** The browser tab's title. */
  title: string;
  background?: ColorName;
  /** Stops at a form's width, centred. */
  narrow?: boolean;
  children: ReactNode;
}

/** The root of every route: it keeps content clear of the system's bars and of the keyboard. */
export function Screen({ title, background = 'ground', narrow, children }: ScreenProps): ReactNode {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(ScreenOffset)}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <DocumentTitle title={title} />
      <SafeAreaView role="main" style={[styles.fill, narrow && styles.narrow]}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  narrow: { width: '100%', maxWidth: size.form + 2 * space.lg, alignSelf: 'center' },
});
