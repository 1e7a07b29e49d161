import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/theme';
import { Column, Row } from './Box';
import { Divider } from './Divider';

interface SplitProps {
  /** The narrow pane. */
  side: ReactNode;
  /** Puts the narrow pane after the main one. */
  sideLast?: boolean;
  children: ReactNode;
}

/** Two panes beside each other, for a wide window. */
export function Split({ side, sideLast, children }: SplitProps): ReactNode {
  const narrow = <Column style={[styles.side, sideLast && styles.lesser]}>{side}</Column>;
  const main = <Column fill>{children}</Column>;
  return (
    <Row fill align="stretch">
      {sideLast ? main : narrow}
      <Divider vertical />
      {sideLast ? narrow : main}
    </Row>
  );
}

const styles = StyleSheet.create({ side: { width: size.listPane }, lesser: { maxWidth: '42%' } });
