import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ToastHost } from '@/components/ui';
import { PageSheet } from '@/components/ui/PageSheet';
import { useNeedsWelcome } from '@/state/account';
import { useStoreUpdates } from '@/state/billing';
import { useDailyPurge } from '@/state/useDailyPurge';
import { useSessionCopy } from '@/state/useSessionCopy';

const MODALS = ['edit-track', 'import', 'paywall', 'sign-in'];

const isPageSheet = (name: string): boolean => Platform.OS === 'ios' && MODALS.includes(name);

/** The app, once a notebook is open. */
export function RootStack(): ReactNode {
  const needsWelcome = useNeedsWelcome();
  useDailyPurge();
  useSessionCopy();
  useStoreUpdates();

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          isPageSheet(route.name) ? <PageSheet>{children}</PageSheet> : children
        }
      >
        <Stack.Protected guard={!needsWelcome}>
          <Stack.Screen name="index" />
          <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          {MODALS.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
          ))}
        </Stack.Protected>
        <Stack.Screen name="welcome" options={{ animation: 'none' }} />
      </Stack>
      <ToastHost />
    </>
  );
}
