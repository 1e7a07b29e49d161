import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useFontScale } from '@/theme';
import { Spine } from '../music';
import { Column, Text } from '../ui';

interface StepProps {
  status: 'done' | 'active' | 'waiting';
  place?: 'first' | 'last';
  title: string;
  detail?: string;
  children?: ReactNode;
}

const TITLE_COLORS = { done: 'secondary', active: 'text', waiting: 'faint' } as const;
const TITLE_MIDDLE = 12;

/** As in a set, the line is solid as far as things are certain, and dashed beyond. */
export function Step({ status, place, title, detail, children }: StepProps): ReactNode {
  const above = status === 'waiting' ? 'guess' : 'proven';
  const below = status === 'done' ? 'proven' : 'guess';
  return (
    <Spine
      above={place === 'first' ? undefined : above}
      below={place === 'last' ? undefined : below}
      dot={status === 'waiting' ? 'faint' : 'accent'}
      dotAt={TITLE_MIDDLE * useFontScale()}
    >
      <Column gap="md" style={place !== 'last' && styles.spaced}>
        <Column>
          <Text variant="heading" color={TITLE_COLORS[status]} role="heading" aria-level={2}>
            {title}
          </Text>
          {!!detail && <Text color={status === 'waiting' ? 'faint' : 'secondary'}>{detail}</Text>}
        </Column>
        {status === 'active' && children}
      </Column>
    </Spine>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.lg + space.xs } });
