import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Pill, type IconName } from '@/components/ui';
import { t } from '@/i18n';

interface FilterChipProps {
  name: string;
  /** What is chosen. The chip shows the first, and counts the rest. */
  values: readonly string[];
  icon?: IconName;
  /** The dialog that the chip opens. */
  Chooser: ComponentType<{ onClose(): void }>;
}

export function FilterChip({ name, values, icon, Chooser }: FilterChipProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [first, ...others] = values;
  const label =
    first && others.length > 0
      ? t('library.filter.andMore', { first, count: others.length })
      : first;
  return (
    <>
      <Pill
        label={label ?? name}
        aria-label={label && t('library.filter.chosen', { name, value: label })}
        icon={icon}
        dropdown={!icon}
        selected={label !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && <Chooser onClose={() => setOpen(false)} />}
    </>
  );
}
