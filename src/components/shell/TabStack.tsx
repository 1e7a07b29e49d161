import { Stack, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Column } from '@/components/ui';
import { AboveTabs } from './AboveTabs';
import { TabFooter } from './TabFooter';

/** Keeps a tab's first screen beneath any other, so that Back works after a reload or a link. */
export const TAB_STACK_SETTINGS = { anchor: 'index' };

export function TabStack(): ReactNode {
  const focused = useIsFocused();
  // Native tabs mount all five at launch, and each would go through the whole library.
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  if (!visited) return null;

  return (
    // Collapsed, this view would exist only while hidden, and each tab change would move the stack.
    <Column fill collapsable={false} aria-hidden={!focused} style={!focused && styles.covered}>
      <AboveTabs footer={<TabFooter />}>
        <Stack screenOptions={{ headerShown: false }} />
      </AboveTabs>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A browser only draws one tab over another, and the Tab key would still reach the one beneath.
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
