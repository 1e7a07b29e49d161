import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button, Row, Scroll, TopBar, useAction } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { addTrack, editTrack, type TrackDetails } from '@/services/tracks';
import { useNotebook } from '@/state/notebook';
import { editedOnly } from './editedOnly';
import { LeaveGuard } from './LeaveGuard';
import { TrackFields } from './TrackFields';
import { formValuesOf, trackFormSchema } from './trackForm';

interface TrackEditorProps {
  title: string;
  /** Absent for a new track. */
  track: Track | undefined;
  onSaved(id: string): void;
  onClose(): void;
}

export function TrackEditor({ title, track, onSaved, onClose }: TrackEditorProps): ReactNode {
  const notebook = useNotebook();
  const { run, busy } = useAction();
  const [savedId, setSavedId] = useState<string>();
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: formValuesOf(track),
    resolver: zodResolver(trackFormSchema, { error: describeIssue }),
  });
  const { isDirty, dirtyFields } = useFormState({ control });

  // The screen is left one render after saving, when the guard has stood down.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId) leave(savedId);
  }, [savedId]);

  async function store(details: TrackDetails): Promise<Track> {
    if (!track) return addTrack(notebook, details);
    return isDirty ? editTrack(notebook, track.id, editedOnly(details, dirtyFields)) : track;
  }

  const save = handleSubmit((details) => run(async () => setSavedId((await store(details)).id)));

  const saveAndAddAnother = handleSubmit(async (details) => {
    const { title: name, artist, genreId } = details;
    if (!(await run(() => store(details), t('track.editor.added', { name })))) return;
    reset(formValuesOf({ artist, genreId }), { keepFieldsRef: true });
    setFocus('title');
  });

  return (
    <>
      <TopBar modal title={title} onBack={onClose}>
        <Row padX="md">
          <Button label={t('common.save')} busy={busy} onPress={save} />
        </Row>
      </TopBar>
      <Scroll form>
        <TrackFields control={control} autoFocus={!track} onFocusField={setFocus} onSubmit={save} />
        {!track && (
          <Button
            variant="tonal"
            label={t('track.editor.saveAndAdd')}
            onPress={saveAndAddAnother}
          />
        )}
      </Scroll>
      <LeaveGuard active={isDirty && !savedId} />
    </>
  );
}
