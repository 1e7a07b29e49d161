import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { t } from '@/i18n';
import { BpmField } from './BpmField';
import { EnergyField } from './EnergyField';
import { FormText } from './FormText';
import { GenreField } from './GenreField';
import { KeyField } from './KeyField';
import type { FormFieldProps, TrackFormValues } from './trackForm';

interface TrackFieldsProps extends FormFieldProps {
  autoFocus: boolean;
  onFocusField(name: keyof TrackFormValues): void;
  onSubmit(): void;
}

const NAME = { autoCapitalize: 'words', autoCorrect: false } as const;

export function TrackFields(props: TrackFieldsProps): ReactNode {
  const { control, autoFocus, onFocusField, onSubmit } = props;

  /** Enter saves in a browser. A phone has no Tab key, so there it leads to the next field. */
  function leadingTo(next?: keyof TrackFormValues): FormFieldProps & TextInputProps {
    if (Platform.OS === 'web')
      return { control, blurOnSubmit: false, onSubmitEditing: () => onSubmit() };
    if (!next) return { control, enterKeyHint: 'done' };
    return {
      control,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => onFocusField(next),
    };
  }

  const fields = {
    title: { ...NAME, ...leadingTo('artist'), autoFocus },
    artist: { ...NAME, ...leadingTo('bpm') },
    bpm: leadingTo('camelotKey'),
    key: leadingTo(),
    mood: leadingTo('durationSeconds'),
    duration: leadingTo('notes'),
  };
  return (
    <>
      <FormText name="title" label={t('track.field.title')} {...fields.title} />
      <FormText name="artist" label={t('track.field.artist')} {...fields.artist} />
      <BpmField {...fields.bpm} />
      <KeyField {...fields.key} />
      <EnergyField control={control} />
      <GenreField control={control} />
      <FormText name="mood" label={t('track.field.mood')} {...fields.mood} />
      <FormText
        name="durationSeconds"
        label={t('track.field.duration')}
        hint={t('track.editor.durationExample')}
        keyboardType="numbers-and-punctuation"
        {...fields.duration}
      />
      <FormText multiline name="notes" label={t('track.field.notes')} control={control} />
    </>
  );
}
