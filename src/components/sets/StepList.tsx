import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrackPicker } from '@/components/track/TrackPicker';
import { attempt, Button, Column, SortableList, Text } from '@/components/ui';
import { t } from '@/i18n';
import { formatTitle } from '@/i18n/format';
import { space } from '@/theme';
import { StepActions, type StepTools } from './StepActions';
import { STEP_ROW_HEIGHT, StepRow } from './StepRow';

/** The steps of a saved set or of the draft, with every way of changing them. */
export function StepList({ header, ...tools }: StepTools & { header: ReactElement }): ReactNode {
  const { steps, editor } = tools;
  // Counting the taps opens the menu afresh, also for the step that had it last.
  const [tapped, setTapped] = useState<{ stepId?: string; taps: number }>({ taps: 0 });
  const [adding, setAdding] = useState(false);
  const chosen = steps.find(({ step }) => step.id === tapped.stepId);

  return (
    <>
      <SortableList
        data={steps}
        keyOf={({ step }) => step.id}
        nameOf={(placed) => formatTitle(placed.ref.track)}
        estimatedRowHeight={STEP_ROW_HEIGHT}
        onMove={editor.move}
        header={
          <Column padX="lg" style={styles.header}>
            {header}
          </Column>
        }
        renderRow={(placed, at, handle) => (
          <StepRow
            placed={placed}
            departure={steps[at + 1]?.arrival}
            handle={handle}
            onPress={() => setTapped(({ taps }) => ({ stepId: placed.step.id, taps: taps + 1 }))}
          />
        )}
        footer={
          <Column align="center" gap="sm" padX="xl" padY="xl">
            <Button
              variant="tonal"
              icon="add"
              label={t('set.step.add')}
              onPress={() => setAdding(true)}
            />
            <Text variant="caption" color="faint" align="center">
              {t('set.step.hint')}
            </Text>
          </Column>
        }
      />
      {chosen && <StepActions key={tapped.taps} placed={chosen} {...tools} />}
      {adding && (
        <TrackPicker
          title={t('set.step.add')}
          from={steps.at(-1)?.ref.track}
          exclude={steps.map((placed) => placed.ref.track.id)}
          onPick={({ id }) => attempt(() => editor.insert(steps.length, id))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
