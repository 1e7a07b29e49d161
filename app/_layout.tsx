import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppTheme } from '@/components/shell/AppTheme';
import { CannotOpenScreen } from '@/components/shell/CannotOpenScreen';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { OtherTabScreen } from '@/components/shell/OtherTabScreen';
import { RootStack } from '@/components/shell/RootStack';
import { ICON_FONT } from '@/components/ui';
import { tabOwnership } from '@/platform/tabOwnership';
import { WorkspaceProvider } from '@/state/WorkspaceProvider';
import { FONT_FILES } from '@/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const inOtherTab = useStore(tabOwnership.waiting);
  // The library loads alongside the fonts, and the system's face serves if they fail.
  const canDraw = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  return (
    <GestureHandlerRootView>
      <AppTheme>
        {inOtherTab ? (
          <OtherTabScreen />
        ) : (
          <WorkspaceProvider
            renderLoading={(ownerId) => canDraw && <LoadingScreen ownerId={ownerId} />}
            renderFailure={(error, retry) =>
              canDraw && <CannotOpenScreen error={error} onRetry={retry} />
            }
          >
            {canDraw && <RootStack />}
          </WorkspaceProvider>
        )}
      </AppTheme>
    </GestureHandlerRootView>
  );
}
