import { useEffect, useId, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { t } from '@/i18n';
import { radius, size, space, useColors, useIsWide } from '@/theme';
import { Row } from './Box';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { addToastHost, dismissToast, useToasts } from './toast';
import { useKeyboardShown } from './useKeyboardShown';

const BRIEF_MS = 3500;
const LONG_MS = 9000;
// Above the tabs, and above the live bar or the booth's search field.
const CLEARANCE = 132;

export function ToastHost({ inDialog }: { inDialog?: boolean }): ReactNode {
  const id = useId();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const atTop = useKeyboardShown() || inDialog;
  const centred = useIsWide() || atTop;
  const toast = useToasts((state) => (state.hosts.at(-1) === id ? state.toast : undefined));

  useEffect(() => addToastHost(id), [id]);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action || toast.error ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, error } = toast;
  const place = atTop ? { top: insets.top + space.md } : { bottom: insets.bottom + CLEARANCE };
  const surface = {
    backgroundColor: colors.raised,
    borderColor: error ? colors.clash : colors.line,
  };
  const layer = (
    <View style={[styles.layer, centred && styles.centred, place]}>
      <Row style={[styles.toast, surface, !action && !error && styles.passive]}>
        <Text
          role={error ? 'alert' : 'status'}
          numberOfLines={error ? 8 : 3}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        {error && <IconButton icon="close" label={t('common.dismiss')} onPress={dismissToast} />}
      </Row>
    </View>
  );

  // On iOS a modal screen would otherwise cover it. VoiceOver cannot leave a dialog's layer.
  if (Platform.OS !== 'ios' || inDialog) return layer;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {layer}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    // Clear of the Play buttons and the floating button.
    right: size.boothTarget + space.xl,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  centred: { right: space.lg, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px #00000040',
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: size.listPane, margin: space.md },
});
