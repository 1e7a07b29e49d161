import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Omit<ListRowProps, 'icon' | 'onPress' | 'role'> {
  checked: boolean;
  onChange(checked: boolean): void;
  role?: 'checkbox' | 'radio';
}

const ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export function CheckRow(props: CheckRowProps): ReactNode {
  const { checked, onChange, role = 'checkbox', ...row } = props;
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      icon={checked ? ICONS[role].on : ICONS[role].off}
      iconColor={checked && !row.disabled ? 'accent' : 'faint'}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
