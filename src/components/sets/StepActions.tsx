import { useState, type ReactNode } from 'react';
import { TrackPicker } from '@/components/track/TrackPicker';
import { attempt, Menu, PromptDialog, useOpenTrack, type MenuItem } from '@/components/ui';
import { noteSchema, type Track } from '@/domain/records';
import type { DraftStep } from '@/domain/setDraft';
import type { PlacedStep } from '@/domain/sets';
import { t } from '@/i18n';
import { formatTitle } from '@/i18n/format';
import type { StepEditor } from '@/services/setSteps';
import { SwapDialog } from './SwapDialog';

export interface StepTools {
  steps: readonly PlacedStep<DraftStep>[];
  editor: StepEditor;
  tolerance: number;
  /** Limits the tracks offered for a swap. */
  playlistId?: string;
  /** Further entries for a step's menu. */
  moreActions?(placed: PlacedStep<DraftStep>, at: number): readonly (MenuItem | false)[];
}

/** The menu of one step, and the dialogs that it leads to. */
export function StepActions(props: StepTools & { placed: PlacedStep<DraftStep> }): ReactNode {
  const { placed, steps, editor, tolerance, playlistId, moreActions } = props;
  const openTrack = useOpenTrack();
  const [shown, show] = useState<'menu' | 'note' | 'swap' | 'swapAny' | 'insert' | undefined>(
    'menu',
  );
  const { step, ref: trackRef } = placed;
  const at = steps.indexOf(placed);
  const name = formatTitle(trackRef.track);
  const usedIds = steps.map((other) => other.ref.track.id);

  const close = (): void => show(undefined);
  const swapFor = (track: Track): unknown =>
    attempt(() => editor.swap(step, track.id), t('set.swap.done', { name: track.title }));

  switch (shown) {
    case 'menu':
      return (
        <Menu
          title={name}
          onClose={close}
          items={[
            {
              icon: 'create-outline',
              label: step.note ? t('set.step.editNote') : t('set.step.addNote'),
              onPress: () => show('note'),
            },
            {
              icon: 'swap-horizontal',
              label: t('set.step.swap'),
              hint: t('set.step.swapHint'),
              onPress: () => show('swap'),
            },
            { icon: 'add', label: t('set.step.insert'), onPress: () => show('insert') },
            ...(moreActions?.(placed, at) ?? []),
            trackRef.state === 'live' && {
              icon: 'musical-note-outline',
              label: t('set.step.openTrack'),
              onPress: () => openTrack(trackRef.track.id),
            },
            steps.length > 1 && {
              icon: 'remove-circle-outline',
              label: t('set.step.remove'),
              danger: true,
              onPress: () =>
                attempt(() => editor.remove(step, at), t('set.step.removed', { name })),
            },
          ]}
        />
      );
    case 'note':
      return (
        <PromptDialog
          multiline
          title={name}
          label={t('common.note')}
          placeholder={t('set.step.notePlaceholder')}
          schema={noteSchema}
          initialValue={step.note}
          onSubmit={(note) => editor.update(step.id, { note })}
          onClose={close}
        />
      );
    case 'swap':
      return (
        <SwapDialog
          title={t('set.swap.title', { name })}
          previous={steps[at - 1]?.ref.track}
          next={steps[at + 1]?.ref.track}
          usedIds={usedIds}
          tolerance={tolerance}
          playlistId={playlistId}
          onPick={swapFor}
          onPickAny={() => show('swapAny')}
          onClose={close}
        />
      );
    case 'swapAny':
      return (
        <TrackPicker
          title={t('set.swap.title', { name })}
          from={steps[at - 1]?.ref.track}
          exclude={usedIds}
          onPick={swapFor}
          onClose={close}
        />
      );
    case 'insert':
      return (
        <TrackPicker
          title={t('set.step.insertAfter', { name })}
          from={trackRef.track}
          exclude={usedIds}
          onPick={({ id }) => attempt(() => editor.insert(at + 1, id))}
          onClose={close}
        />
      );
    case undefined:
      return null;
  }
}
