import type { ReactNode } from 'react';
import { Column, Divider, Row, Text } from '@/components/ui';
import { useFontScale } from '@/theme';

/** One quiet line beneath the playing track, with what can be done about it. It blocks nothing. */
export function Offer({ message, children }: { message: string; children: ReactNode }): ReactNode {
  const minWidth = 64 * useFontScale();
  return (
    <>
      <Row wrap gap="sm" padX="lg" padY="xxs">
        <Column fill style={{ minWidth }}>
          <Text color="secondary" numberOfLines={2}>
            {message}
          </Text>
        </Column>
        {children}
      </Row>
      <Divider />
    </>
  );
}
