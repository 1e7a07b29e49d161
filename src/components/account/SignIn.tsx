import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useAccount } from '@/state/account';
import { goBack, Screen, Scroll, Text, TopBar } from '../ui';
import { SignInSteps } from './SignInSteps';

export function SignIn(): ReactNode {
  const again = useAccount() !== undefined;
  return (
    <Screen title={t('account.signIn')}>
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
