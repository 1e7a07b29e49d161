import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Menu } from '../Menu';

interface MoveMenuProps {
  name: string;
  index: number;
  count: number;
  onMove(to: number): void;
  onClose(): void;
}

export function MoveMenu({ name, index, count, onMove, onClose }: MoveMenuProps): ReactNode {
  const moves = [
    { label: t('common.reorder.up'), icon: 'chevron-up', to: Math.max(0, index - 1) },
    { label: t('common.reorder.down'), icon: 'chevron-down', to: Math.min(count - 1, index + 1) },
    { label: t('common.reorder.top'), icon: 'arrow-up', to: 0 },
    { label: t('common.reorder.bottom'), icon: 'arrow-down', to: count - 1 },
  ] as const;
  const items = moves.map(({ to, ...move }) => ({
    ...move,
    disabled: to === index,
    onPress: () => onMove(to),
  }));
  return <Menu title={name} items={items} onClose={onClose} />;
}
