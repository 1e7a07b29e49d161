import type { ReactNode } from 'react';
import { PaneScreen } from '@/components/panes/PaneScreen';
import { SetPane } from '@/components/panes/SetPane';
import { t } from '@/i18n';

export default function SetRoute(): ReactNode {
  return <PaneScreen title={t('set.title')} pane={SetPane} />;
}
