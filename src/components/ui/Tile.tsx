import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** One figure over what it counts. Tiles share a wrapping `Row`. */
export function Tile({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <Card accessible padX="md" style={styles.tile}>
      <Text variant="figure" color="accent">
        {value}
      </Text>
      <Text color="secondary">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: 88, alignSelf: 'stretch' } });
