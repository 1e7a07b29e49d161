import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';

/** Stands in a card that has nothing to show yet, and says how to fill it. */
export function Hint({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Column align="center" gap="md" padX="lg" padY="lg">
      <Text color="secondary" align="center">
        {text}
      </Text>
      {children}
    </Column>
  );
}
