import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, Pill, Row } from '@/components/ui';
import { findGenre } from '@/domain/genres';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { GenrePicker } from './GenrePicker';
import type { FormFieldProps } from './trackForm';

export function GenreField({ control }: FormFieldProps): ReactNode {
  const { field } = useController({ control, name: 'genreId' });
  const [picking, setPicking] = useState(false);
  const genre = useFromLibrary((library) => findGenre(library, field.value));
  const name = t('track.field.genre');
  const value = genre?.name ?? t('track.editor.noGenre');
  return (
    <Field label={name}>
      <Row>
        <Pill
          dropdown
          label={value}
          aria-label={t('library.filter.chosen', { name, value })}
          selected={genre !== undefined}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && (
        <GenrePicker current={genre} onPick={field.onChange} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}
