import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Column, EmptyState, Scroll } from '@/components/ui';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import type { ImportResult } from '@/services/import/store';
import { describeExtras } from './counts';

interface ImportDoneProps {
  result: ImportResult;
  onAgain(): void;
}

/** Closes Import, and leaves the Library beneath the screen that it opens. */
function leaveFor(href: Href | undefined): void {
  router.dismissTo('/library');
  if (href) router.push(href, { withAnchor: true });
}

export function ImportDone({ result, onAgain }: ImportDoneProps): ReactNode {
  const { newTracks, lists } = result;
  const only = lists.length === 1 ? lists[0] : undefined;
  const facts = joinFacts(
    newTracks > 0 && t('common.tracks', { count: newTracks }),
    ...describeExtras(result),
  );
  const ways = [
    lists.some(({ entity }) => entity === 'session') && {
      label: t('transfer.done.proposals'),
      href: '/library/proposals',
    },
    only && {
      label: t(`transfer.done.open.${only.entity}`),
      href: `/library/${only.entity}/${only.id}`,
    },
    { label: t('transfer.done.library'), href: undefined },
  ].filter((way) => !!way);

  return (
    <Scroll role="status">
      <EmptyState
        icon="checkmark"
        title={t('transfer.done.title')}
        body={facts || t('transfer.done.restored')}
      >
        <Column fill gap="sm">
          {ways.map(({ label, href }, at) => (
            <Button
              key={label}
              variant={at === 0 ? 'primary' : 'tonal'}
              label={label}
              onPress={() => leaveFor(href)}
            />
          ))}
          <Button variant="plain" label={t('transfer.done.again')} onPress={onAgain} />
        </Column>
      </EmptyState>
    </Scroll>
  );
}
