import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Column, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { Updates } from '@/platform/updates';
import { useColors } from '@/theme';

export function UpdateBar({ updates }: { updates: Updates }): ReactNode {
  const { raised } = useColors();
  if (!useStore(updates.offered)) return null;
  return (
    <Row gap="xs" padX="lg" padY="sm" style={{ backgroundColor: raised }}>
      <Column fill>
        <Text role="status" variant="strong">
          {t('shell.update.ready')}
        </Text>
      </Column>
      <Button variant="plain" label={t('shell.update.later')} onPress={updates.postpone} />
      <Button label={t('shell.update.apply')} onPress={updates.restart} />
    </Row>
  );
}
