import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useMustSignIn } from '@/state/sync';
import { goBack, Screen, Scroll, Text, TopBar } from '../ui';
import { SignInSteps } from './SignInSteps';

export function SignIn(): ReactNode {
  const again = useMustSignIn();
  return (
    <Screen narrow title={t('account.signIn')}>
      <TopBar modal title={t('account.signIn')} onBack={() => goBack()} />
      <Scroll form>
        <SignInSteps
          intro={
            <Text variant="large" color="secondary">
              {t(again ? 'account.signInAgainLead' : 'account.signInLead')}
            </Text>
          }
          doneLabel={t('account.continue')}
          onDone={goBack}
        />
      </Scroll>
    </Screen>
  );
}
