import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, ListRow } from '@/components/ui';
import type { Library } from '@/domain/library';
import { t } from '@/i18n';
import { Hint } from './Hint';
import { RankedRow } from './RankedRow';
import { rankedKey, RANKINGS, type RankingName } from './rankings';

const SHOWN = 5;

/** The head of a ranking, and the way to the rest. */
export function RankingSection(props: { library: Library; name: RankingName }): ReactNode {
  const { library, name } = props;
  const items = RANKINGS[name].select(library);
  return (
    <Group title={t(`insights.${name}.title`)}>
      {items.length === 0 && <Hint text={t(`insights.${name}.none`)} />}
      {items.slice(0, SHOWN).map((item) => (
        <RankedRow key={rankedKey(item)} item={item} unit="plays" />
      ))}
      {items.length > SHOWN && (
        <ListRow
          chevron
          color="accent"
          title={t('insights.showAll', { total: items.length })}
          onPress={() => router.push(RANKINGS[name].href)}
        />
      )}
    </Group>
  );
}
