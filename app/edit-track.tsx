import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TrackEditor } from '@/components/editor/TrackEditor';
import { goBack, Screen } from '@/components/ui';
import { trackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { useNotebook } from '@/state/notebook';
import { useIsWide } from '@/theme';

export default function EditTrackRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const notebook = useNotebook();
  const wide = useIsWide();
  // Read once: nothing that syncs in meanwhile may take the form away.
  const [opened] = useState(() => (id ? trackRef(notebook.getState().library, id) : undefined));
  const title = opened ? t('track.editor.edit') : t('track.editor.new');

  function showTrack(savedId: string): void {
    const detail = wide ? `/library?selected=${savedId}` : `/library/track/${savedId}`;
    if (opened) return goBack(detail);
    goBack();
    router.navigate(detail, { withAnchor: !wide });
  }

  if (opened && opened.state !== 'live') return <Redirect href={`/library/track/${id}`} />;
  return (
    <Screen narrow title={title}>
      <TrackEditor title={title} track={opened?.track} onSaved={showTrack} onClose={goBack} />
    </Screen>
  );
}
