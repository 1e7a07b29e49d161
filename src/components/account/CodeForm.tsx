import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH } from '@/domain/api';
import { codeIn } from '@/domain/signInCode';
import { t } from '@/i18n';
import { useAccounts } from '@/state/account';
import { font, space } from '@/theme';
import { Button, Column, Pill, Row, TextField } from '../ui';
import { useServerCall } from './useServerCall';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  /** The last digit alone does not submit the code: the button must be pressed. */
  dangerous?: boolean;
  onSubmit(code: string): Promise<void>;
  /** More pills, beside the one that asks for a new code. */
  children?: ReactNode;
}

export function CodeForm(props: CodeFormProps): ReactNode {
  const { email, submitLabel, dangerous, onSubmit, children } = props;
  const accounts = useAccounts();
  const { call, busy, error, clearError } = useServerCall();
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const [resent, setResent] = useState(false);

  function submit(digits: string): void {
    setTooShort(digits.length < CODE_LENGTH);
    if (digits.length === CODE_LENGTH) call(() => onSubmit(digits));
  }

  function type(text: string): void {
    const digits = codeIn(text);
    if (digits === code) return;
    setCode(digits);
    setTooShort(false);
    clearError();
    // Mending a full code one digit at a time must not use up the few attempts there are.
    if (!dangerous && digits.length === CODE_LENGTH && code.length < CODE_LENGTH) submit(digits);
  }

  async function resend(): Promise<void> {
    setTooShort(false);
    await accounts.requestCode(email);
    setCode('');
    setResent(true);
  }

  return (
    <Column gap="md">
      <TextField
        autoFocus
        label={t('account.code.label', { count: CODE_LENGTH })}
        hint={t(resent ? 'account.code.resent' : 'account.code.sent')}
        error={tooShort ? t('account.code.invalid', { count: CODE_LENGTH }) : error}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
      />
      <Button
        variant={dangerous ? 'danger' : 'primary'}
        label={submitLabel}
        busy={busy}
        onPress={() => submit(code)}
      />
      <Row wrap style={styles.pills}>
        <Pill icon="refresh" label={t('account.code.resend')} onPress={() => call(resend)} />
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: font.figure.fontFamily, fontSize: font.figure.fontSize, letterSpacing: 4 },
  pills: { columnGap: space.sm },
});
