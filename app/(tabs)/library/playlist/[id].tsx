import type { ReactNode } from 'react';
import { PaneScreen } from '@/components/panes/PaneScreen';
import { PlaylistPane } from '@/components/panes/PlaylistPane';
import { t } from '@/i18n';

export default function PlaylistRoute(): ReactNode {
  return <PaneScreen title={t('playlist.playlist')} pane={PlaylistPane} />;
}
