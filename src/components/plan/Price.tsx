import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, Card, Notice, Pill, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import { useOffer } from '@/state/billing';

// A store shows a subscription only beside its terms and privacy policy.
const LEGAL_PAGES = (['terms', 'privacy'] as const).flatMap((page) => {
  const url: unknown = Constants.expoConfig?.extra?.[`${page}Url`];
  return typeof url === 'string' ? [{ page, url }] : [];
});

/** The store's own price and terms. */
export function Price(): ReactNode {
  const { data: offer, isError, refetch } = useOffer();
  if (!offer) {
    return isError ? (
      <Notice tone="warning" message={t('plan.paywall.noPrice')}>
        <Button variant="tonal" label={t('common.retry')} onPress={() => refetch()} />
      </Notice>
    ) : (
      <Notice message={t('plan.paywall.loadingPrice')} />
    );
  }

  const { price, period } = offer;
  return (
    <Card gap="xxs">
      <Text variant="figure" color="accent">
        {period
          ? t(`plan.paywall.price.${period.unit}`, { price, count: period.count })
          : t('plan.paywall.price.once', { price })}
      </Text>
      {period && <Text color="secondary">{t('plan.paywall.renews')}</Text>}
      <Row wrap gap="sm">
        {LEGAL_PAGES.map(({ page, url }) => (
          <Pill key={page} label={t(`plan.paywall.${page}`)} onPress={() => Linking.openURL(url)} />
        ))}
      </Row>
    </Card>
  );
}
