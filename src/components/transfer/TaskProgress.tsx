import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Column, ProgressBar, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import type { LongTask } from './useLongTask';

interface TaskProgressProps {
  task: LongTask;
  /** Alone in the middle of the screen. */
  centred?: boolean;
}

export function TaskProgress({ task, centred }: TaskProgressProps): ReactNode {
  const fraction = useStore(task.fraction);
  const label = t(`transfer.stage.${task.stage}`);
  return (
    <Row gap="lg" style={centred && styles.centred}>
      <Column fill gap="sm">
        <Text variant="strong" role="status">
          {label}
        </Text>
        <ProgressBar value={fraction} label={label} />
      </Column>
      <Button variant="tonal" label={t('common.cancel')} onPress={task.cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, width: '100%', maxWidth: size.form, alignSelf: 'center', padding: space.xl },
});
