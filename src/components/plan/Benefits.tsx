import type { ReactNode } from 'react';
import { Spine } from '@/components/music';
import { Column, Text } from '@/components/ui';
import { FREE_LIMITS, LIMITED_ENTITIES } from '@/domain/limits';
import { t } from '@/i18n';

export function Benefits(): ReactNode {
  const benefits = [
    ...LIMITED_ENTITIES.map((entity) => ({
      title: t(`plan.paywall.benefit.${entity}`),
      hint: t('plan.paywall.benefit.insteadOf', { limit: FREE_LIMITS[entity] }),
    })),
    { title: t('plan.paywall.benefit.noAds'), hint: t('plan.paywall.benefit.noAdsHint') },
  ];
  return (
    <Column>
      {benefits.map(({ title, hint }, at) => (
        <Spine
          key={title}
          dot="accent"
          above={at > 0 ? 'proven' : undefined}
          below={at < benefits.length - 1 ? 'proven' : undefined}
        >
          <Column padY="sm">
            <Text variant="heading">{title}</Text>
            <Text color="secondary">{hint}</Text>
          </Column>
        </Spine>
      ))}
    </Column>
  );
}
