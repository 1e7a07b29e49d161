import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Column, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  const { tint } = useColors();
  return (
    <Column align="center" justify="center" gap="lg" padX="xl" padY="xxl" style={styles.state}>
      <Column style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} size={30} color="accent" />
      </Column>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="secondary" align="center">
            {body}
          </Text>
        )}
      </Column>
      {children && (
        <Row wrap gap="sm" justify="center" style={styles.words}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  disc: { padding: space.lg, borderRadius: radius.round },
  words: { width: '100%', maxWidth: 360 },
});
