import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { radius, size, space, useColors, useIsWide } from '@/theme';
import { Column, Row } from './Box';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scroll } from './Scroll';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

// A phone on its side, where a box needs all the height that the keyboard leaves.
const LOW_WINDOW = 480;

export interface DialogProps {
  visible?: boolean;
  title: string;
  onClose(): void;
  /** Buttons that stay in view beneath the content. */
  actions?: ReactNode;
  /** Full height, with no gutters and no scrolling of its own: for a `List`. */
  tall?: boolean;
  /** No gutters: for rows that have their own. */
  flush?: boolean;
  /** A stray tap outside does not close it: set this while it holds typed text. */
  sticky?: boolean;
  children?: ReactNode;
}

/**
 * A sheet on a phone and a centred box in a wide window. It steps aside while another screen,
 * such as the Paywall, covers its own, so keep what was typed in the component that renders it.
 */
export function Dialog(props: DialogProps): ReactNode {
  const { visible = true, title, onClose, actions, tall, flush, sticky, children } = props;
  const colors = useColors();
  const wide = useIsWide();
  const low = useWindowDimensions().height < LOW_WINDOW;
  const inView = useIsFocused();
  if (!visible || !inView) return null;

  const surface = { backgroundColor: colors.ground, borderColor: colors.line };
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeAreaView edges={wide ? undefined : []} style={[styles.stage, wide && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !sticky}
          onResponderRelease={() => onClose()}
        />
        <SafeAreaView
          edges={wide ? [] : ['bottom', 'left', 'right']}
          onAccessibilityEscape={onClose}
          style={[
            surface,
            wide ? styles.box : styles.sheet,
            tall && styles.fill,
            wide && low && styles.low,
          ]}
        >
          <Row gap="sm" style={styles.title}>
            <Column fill>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <IconButton
              icon="close"
              color="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {tall ? (
            <Column fill>{children}</Column>
          ) : (
            <Scroll form={!flush} contentContainerStyle={styles.content}>
              {children}
            </Scroll>
          )}
          {actions && (
            <Row wrap gap="sm" justify="flex-end" padX="lg" padY="md">
              {actions}
            </Row>
          )}
        </SafeAreaView>
      </SafeAreaView>
      <ToastHost inDialog />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '88%',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  box: {
    width: size.form - 2 * space.xl,
    maxHeight: '84%',
    borderWidth: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  low: { maxHeight: '100%' },
  fill: { flex: 1 },
  title: { padding: space.sm, paddingLeft: space.lg },
  content: { paddingBottom: space.md },
});
