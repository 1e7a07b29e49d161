import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Choice, Field } from '@/components/ui';
import { ENERGY_RANGE } from '@/domain/records';
import { t } from '@/i18n';
import type { FormFieldProps } from './trackForm';

const LEVELS = Array.from({ length: ENERGY_RANGE.max }, (_, at) => String(at + 1)).map((level) => ({
  value: level,
  label: level,
  spoken: t('common.energyOf', { energy: level }),
}));

export function EnergyField({ control }: FormFieldProps): ReactNode {
  const { field } = useController({ control, name: 'energy' });
  const options = [...LEVELS, { value: '', label: t('track.editor.noEnergy') }];
  return (
    <Field label={t('common.energy')}>
      <Choice
        label={t('common.energy')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
