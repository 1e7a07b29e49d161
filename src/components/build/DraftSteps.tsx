import type { ReactNode } from 'react';
import { EnergyCurve } from '@/components/charts/EnergyCurve';
import { RehearseButton } from '@/components/sets/RehearseButton';
import type { StepTools } from '@/components/sets/StepActions';
import { StepList } from '@/components/sets/StepList';
import { describeSet } from '@/components/sets/describeSet';
import { attempt, Button, Column, Heading, Row } from '@/components/ui';
import { targetEnergy } from '@/domain/planner/energyShapes';
import { canRegenerateFrom, lastGeneration, type SetDraft } from '@/domain/setDraft';
import { placeSteps, summarizeSet } from '@/domain/sets';
import { t } from '@/i18n';
import { draftEditor } from '@/services/setSteps';
import { useLibrary, useNotebook } from '@/state/notebook';
import { LookAheadOffer } from './LookAheadOffer';
import { OutcomeNotices } from './OutcomeNotices';
import type { BriefInputs } from './useBrief';
import type { Generator } from './useGenerator';

interface DraftStepsProps {
  draft: SetDraft;
  /** Of the saved set that is being edited. */
  name: string | undefined;
  inputs: BriefInputs;
  generator: Generator;
}

export function DraftSteps({ draft, name, inputs, generator }: DraftStepsProps): ReactNode {
  const { brief, change } = inputs;
  const { generate, anotherTake } = generator;
  const library = useLibrary();
  const editor = draftEditor(useNotebook());
  const { tolerance, playlistId, shape } = draft.brief;
  const steps = placeSteps(library, draft.steps, tolerance);
  const tracks = steps.map((placed) => placed.ref.track);
  const last = lastGeneration(library, draft);
  const target =
    shape &&
    tracks.map((_, at) => targetEnergy(shape, at / (tracks.length - 1), tracks[0]?.energy));

  const moreActions: StepTools['moreActions'] = ({ step, ref: trackRef }, at) =>
    trackRef.state === 'live'
      ? [
          {
            icon: step.locked ? 'lock-open-outline' : 'lock-closed-outline',
            label: step.locked ? t('set.step.unlock') : t('set.step.lock'),
            hint: step.locked ? undefined : t('set.step.lockHint'),
            onPress: () => attempt(() => editor.update(step.id, { locked: !step.locked })),
          },
          canRegenerateFrom(library, draft, { brief, start: trackRef.track, from: at }) && {
            icon: 'refresh',
            label: t('set.step.regenerate'),
            hint: t('set.step.regenerateHint'),
            onPress: () => generate({ brief, start: trackRef.track, from: at }),
          },
        ]
      : [];

  async function lookAhead(): Promise<void> {
    const mode = 'lookAhead';
    if (last && (await generate({ ...last, brief: { ...last.brief, mode } }))) change({ mode });
  }

  return (
    <StepList
      steps={steps}
      editor={editor}
      tolerance={tolerance}
      playlistId={playlistId}
      moreActions={moreActions}
      header={
        <>
          <Column gap="md">
            <Heading
              eyebrow={name ? t('build.editing') : undefined}
              title={name ?? t('build.newSet')}
              subtitle={describeSet(summarizeSet(steps))}
            />
            <OutcomeNotices draft={draft} />
            <Row wrap gap="sm">
              {last && brief.mode === 'lookAhead' && (
                <Button
                  variant="tonal"
                  icon="shuffle"
                  label={t('build.anotherTake')}
                  onPress={() => anotherTake({ ...last, brief })}
                />
              )}
              <RehearseButton steps={steps} />
            </Row>
            {draft.outcome && draft.brief.mode === 'stepByStep' && (
              <LookAheadOffer draft={draft} onAccept={lookAhead} />
            )}
          </Column>
          <EnergyCurve tracks={tracks} target={target} />
        </>
      }
    />
  );
}
