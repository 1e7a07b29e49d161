import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Column, Notice, Text } from '@/components/ui';
import { t } from '@/i18n';
import { useAccount } from '@/state/account';
import { useServices } from '@/state/services';
import { usePurchase, type PaywallOutcome } from '@/state/usePurchase';
import { Price } from './Price';

const NOT_A_FAULT: readonly PaywallOutcome[] = ['none', 'cancelled', 'pending', 'unconfirmed'];

export function Checkout(): ReactNode {
  const { billing } = useServices();
  const account = useAccount();
  const { start, running, outcome } = usePurchase();
  return (
    <Column gap="sm">
      {billing ? <Price /> : <Notice message={t('plan.paywall.noStore')} />}
      {outcome && outcome !== 'pro' && (
        <Notice
          tone={NOT_A_FAULT.includes(outcome) ? 'info' : 'error'}
          message={t(`plan.paywall.outcome.${outcome}`)}
        />
      )}
      {account ? (
        <>
          {billing && (
            <Button
              label={t('plan.paywall.purchase')}
              busy={running === 'purchase'}
              onPress={() => start('purchase')}
            />
          )}
          <Button
            variant={billing ? 'plain' : 'tonal'}
            label={t('plan.paywall.restore')}
            busy={running === 'restore'}
            onPress={() => start('restore')}
          />
        </>
      ) : (
        <>
          <Button label={t('plan.paywall.signIn')} onPress={() => router.push('/sign-in')} />
          <Text color="secondary" align="center">
            {t('plan.paywall.signInFirst')}
          </Text>
        </>
      )}
    </Column>
  );
}
