import type { Moment, Suggestion, Suggestions } from '@/domain/suggestions';
import { t } from '@/i18n';

type Item =
  | { kind: 'label'; title: string; aside: string | number }
  | { kind: 'remark'; text: string }
  | { kind: 'chips' }
  | { kind: 'more'; count: number; playingId: string }
  | { kind: 'row'; testID: string; suggestion: Suggestion };

export type SuggestionItem = Item & { key: string };

// Years of history must not push Discovered out of reach.
const PLAYED_AFTER_AT_FIRST = 3;

function rows(list: Suggestion[], testID: string, whenEmpty?: () => string): Item[] {
  if (list.length === 0 && whenEmpty) return [{ kind: 'remark', text: whenEmpty() }];
  return list.map((suggestion) => ({ kind: 'row', testID, suggestion }));
}

function whyNothingFits({ playing }: Moment, anyKey: boolean): string {
  if (!playing.bpm && !playing.camelotKey) return t('mix.discovered.unknown');
  return anyKey ? t('mix.discovered.noneInAnyKey') : t('mix.discovered.none');
}

/** The third row stays the third row under any labels, so a Play redraws rows and mounts few. */
function keyedByPlace(items: Item[]): SuggestionItem[] {
  const seen = { label: 0, remark: 0, chips: 0, more: 0, row: 0 };
  return items.map((item) => ({ ...item, key: `${item.kind}-${seen[item.kind]++}` }));
}

/** The three sections of Mix as one flat list. */
export function suggestionItems(
  moment: Moment,
  { matches, playedAfter, discovered }: Suggestions,
  { anyKey, unfolded }: { anyKey: boolean; unfolded: boolean },
): SuggestionItem[] {
  const playingId = moment.playing.id;
  const folded = !unfolded && playedAfter.length > PLAYED_AFTER_AT_FIRST + 1;
  const label = (title: string, aside: string | number): Item => ({
    kind: 'label',
    title,
    aside,
  });
  return keyedByPlace([
    label(t('mix.matches.title'), matches.length),
    ...rows(matches, 'match', () => t('mix.matches.none')),
    ...(playedAfter.length > 0 ? [label(t('mix.playedAfter'), playedAfter.length)] : []),
    ...rows(folded ? playedAfter.slice(0, PLAYED_AFTER_AT_FIRST) : playedAfter, 'played-after'),
    ...(folded ? [{ kind: 'more', count: playedAfter.length, playingId } as const] : []),
    label(t('mix.discovered.title'), t('mix.discovered.within', { tolerance: moment.tolerance })),
    { kind: 'chips' },
    ...rows(discovered, 'discovered', () => whyNothingFits(moment, anyKey)),
  ]);
}
