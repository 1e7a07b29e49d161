import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useFontScale } from '@/theme';

interface PreferenceRowProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A name beside its control, which drops beneath it where there is no room. */
export function PreferenceRow({ title, hint, children }: PreferenceRowProps): ReactNode {
  const flexBasis = (hint ? 150 : 70) * useFontScale();
  return (
    <Row wrap gap="sm" padX="lg" padY="md">
      <Column style={[styles.words, { flexBasis }]}>
        <Text variant="row">{title}</Text>
        {hint !== undefined && <Text color="secondary">{hint}</Text>}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });
