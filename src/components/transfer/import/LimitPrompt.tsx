import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { t } from '@/i18n';
import type { PreviewTab } from './ImportPreview';
import { useLimitAhead } from './useLimitAhead';
import type { Preview } from './usePreview';

interface LimitPromptProps {
  preview: Preview;
  onOpenTab(tab: PreviewTab): void;
}

/** Over a free limit, offers Pro or a smaller choice. */
export function LimitPrompt({
  preview: { plan, tick, startFrom },
  onOpenTab,
}: LimitPromptProps): ReactNode {
  const limit = useLimitAhead(plan);
  // Once the user is choosing, it would come and go, and move the rows under their finger.
  if (!limit || !plan.choices.everything) return null;
  const { entity, message } = limit;

  function startChoosing(): void {
    const playlists = plan.lists
      .filter((list) => list.entity === 'playlist' && !list.stored)
      .map(({ item }) => item);
    if (entity === 'playlist') tick(playlists, false);
    else startFrom('nothing');
    onOpenTab(entity === 'playlist' || playlists.length > 1 ? 'playlist' : 'tracks');
  }

  return (
    <Notice tone="warning" message={message}>
      <Button variant="plain" label={t('transfer.limit.choose')} onPress={startChoosing} />
      <Button
        variant="tonal"
        label={t('transfer.limit.upgrade')}
        onPress={() => router.navigate(`/paywall?limit=${entity}`)}
      />
    </Notice>
  );
}
