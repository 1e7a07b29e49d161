import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Menu } from '@/components/ui';
import { t } from '@/i18n';
import { space } from '@/theme';

export function AddTracksButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        large
        variant="primary"
        icon="add"
        label={t('library.add')}
        onPress={() => setOpen(true)}
        style={styles.floating}
      />
      <Menu
        visible={open}
        title={t('library.add')}
        onClose={() => setOpen(false)}
        items={[
          {
            icon: 'create-outline',
            label: t('library.addByHand'),
            hint: t('library.addByHandHint'),
            onPress: () => router.push('/edit-track'),
          },
          {
            icon: 'download-outline',
            label: t('library.import'),
            hint: t('library.importHint'),
            onPress: () => router.push('/import'),
          },
          {
            icon: 'copy-outline',
            label: t('library.duplicates.title'),
            hint: t('library.duplicates.hint'),
            onPress: () => router.push('/library/duplicates'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    zIndex: 1,
    right: space.lg,
    bottom: space.lg,
    boxShadow: '0 4px 16px #00000055',
  },
});
