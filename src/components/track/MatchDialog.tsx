import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { FormText } from '@/components/editor/FormText';
import { editedOnly } from '@/components/editor/editedOnly';
import { FitBadges, KeyBadge, PriorityPicker, TrackName } from '@/components/music';
import { Button, Card, Dialog, Field, Icon, Row, useAction, useHeldPage } from '@/components/ui';
import { fitBetween } from '@/domain/fit';
import { findMatch } from '@/domain/matches';
import { DEFAULT_PRIORITY, noteSchema, transitionSchema, type Track } from '@/domain/records';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { deleteMatches, saveMatch, updateMatch } from '@/services/matches';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';

const matchFormSchema = z.object({ priority: transitionSchema.shape.priority, note: noteSchema });

export interface MatchEnds {
  from: Track;
  to: Track;
}

/** Saves a pair as a match, or edits the match that it already is. */
export function MatchDialog({ from, to, onClose }: MatchEnds & { onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const tolerance = useTolerance();
  const saved = useFromLibrary((library) => findMatch(library, from.id, to.id)?.transition);
  const { run, busy } = useAction();
  const [discarding, setDiscarding] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { priority: saved?.priority ?? DEFAULT_PRIORITY, note: saved?.note ?? '' },
    resolver: zodResolver(matchFormSchema, { error: describeIssue }),
  });
  const { dirtyFields } = useFormState({ control });
  const { field: priority } = useController({ control, name: 'priority' });
  const pair = { fromTrackId: from.id, toTrackId: to.id };
  const askToDiscard = (): void => setDiscarding(true);
  useHeldPage(dirtyFields.note === true, askToDiscard);

  const save = handleSubmit(async (details) => {
    const write = (): Promise<unknown> =>
      saved
        ? updateMatch(notebook, saved.id, editedOnly(details, dirtyFields))
        : saveMatch(notebook, { ...pair, ...details });
    if (await run(write)) onClose();
  });

  async function remove(): Promise<void> {
    if (await run(() => deleteMatches(notebook, [pair]), t('track.match.removed'))) onClose();
  }

  if (discarding) return <DiscardDialog onDiscard={onClose} onClose={() => setDiscarding(false)} />;
  return (
    <Dialog
      title={saved ? t('track.match.edit') : t('track.match.add')}
      onClose={dirtyFields.note ? askToDiscard : onClose}
      actions={
        <>
          {saved && <Button variant="danger" label={t('common.remove')} onPress={remove} />}
          <Button label={t('track.match.save')} busy={busy} onPress={save} />
        </>
      }
    >
      <Card gap="sm">
        <Row gap="md">
          <KeyBadge camelotKey={from.camelotKey} />
          <TrackName track={from} />
        </Row>
        <Row wrap gap="md" padX="md">
          <Icon name="arrow-down" size={18} color="accent" />
          <FitBadges fit={fitBetween(from, to, tolerance)} />
        </Row>
        <Row gap="md">
          <KeyBadge camelotKey={to.camelotKey} />
          <TrackName track={to} />
        </Row>
      </Card>
      <Field label={t('common.priority')} hint={t('common.priorityHint')}>
        <PriorityPicker value={priority.value} onChange={priority.onChange} />
      </Field>
      <FormText
        multiline
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('track.match.noteExample')}
      />
    </Dialog>
  );
}
