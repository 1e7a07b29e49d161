import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/ui';
import { tappedBpm, withTap } from '@/domain/tapTempo';
import { t } from '@/i18n';
import { formatBpm } from '@/i18n/format';
import { useServices } from '@/state/services';
import { FormText } from './FormText';
import type { FormFieldProps } from './trackForm';

export function BpmField({ control, ...input }: FormFieldProps & TextInputProps): ReactNode {
  const { clock } = useServices();
  const { field } = useController({ control, name: 'bpm' });
  const [taps, setTaps] = useState<readonly number[]>([]);

  function tap(): void {
    const next = withTap(taps, clock());
    const bpm = tappedBpm(next);
    setTaps(next);
    if (bpm !== undefined) field.onChange(formatBpm(bpm));
  }

  return (
    <FormText
      control={control}
      name="bpm"
      label={t('common.bpm')}
      inputMode="decimal"
      hint={taps.length > 0 ? t('track.editor.keepTapping') : t('track.editor.bpmHint')}
      trailing={
        <Button variant="tonal" icon="pulse" label={t('track.editor.tapTempo')} onPress={tap} />
      }
      {...input}
    />
  );
}
