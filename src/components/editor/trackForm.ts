import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { readKey } from '@/domain/keySpelling';
import { trackSchema } from '@/domain/records';
import { readDecimal } from '@/domain/tempo';
import { readSeconds } from '@/formats/values';
import { t } from '@/i18n';
import { formatClock } from '@/i18n/format';
import type { TrackDetails } from '@/services/tracks';

/** Text that stands for an optional value: `read` interprets it, and `rule` holds its limits. */
function typedAs<T>(
  rule: z.ZodType<T | undefined>,
  read: (text: string) => T | undefined,
  unreadable: string,
): z.ZodType<T | undefined, string> {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || read(text) !== undefined, unreadable)
    .transform<unknown>(read)
    .pipe(rule);
}

// A bare "6" could mean minutes or seconds. Record sleeves often print "6.30".
function readLength(text: string): number | undefined {
  return /^\d+([:.][0-5]\d){1,2}$/.test(text) ? readSeconds(text.replaceAll('.', ':')) : undefined;
}

const { shape } = trackSchema;

export const typedBpmSchema = typedAs(shape.bpm, readDecimal, t('common.field.number'));

export const trackFormSchema = z.object({
  title: shape.title,
  artist: shape.artist.unwrap(),
  bpm: typedBpmSchema,
  camelotKey: typedAs(shape.camelotKey, readKey, t('track.editor.keyInvalid')),
  energy: typedAs(shape.energy, readDecimal, t('common.field.number')),
  genreId: z.string().transform((id) => id || undefined),
  mood: shape.mood.unwrap(),
  durationSeconds: typedAs(
    shape.durationSeconds,
    (text) => shape.durationSeconds.safeParse(readLength(text)).data,
    t('track.editor.durationInvalid'),
  ),
  notes: shape.notes.unwrap(),
});

/** Every field as text, which is empty for no value. */
export type TrackFormValues = z.input<typeof trackFormSchema>;

export interface FormFieldProps {
  control: Control<TrackFormValues, unknown, z.output<typeof trackFormSchema>>;
}

export function formValuesOf(track: Partial<TrackDetails> = {}): TrackFormValues {
  const { durationSeconds: seconds } = track;
  return {
    title: track.title ?? '',
    artist: track.artist ?? '',
    bpm: String(track.bpm ?? ''),
    camelotKey: track.camelotKey ?? '',
    energy: String(track.energy ?? ''),
    genreId: track.genreId ?? '',
    mood: track.mood ?? '',
    durationSeconds: seconds ? formatClock(Math.max(seconds, 1) * 1000) : '',
    notes: track.notes ?? '',
  };
}
