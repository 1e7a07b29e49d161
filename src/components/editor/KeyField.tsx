import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, type TextInputProps } from 'react-native';
import { Button, Dialog } from '@/components/ui';
import { CamelotWheel } from '@/components/wheel/CamelotWheel';
import { readKey } from '@/domain/keySpelling';
import { t } from '@/i18n';
import { formatKeyName, joinFacts } from '@/i18n/format';
import { FormText } from './FormText';
import type { FormFieldProps } from './trackForm';

export function KeyField({ control, ...input }: FormFieldProps & TextInputProps): ReactNode {
  const { field } = useController({ control, name: 'camelotKey' });
  const [picking, setPicking] = useState(false);
  const key = readKey(field.value);

  function open(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function pick(spelling: string): void {
    setPicking(false);
    field.onChange(spelling);
  }

  return (
    <>
      <FormText
        control={control}
        name="camelotKey"
        label={t('track.field.key')}
        autoCorrect={false}
        hint={key ? joinFacts(key, formatKeyName(key)) : t('track.editor.keyExample')}
        trailing={
          <Button
            variant="tonal"
            icon="aperture-outline"
            label={t('track.editor.wheel')}
            onPress={open}
          />
        }
        {...input}
      />
      <Dialog
        visible={picking}
        title={t('track.editor.pickKey')}
        onClose={() => setPicking(false)}
        actions={
          key && <Button variant="plain" label={t('track.editor.noKey')} onPress={() => pick('')} />
        }
      >
        <CamelotWheel current={key} onPress={pick} />
      </Dialog>
    </>
  );
}
