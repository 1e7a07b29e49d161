import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { Library } from '@/domain/library';
import type { SetDraft } from '@/domain/setDraft';
import { SET_LENGTH_RANGE, totalSeconds } from '@/domain/sets';
import { trackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { formatTitle } from '@/i18n/format';
import { useLibrary } from '@/state/notebook';

function describeStop(library: Library, { brief, steps, outcome }: SetDraft): string | undefined {
  const tracks = steps.map(({ trackId }) => trackRef(library, trackId).track);
  const last = tracks.at(-1);
  if (!last || !outcome || outcome.stop === 'length') return undefined;

  const reached = t(`build.reached.${brief.length.unit}`, {
    count: tracks.length,
    minutes: Math.round(totalSeconds(tracks) / 60),
    amount: brief.length.amount,
  });
  const closed =
    last.id === brief.closingTrackId && ['nothingFits', 'noTempo'].includes(outcome.stop);
  const why = t(`build.stop.${closed ? 'noLongerWay' : outcome.stop}`, {
    name: formatTitle(last),
    max: SET_LENGTH_RANGE.max,
  });
  return `${reached} ${why}`;
}

/** Why the generator stopped short, and what it could not do as asked. */
export function OutcomeNotices({ draft }: { draft: SetDraft }): ReactNode {
  const library = useLibrary();
  const stop = describeStop(library, draft);
  return (
    <>
      {stop !== undefined && <Notice tone="warning" message={stop} />}
      {draft.outcome?.caveats.map(({ kind, trackId }) => (
        <Notice
          key={kind + trackId}
          tone="warning"
          message={t(`build.caveat.${kind}`, {
            name: formatTitle(trackRef(library, trackId).track),
            tolerance: draft.brief.tolerance,
          })}
        />
      ))}
    </>
  );
}
