import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import { Column, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  onBack?(): void;
  /** A cross in place of the arrow, for a screen that lies over the tabs or a pane beside a list. */
  modal?: boolean;
  title?: string;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function TopBar({ onBack, modal, title, children }: TopBarProps): ReactNode {
  return (
    <Row padX="xs" gap="xs" style={styles.bar}>
      {onBack && (
        <IconButton
          icon={modal ? 'close' : 'chevron-back'}
          label={modal ? t('common.close') : t('common.back')}
          onPress={onBack}
        />
      )}
      <Column fill>
        {title !== undefined && (
          <Text variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: size.target + space.lg } });
