import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { t } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useSlashKey } from './useSlashKey';

interface SearchFieldProps extends Omit<InputProps, 'ref'> {
  value: string;
  onChangeText(text: string): void;
  /** Also the field's accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  useSlashKey(() => input.current?.focus());
  return (
    <Input
      ref={input}
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="faint"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
