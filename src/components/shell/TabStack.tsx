import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** Keeps a tab's first screen beneath any other, so that Back works after a reload or a link. */
export const TAB_STACK_SETTINGS = { anchor: 'index' };

export function TabStack(): ReactNode {
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SafeAreaProvider>
  );
}
