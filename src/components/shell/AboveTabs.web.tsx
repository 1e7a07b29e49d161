import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/theme';
import type { AboveTabsProps } from './AboveTabs';

/** A browser gives insets for the whole window, and the tab bar has already taken one of them. */
export function AboveTabs({ children, footer }: AboveTabsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const taken = useIsWide() ? 'left' : 'bottom';
  return (
    <SafeAreaInsetsContext value={{ ...insets, [taken]: 0 }}>
      {children}
      {footer}
    </SafeAreaInsetsContext>
  );
}
