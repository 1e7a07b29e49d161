import type { Change } from '@/domain/changes';
import { differingFields, isDeleted } from '@/domain/conflicts';
import { findGenre } from '@/domain/genres';
import { findVersion, type Library } from '@/domain/library';
import type { Records, SetStep } from '@/domain/records';
import { trackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { en } from '@/i18n/en';
import { formatDate, formatTime, formatTitle, MISSING } from '@/i18n/format';

type AnyFields = Partial<
  Records['track'] & Records['transition'] & Records['session'] & Records['sessionEntry']
>;
type NamedField = keyof typeof en.sync.field;

const STEPS_SHOWN = 3;

const titleOf = (library: Library, trackId: string): string =>
  formatTitle(trackRef(library, trackId).track);

/** What the DJ calls the record. A tombstone borrows the name of the version in use. */
export function nameOf(library: Library, version: Change): string {
  const inUse = findVersion(library, version.entity, version.payload.id);
  const fields: AnyFields = { ...inUse?.payload, ...version.payload };
  const { title, name, fromTrackId, toTrackId, trackId, startedAt } = fields;
  if (fromTrackId && toTrackId) {
    return `${titleOf(library, fromTrackId)} → ${titleOf(library, toTrackId)}`;
  }
  if (trackId) return titleOf(library, trackId);
  return title ?? name ?? (startedAt ? formatDate(startedAt) : t('common.deletedForever'));
}

/** A list's length, and its tracks from where it first parts from the other. */
function describeList(library: Library, list: (string | SetStep)[], other: typeof list): string {
  const [lines = [], otherLines = []] = [list, other].map((steps) =>
    steps.map((step) => {
      if (typeof step === 'string') return titleOf(library, step);
      return titleOf(library, step.trackId) + (step.note ? ` (${step.note})` : '');
    }),
  );
  const from = lines.findIndex((line, at) => line !== otherLines[at]);
  const shown = from < 0 ? [] : lines.slice(from, from + STEPS_SHOWN);
  const numbered = shown.map((line, at) => `${from + at + 1}. ${line}`);
  return [t('common.tracks', { count: list.length }), ...numbered].join('\n');
}

function describeField(library: Library, field: NamedField, of: Change, beside: Change): string {
  if (field === 'deletedAt')
    return t(isDeleted(of) ? 'sync.replaced.deleted' : 'sync.replaced.kept');
  const value: unknown = Reflect.get(of.payload, field);
  if (value === undefined) return MISSING;
  if (Array.isArray(value)) return describeList(library, value, Reflect.get(beside.payload, field));
  const text = String(value);
  if (field === 'genreId') return findGenre(library, text)?.name ?? MISSING;
  return field === 'endedAt' ? `${formatDate(text)}, ${formatTime(text)}` : text;
}

export interface Difference {
  label: string;
  replaced: string;
  inUse: string;
}

/** How a replaced version differs from the one in use, in the fields that a DJ would know. */
export function differencesOf(library: Library, replaced: Change): Difference[] {
  const inUse = findVersion(library, replaced.entity, replaced.payload.id);
  if (!inUse) return [];
  const whole = replaced.op === 'upsert' && inUse.op === 'upsert';
  const fields = whole
    ? differingFields(replaced, inUse).filter((field) => field !== 'deletedAt')
    : [];
  if (isDeleted(replaced) !== isDeleted(inUse)) fields.push('deletedAt');
  return (Object.keys(en.sync.field) as NamedField[])
    .filter((field) => fields.includes(field))
    .map((field) => ({
      label: t(`sync.field.${field}`),
      replaced: describeField(library, field, replaced, inUse),
      inUse: describeField(library, field, inUse, replaced),
    }));
}
