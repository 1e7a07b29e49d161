import type { ReactNode } from 'react';
import { Choice } from '@/components/ui';
import { PRIORITY_RANGE } from '@/domain/records';
import { t } from '@/i18n';

interface PriorityPickerProps {
  value: number;
  onChange(priority: number): void;
}

export function PriorityPicker(props: PriorityPickerProps): ReactNode {
  const options = Array.from({ length: PRIORITY_RANGE.max }, (_, at) => ({
    value: at + 1,
    label: String(at + 1),
    spoken: t('common.priorityOf', { priority: at + 1 }),
  }));
  return <Choice label={t('common.priority')} options={options} {...props} />;
}
