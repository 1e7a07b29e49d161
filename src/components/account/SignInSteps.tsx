import { useState, type ReactNode } from 'react';
import { CODE_LENGTH } from '@/domain/api';
import { t } from '@/i18n';
import { useAccount, useAccounts } from '@/state/account';
import { useMustSignIn } from '@/state/sync';
import { Column, Pill } from '../ui';
import { useKeyboardShown } from '../ui/useKeyboardShown';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { FirstSync } from './FirstSync';
import { Step } from './Step';

interface SignInStepsProps {
  /** Shown above the steps. It makes way for the keyboard. */
  intro?: ReactNode;
  /** Shown beneath the steps until the DJ is signed in. */
  alternative?: ReactNode;
  doneLabel: string;
  onDone(): void;
}

export function SignInSteps({
  intro,
  alternative,
  doneLabel,
  onDone,
}: SignInStepsProps): ReactNode {
  const accounts = useAccounts();
  const account = useAccount();
  const expired = useMustSignIn();
  const keyboardShown = useKeyboardShown();
  const [email, setEmail] = useState(account?.email ?? '');
  const [codeSent, setCodeSent] = useState(false);

  const active = account && !expired ? 3 : codeSent ? 2 : 1;
  const statusOf = (step: number): 'done' | 'active' | 'waiting' =>
    step < active ? 'done' : step === active ? 'active' : 'waiting';

  return (
    <Column gap="xl">
      {!keyboardShown && intro}
      <Column>
        <Step
          place="first"
          status={statusOf(1)}
          title={t(active === 1 ? 'account.email.step' : 'account.email.done')}
          detail={active === 1 ? undefined : email}
        >
          <EmailForm
            initialEmail={email}
            fixed={account !== undefined}
            onSent={(address) => {
              setEmail(address);
              setCodeSent(true);
            }}
          />
        </Step>
        <Step
          status={statusOf(2)}
          title={t(active === 3 ? 'account.code.done' : 'account.code.step')}
          detail={active === 1 ? t('account.code.waiting', { count: CODE_LENGTH }) : undefined}
        >
          <CodeForm
            email={email}
            submitLabel={t('account.signIn')}
            onSubmit={(code) => accounts.signIn(email, code)}
          >
            {!account && (
              <Pill label={t('account.email.change')} onPress={() => setCodeSent(false)} />
            )}
          </CodeForm>
        </Step>
        <Step
          place="last"
          status={statusOf(3)}
          title={t('account.firstSync.step')}
          detail={t(active === 3 ? 'account.firstSync.carriesOn' : 'account.firstSync.waiting')}
        >
          <FirstSync doneLabel={doneLabel} onDone={onDone} />
        </Step>
      </Column>
      {active < 3 && alternative}
    </Column>
  );
}
