import type { ReactNode } from 'react';
import { Icon, Text } from '@/components/ui';
import { MISSING } from '@/i18n/format';

export function EnergyMark({ energy }: { energy: number | undefined }): ReactNode {
  return (
    <Text color="secondary">
      <Icon name="flash" size={12} color="faint" />
      {energy ?? MISSING}
    </Text>
  );
}
