import type { ReactNode } from 'react';
import { Dialog, type DialogProps } from './Dialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export interface MenuProps extends Pick<DialogProps, 'visible' | 'title' | 'onClose'> {
  /** `false` leaves an item out. */
  items: readonly (MenuItem | false)[];
}

export function Menu({ items, ...dialog }: MenuProps): ReactNode {
  return (
    <Dialog flush {...dialog}>
      {items.map(
        (item) =>
          item && (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.hint}
              icon={item.icon}
              color={item.danger ? 'clash' : undefined}
              disabled={item.disabled}
              onPress={() => {
                dialog.onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </Dialog>
  );
}
