import type { ReactNode } from 'react';
import { attempt, Pill } from '@/components/ui';
import type { TrackFacts } from '@/domain/tracks';
import { t } from '@/i18n';
import { deleteMatches, saveMatch } from '@/services/matches';
import { useNotebook } from '@/state/notebook';

interface SaveMatchPillProps {
  from: TrackFacts;
  to: TrackFacts;
  /** In place of "Save as match", for a pill that is alone on its screen. */
  label?: string;
}

export function SaveMatchPill({ from, to, label }: SaveMatchPillProps): ReactNode {
  const notebook = useNotebook();

  function save(): void {
    const pair = { fromTrackId: from.id, toTrackId: to.id };
    void attempt(async () => {
      await saveMatch(notebook, pair);
      return () => deleteMatches(notebook, [pair]);
    }, t('mix.saved'));
  }

  return label === undefined ? (
    <Pill
      label={t('mix.save')}
      aria-label={t('mix.saveNamed', { name: to.title })}
      onPress={save}
    />
  ) : (
    <Pill icon="checkmark" color="accent" label={label} onPress={save} />
  );
}
