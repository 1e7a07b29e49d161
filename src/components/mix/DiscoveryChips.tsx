import type { ReactNode } from 'react';
import { PoolChip } from '@/components/playlists/PoolChip';
import { attempt, Pill, Row } from '@/components/ui';
import { t } from '@/i18n';
import { useDiscoveryChoice } from '@/state/discoveryChoice';

export function DiscoveryChips(): ReactNode {
  const { anyKey, playlistId, choose } = useDiscoveryChoice();
  return (
    <Row wrap gap="sm" padX="lg">
      <Pill
        role="checkbox"
        label={t('mix.discovered.anyKey')}
        selected={anyKey}
        onPress={() => attempt(() => choose({ anyKey: !anyKey }))}
      />
      <PoolChip
        playlistId={playlistId}
        onChange={(id) => attempt(() => choose({ playlistId: id }))}
      />
    </Row>
  );
}
