import type { ReactNode } from 'react';
import type { ReplacedEdit } from '@/database/replacedEdits';
import { t } from '@/i18n';
import { formatDay, joinFacts } from '@/i18n/format';
import { dismissReplaced, reinstate } from '@/services/sync/review';
import { useLibrary, useNotebook } from '@/state/notebook';
import { Button, Card, Column, Divider, Row, Text, useAction } from '../ui';
import { differencesOf, nameOf } from './describeVersion';

const SIDES = ['replaced', 'inUse'] as const;

export function ReplacedEditCard({ edit }: { edit: ReplacedEdit }): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const { run, busy } = useAction();
  const differences = differencesOf(library, edit.change);

  return (
    <Card gap="md">
      <Column>
        <Text variant="row" numberOfLines={2}>
          {nameOf(library, edit.change)}
        </Text>
        <Text color="secondary">
          {joinFacts(t(`sync.entity.${edit.change.entity}`), formatDay(edit.replacedAt))}
        </Text>
      </Column>
      <Divider />
      {differences.length === 0 ? (
        <Text color="secondary">{t('sync.replaced.same')}</Text>
      ) : (
        <Row gap="md" align="flex-start">
          {SIDES.map((side) => (
            <Column fill key={side}>
              <Text variant="label" color={side === 'replaced' ? 'accent' : 'secondary'}>
                {t(`sync.replaced.side.${side}`)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {differences.map((difference) => (
        <Row key={difference.label} gap="md" align="flex-start">
          {SIDES.map((side) => (
            <Column fill key={side}>
              <Text variant="caption" color="secondary">
                {difference.label}
              </Text>
              <Text selectable>{difference[side]}</Text>
            </Column>
          ))}
        </Row>
      ))}
      <Row wrap gap="sm" justify="flex-end">
        <Button
          variant="plain"
          label={t('common.dismiss')}
          onPress={() => run(() => dismissReplaced(notebook, edit), t('sync.replaced.dismissed'))}
        />
        <Button
          variant="tonal"
          label={t('sync.replaced.use')}
          busy={busy}
          onPress={() => run(() => reinstate(notebook, edit), t('sync.replaced.used'))}
        />
      </Row>
    </Card>
  );
}
