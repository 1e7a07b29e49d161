import type { ReactNode } from 'react';
import { PaneScreen } from '@/components/panes/PaneScreen';
import { SessionPane } from '@/components/panes/SessionPane';
import { t } from '@/i18n';

export default function SessionRoute(): ReactNode {
  return <PaneScreen title={t('session.session')} pane={SessionPane} />;
}
