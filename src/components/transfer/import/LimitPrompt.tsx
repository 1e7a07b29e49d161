import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { t } from '@/i18n';
import { freeRoom, limitAhead } from '@/services/import/plan';
import { usePlan } from '@/state/notebook';
import type { PreviewTab } from './ImportPreview';
import type { Preview } from './usePreview';

const COUNTED = {
  track: 'common.tracks',
  transition: 'common.matches',
  playlist: 'transfer.playlist',
} as const;

interface LimitPromptProps {
  preview: Preview;
  onOpenTab(tab: PreviewTab): void;
}

/** Over a free limit, offers Pro or a smaller choice. */
export function LimitPrompt({ preview: { plan, choose }, onOpenTab }: LimitPromptProps): ReactNode {
  const entity = usePlan() === 'free' && limitAhead(plan);
  if (!entity) return null;
  const wanted = t(COUNTED[entity], { count: plan.growth[entity] });

  function startChoosing(): void {
    if (entity === 'track') choose({ everything: false, ticks: new Map() });
    const playlists = plan.lists.filter((list) => list.entity === 'playlist');
    onOpenTab(entity === 'playlist' || playlists.length > 1 ? 'playlist' : 'tracks');
  }

  return (
    <Notice
      tone="warning"
      message={t('transfer.limit.message', { wanted, room: freeRoom(plan, entity) })}
    >
      {plan.choices.everything && entity !== 'transition' && (
        <Button variant="plain" label={t('transfer.limit.choose')} onPress={startChoosing} />
      )}
      <Button
        variant="tonal"
        label={t('transfer.limit.upgrade')}
        onPress={() => router.navigate(`/paywall?limit=${entity}`)}
      />
    </Notice>
  );
}
