import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { t } from '@/i18n';
import { radius, size, space, useColors, useFontScale } from '@/theme';

const LABEL_WIDTH = 52;

/** "Save as match" on two lines, which leaves a phone's row to the title and the badges. */
export function SaveMatchButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const { line } = useColors();
  const width = LABEL_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={t('mix.saveNamed', { name })}
      onPress={onPress}
      style={[styles.button, { borderColor: line }]}
    >
      <Text variant="tag" color="secondary" align="center" style={{ width }}>
        {t('mix.save')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    justifyContent: 'center',
    marginRight: space.sm,
    paddingHorizontal: space.xs + space.xxs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
