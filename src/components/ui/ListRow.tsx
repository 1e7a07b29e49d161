import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type ColorName } from '@/theme';
import { Column } from './Box';
import { Icon, type IconName } from './Icon';
import { RowFrame, type RowFrameProps } from './RowFrame';
import { Text } from './Text';

export interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  color?: ColorName;
  /** A short fact at the far end. */
  value?: string;
  /** Marks a row that leads to another screen. */
  chevron?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, iconColor, color, value, chevron, ...frame } = props;
  const ink = frame.disabled ? 'faint' : color;
  return (
    <RowFrame {...frame}>
      {icon && <Icon name={icon} size={22} color={iconColor ?? ink} />}
      <Column fill style={styles.text}>
        <Text variant="row" color={ink} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && <Text color="secondary">{subtitle}</Text>}
      </Column>
      {value !== undefined && (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {chevron && <Icon name="chevron-forward" size={16} color="faint" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: space.sm + space.xxs },
  value: { maxWidth: '45%' },
});
