import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { IconButton } from './IconButton';
import { Menu, type MenuProps } from './Menu';

/** The three dots of a screen. A list keeps one `Menu` for all its rows instead. */
export function MenuButton(menu: Pick<MenuProps, 'title' | 'items'>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
