import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PriorityPicker } from '@/components/music';
import { Column, Divider, Icon, RowFrame, Text } from '@/components/ui';
import type { PlayedPair } from '@/domain/plays';
import { t } from '@/i18n';
import { space } from '@/theme';
import { PairName } from './PairName';

export interface Choice {
  chosen: boolean;
  priority: number;
}

interface TransitionChoiceProps {
  pair: PlayedPair & Choice & { saved: boolean };
  onChange(change: Partial<Choice>): void;
}

const ICON = 22;

export function TransitionChoice({ pair, onChange }: TransitionChoiceProps): ReactNode {
  const { saved, chosen, priority } = pair;
  return (
    <Column testID="transition">
      {saved ? (
        <RowFrame>
          <Icon name="checkmark-circle" size={ICON} color="fits" />
          <PairName pair={pair}>
            <Text variant="tag" color="fits">
              {t('session.transitions.saved', { priority })}
            </Text>
          </PairName>
        </RowFrame>
      ) : (
        <RowFrame
          role="checkbox"
          aria-checked={chosen}
          onPress={() => onChange({ chosen: !chosen })}
        >
          <Icon
            name={chosen ? 'checkbox' : 'square-outline'}
            size={ICON}
            color={chosen ? 'accent' : 'faint'}
          />
          <PairName pair={pair} />
        </RowFrame>
      )}
      {chosen && (
        <Column style={styles.priority}>
          <PriorityPicker value={priority} onChange={(value) => onChange({ priority: value })} />
        </Column>
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  priority: {
    paddingLeft: space.lg + ICON + space.md,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
});
