import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, Icon, RowFrame, Text } from '@/components/ui';
import { t } from '@/i18n';

/** The ad that ships: Blendline's own, for Pro. It is bundled, so it needs no network. */
export function HouseBanner(): ReactNode {
  return (
    <RowFrame background="panel" onPress={() => router.push('/paywall')}>
      <Icon name="infinite" size={24} color="accent" />
      <Column fill padY="xs">
        <Text variant="strong" numberOfLines={1}>
          {t('plan.banner.title')}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {t('plan.banner.body')}
        </Text>
      </Column>
      <Text variant="label" color="faint">
        {t('plan.banner.mark')}
      </Text>
    </RowFrame>
  );
}
