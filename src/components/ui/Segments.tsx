import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { size, space, useColors } from '@/theme';
import { Row } from './Box';
import type { ChoiceProps } from './Choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs inside a screen. They scroll when large text leaves no room. */
export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { borderColor: colors.line }]}
      contentContainerStyle={styles.grow}
    >
      <Row role="tablist" aria-label={label} padX="xs" style={styles.grow}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
            >
              <Text variant="strong" color={selected ? 'accent' : 'secondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  grow: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
  },
});
