import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, goBack, Heading, Notice, Screen, Scroll, TopBar } from '@/components/ui';
import { FREE_LIMITS, LIMITED_ENTITIES } from '@/domain/limits';
import { t } from '@/i18n';
import { useAccount } from '@/state/account';
import { usePlan } from '@/state/notebook';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';

export function PaywallScreen(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const passed = LIMITED_ENTITIES.find((entity) => entity === limit);
  const owned = usePlan() === 'pro';
  const account = useAccount();
  return (
    <Screen narrow title={t('plan.pro')}>
      <TopBar modal onBack={goBack} />
      <Scroll form>
        <Heading
          hero
          eyebrow={t('plan.pro')}
          title={owned ? t('plan.paywall.ownedTitle') : t('plan.paywall.title')}
          subtitle={owned ? t('plan.paywall.ownedSubtitle') : t('plan.paywall.subtitle')}
        />
        {passed && !owned && (
          <Notice
            tone="warning"
            message={t(`plan.paywall.limit.${passed}`, { limit: FREE_LIMITS[passed] })}
          />
        )}
        <Benefits />
        {owned ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <Checkout key={account?.id} />
        )}
      </Scroll>
    </Screen>
  );
}
