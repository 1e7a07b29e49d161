import type { ReactNode } from 'react';
import { Column, Row } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'accent' },
  success: { icon: 'checkmark-circle-outline', color: 'fits' },
  warning: { icon: 'warning-outline', color: 'stretch' },
  error: { icon: 'alert-circle-outline', color: 'clash' },
} as const;

export interface NoticeProps {
  tone?: keyof typeof TONES;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', message, children }: NoticeProps): ReactNode {
  const { icon, color } = TONES[tone];
  return (
    <Card padX="md" gap="sm">
      <Row gap="sm" align="flex-start">
        <Icon name={icon} color={color} />
        <Column fill>
          <Text role={tone === 'error' ? 'alert' : 'status'}>{message}</Text>
        </Column>
      </Row>
      {children && (
        <Row wrap justify="flex-end" gap="sm">
          {children}
        </Row>
      )}
    </Card>
  );
}
