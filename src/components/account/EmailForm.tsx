import { useState, type ReactNode } from 'react';
import { emailSchema } from '@/domain/api';
import { t } from '@/i18n';
import { useAccounts } from '@/state/account';
import { Button, Column, TextField } from '../ui';
import { useServerCall } from './useServerCall';

interface EmailFormProps {
  initialEmail: string;
  /** Signing in again: the address is the account's own. */
  fixed: boolean;
  onSent(email: string): void;
}

export function EmailForm({ initialEmail, fixed, onSent }: EmailFormProps): ReactNode {
  const accounts = useAccounts();
  const { call, busy, error, clearError } = useServerCall();
  const [text, setText] = useState(initialEmail);
  const [invalid, setInvalid] = useState(false);

  function submit(): void {
    const email = emailSchema.safeParse(text).data;
    setInvalid(email === undefined);
    if (email) call(() => accounts.requestCode(email).then(() => onSent(email)));
  }

  return (
    <Column gap="md">
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        value={text}
        error={invalid ? t('account.email.invalid') : error}
        readOnly={fixed}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(typed) => {
          setText(typed);
          setInvalid(false);
          clearError();
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('account.email.send')} busy={busy} onPress={submit} />
    </Column>
  );
}
