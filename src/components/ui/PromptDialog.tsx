import { useState, type ReactNode } from 'react';
import type * as z from 'zod';
import { nameSchema } from '@/domain/records';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useAction } from './useAction';

interface PromptDialogProps {
  title: string;
  label?: string;
  hint?: string;
  placeholder?: string;
  initialValue?: string;
  /** A record's name, unless another schema is given. */
  schema?: z.ZodType<string>;
  multiline?: boolean;
  submitLabel?: string;
  /** The dialog closes once this has succeeded, and keeps the text if it fails. */
  onSubmit(text: string): unknown;
  /** Shown afterwards, with Undo if `onSubmit` returned one. */
  done?: string;
  onClose(): void;
}

/** Asks for one piece of text. Render it only while it is open, so that it starts afresh. */
export function PromptDialog(props: PromptDialogProps): ReactNode {
  const { title, label, initialValue, schema, submitLabel, onSubmit, done, onClose, ...field } =
    props;
  const [text, setText] = useState(initialValue ?? '');
  const [error, setError] = useState<string>();
  const { run, busy } = useAction();

  async function submit(): Promise<void> {
    const parsed = (schema ?? nameSchema).safeParse(text, { error: describeIssue });
    setError(parsed.error?.issues[0]?.message);
    if (parsed.success && (await run(() => onSubmit(parsed.data), done))) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      sticky={text !== (initialValue ?? '')}
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
          <Button label={submitLabel ?? t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus={!field.multiline}
        label={label ?? t('common.name')}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
        {...field}
      />
    </Dialog>
  );
}
