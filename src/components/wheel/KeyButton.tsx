import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyBadge } from '@/components/music';
import { Dialog, Text, Touchable } from '@/components/ui';
import type { CamelotKey } from '@/domain/keys';
import { t } from '@/i18n';
import { useShowInLibrary } from '@/components/library/useShowInLibrary';
import { radius, size } from '@/theme';
import { CamelotWheel } from './CamelotWheel';

/** A track's key, which opens the wheel. A key chosen there filters the Library. */
export function KeyButton({ camelotKey }: { camelotKey: CamelotKey | undefined }): ReactNode {
  const [open, setOpen] = useState(false);
  const showInLibrary = useShowInLibrary();

  function show(key: CamelotKey): void {
    setOpen(false);
    showInLibrary({ keys: [key] });
  }

  return (
    <>
      <Touchable
        aria-label={
          camelotKey ? t('track.wheel.open', { key: camelotKey }) : t('track.wheel.openWithoutKey')
        }
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <KeyBadge large camelotKey={camelotKey} />
      </Touchable>
      {open && (
        <Dialog title={t('track.wheel.label')} onClose={() => setOpen(false)}>
          <CamelotWheel current={camelotKey} onPress={show} />
          <Text color="secondary" align="center">
            {t('track.wheel.hint')}
          </Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
});
