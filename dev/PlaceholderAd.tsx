import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';
import { useColors } from '@/theme';

export function PlaceholderAd(): ReactNode {
  const { panel } = useColors();
  return (
    <Column align="center" justify="center" style={{ height: 50, backgroundColor: panel }}>
      <Text variant="label" color="faint">
        Ad placeholder
      </Text>
    </Column>
  );
}
