import { shallow } from 'zustand/vanilla/shallow';
import { guideProgress, guideSteps, type Guide, type GuideSource } from '@/domain/following';
import { addMs } from '@/domain/time';
import { resolveTrackId } from '@/domain/tracks';
import type { Notebook } from './notebook';
import { GUIDES, writeToSession } from './sessions';

type GuideKind = GuideSource['kind'];

/** Replaces the guide of its kind, and puts the other aside: a set waits while a route is played. */
export function follow(notebook: Notebook, source: GuideSource): Promise<void> {
  return writeToSession(notebook, (edit, open) => {
    const playing = open?.entries.at(-1);
    const [playingId, firstId] = [playing, guideSteps(edit.library, source)[0]].map(
      (step) => step && resolveTrackId(edit.library, step.trackId),
    );
    // What is playing counts only if the guide starts with it.
    const since = playing && addMs(playing.playedAt, playingId === firstId ? 0 : 1);
    const guides = edit.get(GUIDES) ?? [];
    const underWay = guides.find(
      (guide) =>
        shallow(guide.source, source) &&
        guideProgress(edit.library, guide, open?.entries ?? []).next,
    );
    const others = guides
      .filter((guide) => guide.source.kind !== source.kind)
      .map((guide) => ({ ...guide, left: true }));
    edit.set(GUIDES, [{ ...(underWay ?? { source, since }), left: false }, ...others]);
  });
}

function changeGuides(notebook: Notebook, change: (guides: Guide[]) => Guide[]): Promise<void> {
  return notebook.write((edit) => edit.set(GUIDES, change(edit.get(GUIDES) ?? [])));
}

export function leaveGuide(notebook: Notebook): Promise<void> {
  return changeGuides(notebook, (guides) => guides.map((guide) => ({ ...guide, left: true })));
}

export function rejoinGuide(notebook: Notebook, kind: GuideKind): Promise<void> {
  return changeGuides(notebook, (guides) =>
    guides.map((guide) => ({ ...guide, left: guide.source.kind !== kind })),
  );
}

export function dropGuide(notebook: Notebook, kind: GuideKind): Promise<void> {
  return changeGuides(notebook, (guides) => guides.filter(({ source }) => source.kind !== kind));
}
