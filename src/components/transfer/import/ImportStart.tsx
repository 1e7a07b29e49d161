import type { ReactNode } from 'react';
import { Button, Card, Column, EmptyState, Group, ListRow, Scroll, Text } from '@/components/ui';
import { t } from '@/i18n';
import { watchFileDrops } from '@/platform/fileDrop';

export function ImportStart({ onPick }: { onPick(): void }): ReactNode {
  const programs = Object.values(t('transfer.programs', { returnObjects: true }));
  return (
    <Scroll form>
      <Card padX={undefined} padY={undefined}>
        <EmptyState
          icon="download-outline"
          title={t('transfer.start.title')}
          body={t('transfer.start.body')}
        >
          <Column fill align="center" gap="sm">
            <Button
              icon="folder-open-outline"
              label={t('transfer.start.choose')}
              onPress={onPick}
            />
            {watchFileDrops && (
              <Text variant="caption" color="faint" align="center">
                {t('transfer.start.drop')}
              </Text>
            )}
          </Column>
        </EmptyState>
      </Card>
      <Group title={t('transfer.start.where')}>
        {programs.map(({ name, where }) => (
          <ListRow key={name} title={name} subtitle={where} />
        ))}
      </Group>
    </Scroll>
  );
}
