import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, Group, ListRow, ProgressBar, Row, Text } from '@/components/ui';
import { FREE_LIMITS, LIMITED_ENTITIES, usage } from '@/domain/limits';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { ENTITLEMENT } from '@/services/notebook';
import { useFromLibrary, usePlan, useSlot } from '@/state/notebook';

export function PlanSection(): ReactNode {
  const free = usePlan() === 'free';
  const until = useSlot(ENTITLEMENT)?.proExpiresAt;
  const counts = useFromLibrary(usage);
  const meters = LIMITED_ENTITIES.map((entity) => ({
    name: t(`plan.kind.${entity}`),
    used: counts[entity],
    limit: FREE_LIMITS[entity],
  }));
  const proHint = until ? t('plan.paidUntil', { date: formatDate(until) }) : t('plan.proHint');

  return (
    <Group title={t('plan.section')}>
      <ListRow
        chevron
        icon="infinite"
        iconColor={free ? undefined : 'accent'}
        title={free ? t('plan.free') : t('plan.pro')}
        subtitle={free ? t('plan.freeHint') : proHint}
        value={free ? t('plan.upgrade') : undefined}
        onPress={() => router.push('/paywall')}
      />
      <Column gap="md" padX="lg" padY="lg">
        {meters.map(({ name, used, limit }) => (
          <Column key={name} gap="xs">
            <Row wrap justify="space-between">
              <Text color="secondary">{name}</Text>
              <Text variant="strong">
                {free ? t('plan.usedOf', { used, limit }) : t('plan.used', { used })}
              </Text>
            </Row>
            {free && (
              <ProgressBar
                label={name}
                value={used / limit}
                color={used < limit ? 'accent' : 'stretch'}
              />
            )}
          </Column>
        ))}
        {free && meters.some(({ used, limit }) => used > limit) && (
          <Text color="secondary">{t('plan.overLimit')}</Text>
        )}
      </Column>
    </Group>
  );
}
