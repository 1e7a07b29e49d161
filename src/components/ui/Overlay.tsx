import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useColors } from '@/theme';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Dims the whole window, and ends its content at the keyboard. Escape and Android's Back close it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = useColors();
  useLayoutEffect(() => {
    // The keyboard of a field beneath would stay, and lie over the content.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const layer = (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, { backgroundColor: scrim }]}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
  );

  // iOS drops a modal presented while another is leaving, as when a menu opens a dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
