import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Row } from './Box';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A count or a short remark, at the far end. */
  aside?: string | number;
  /** No gutters, inside something that has its own. */
  flush?: boolean;
}

export function SectionLabel({ title, aside, flush }: SectionLabelProps): ReactNode {
  return (
    <Row gap="sm" padX={flush ? undefined : 'lg'} style={styles.label}>
      <Column fill>
        <Text variant="label" color="secondary" role="heading" aria-level={2}>
          {title}
        </Text>
      </Column>
      {aside !== undefined && (
        <Text variant="caption" color="secondary">
          {aside}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.lg, paddingBottom: space.sm } });
