import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PaneScreen } from '@/components/panes/PaneScreen';
import { TrackPane } from '@/components/panes/TrackPane';
import { trackRef } from '@/domain/tracks';
import { formatTitle } from '@/i18n/format';
import { useFromLibrary } from '@/state/notebook';

export default function TrackRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = useFromLibrary((library) => formatTitle(trackRef(library, id).track));
  return <PaneScreen title={title} pane={TrackPane} />;
}
