import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useFontScale } from '@/theme';
import { Column, Row } from './Box';
import { Heading, type HeadingProps } from './Heading';

/** The top of a tab's first screen, with its children at the far end. */
export function Header(props: HeadingProps & { children?: ReactNode }): ReactNode {
  const { children, ...heading } = props;
  const flexBasis = 140 * useFontScale();
  return (
    <Row wrap padX="lg" style={styles.header}>
      <Column style={[styles.heading, { flexBasis }]}>
        <Heading {...heading} />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xl, paddingBottom: space.sm, columnGap: space.sm },
  heading: { flexGrow: 1, flexShrink: 1 },
});
