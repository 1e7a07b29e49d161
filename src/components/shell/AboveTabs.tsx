import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SafeAreaView } from 'react-native-screens/experimental';

export interface AboveTabsProps {
  children: ReactNode;
  footer: ReactNode;
}

/** Ends a tab's content at the tab bar, and measures the screens' safe area from there. */
export function AboveTabs({ children, footer }: AboveTabsProps): ReactNode {
  return (
    <SafeAreaView collapsable={false} edges={{ bottom: true }}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {footer}
    </SafeAreaView>
  );
}
