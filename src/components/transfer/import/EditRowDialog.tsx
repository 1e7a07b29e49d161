import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { BpmField } from '@/components/editor/BpmField';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { EnergyField } from '@/components/editor/EnergyField';
import { FormText } from '@/components/editor/FormText';
import { KeyField } from '@/components/editor/KeyField';
import { formValuesOf, trackFormSchema } from '@/components/editor/trackForm';
import { Button, Dialog, Notice } from '@/components/ui';
import { MAX_LENGTH } from '@/domain/records';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import type { TrackLink } from '@/services/import/linkTracks';
import { DuplicateChoice } from './DuplicateChoice';
import { describeAdjustments } from './rowRemarks';
import type { Preview } from './usePreview';

// A file's genre has no record yet, so here the form holds its name.
const rowFormSchema = trackFormSchema.extend({
  genreId: z
    .string()
    .trim()
    .max(MAX_LENGTH.genre)
    .transform((name) => name || undefined),
});

interface EditRowDialogProps {
  link: TrackLink;
  preview: Preview;
  onClose(): void;
}

export function EditRowDialog({ link, preview, onClose }: EditRowDialogProps): ReactNode {
  const { item, track, target, twin } = link;
  const [keepBoth, setKeepBoth] = useState<boolean>();
  const [discarding, setDiscarding] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: formValuesOf({ ...track, genreId: track.genre }),
    resolver: zodResolver(rowFormSchema, { error: describeIssue }),
  });
  const { isDirty } = useFormState({ control });
  const adjustments = describeAdjustments(track);

  const save = handleSubmit(({ genreId: genre, durationSeconds: _, ...details }) => {
    if (isDirty) preview.edit(item, { ...track, ...details, genre, adjusted: undefined });
    if (keepBoth !== undefined) preview.keepBoth(item, keepBoth);
    onClose();
  });
  const input = { control, onSubmitEditing: () => save() };

  return (
    <Dialog
      title={t('transfer.edit.title')}
      onClose={isDirty ? () => setDiscarding(true) : onClose}
      actions={<Button label={t('common.done')} onPress={save} />}
    >
      {twin && (
        <DuplicateChoice
          twin={twin}
          track={track}
          keepBoth={keepBoth ?? twin !== target}
          onChange={setKeepBoth}
        />
      )}
      {!twin && target.stored && <Notice message={t('transfer.edit.known')} />}
      {adjustments !== '' && (
        <Notice tone="warning" message={t('transfer.edit.adjusted', { adjustments })} />
      )}
      <FormText {...input} name="title" label={t('track.field.title')} autoCorrect={false} />
      <FormText {...input} name="artist" label={t('track.field.artist')} autoCorrect={false} />
      <BpmField {...input} />
      <KeyField {...input} />
      <EnergyField control={control} />
      <FormText {...input} name="genreId" label={t('track.field.genre')} />
      <FormText {...input} name="mood" label={t('track.field.mood')} />
      {discarding && <DiscardDialog onDiscard={onClose} onClose={() => setDiscarding(false)} />}
    </Dialog>
  );
}
