import type { ReactNode } from 'react';
import { describeProven } from '@/components/sets/describeSet';
import { StepRow } from '@/components/sets/StepRow';
import { Button, Column, Row, Text } from '@/components/ui';
import { placeSteps, summarizeSet } from '@/domain/sets';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';

interface RouteCardProps {
  number: number;
  /** From the playing track to the target. */
  trackIds: readonly string[];
  onFollow(): void;
}

export function RouteCard({ number, trackIds, onFollow }: RouteCardProps): ReactNode {
  const library = useLibrary();
  const tolerance = useTolerance();
  const steps = placeSteps(
    library,
    trackIds.map((trackId) => ({ trackId })),
    tolerance,
  );
  const summary = summarizeSet(steps);
  const ahead = steps.slice(1);
  return (
    <Column testID="route" gap="xs" padY="md">
      <Row gap="sm" padX="lg">
        <Column fill>
          <Text variant="label" color="accent" role="heading" aria-level={3}>
            {t('set.route.number', { number })}
          </Text>
          <Text variant="heading">
            {joinFacts(
              t('set.route.steps', { count: summary.transitions }),
              describeProven(summary),
            )}
          </Text>
        </Column>
        <Button
          variant={number === 1 ? 'primary' : 'tonal'}
          label={t('set.route.follow')}
          aria-label={t('set.route.followSpoken', { number })}
          onPress={onFollow}
        />
      </Row>
      <Column>
        {ahead.map((placed, at) => (
          <StepRow key={placed.step.trackId} placed={placed} departure={ahead[at + 1]?.arrival} />
        ))}
      </Column>
    </Column>
  );
}
