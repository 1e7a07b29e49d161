import { createContext, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from './Box';

/** How far down the window a screen begins, at most. The keyboard's place is told from the top. */
export const ScreenOffset = createContext(0);

/**
 * The card that iOS shows a modal route in. It lies outside the app's own views, so it finds no
 * safe area above it, and what is in it cannot measure its place in the window.
 */
export function PageSheet({ children }: { children: ReactNode }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  return (
    <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <SafeAreaProvider>
        <ScreenOffset value={windowHeight - height}>{children}</ScreenOffset>
      </SafeAreaProvider>
    </Column>
  );
}
