import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/components/ui';
import { genreIndex } from '@/domain/genres';
import type { NumberRange, TrackFilters } from '@/domain/search';
import { BPM_RANGE } from '@/domain/tempo';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';
import { useFromLibrary } from '@/state/notebook';
import { space } from '@/theme';
import { BpmFilter } from './BpmFilter';
import { FilterChip } from './FilterChip';
import { GenreFilter } from './GenreFilter';
import { KeyFilter } from './KeyFilter';
import { SortDialog } from './SortDialog';

function formatRange({ min = BPM_RANGE.min, max = BPM_RANGE.max }: NumberRange): string {
  if (max === BPM_RANGE.max) return t('library.filter.from', { min });
  if (min === BPM_RANGE.min) return t('library.filter.upTo', { max });
  return t('library.filter.between', { min, max });
}

/** A filter that only Insights sets, so that here it can only be removed. */
function RemovableChip({
  filter,
  value,
}: {
  filter: keyof TrackFilters;
  value: string;
}): ReactNode {
  const changeFilters = useFilters((state) => state.changeFilters);
  return (
    <Pill
      selected
      icon="close"
      label={value}
      aria-label={t('library.filter.remove', { value })}
      onPress={() => changeFilters({ [filter]: undefined })}
    />
  );
}

export function FilterChips(): ReactNode {
  const { genreIds = [], keys = [], bpm, energy, missing } = useFilters((state) => state.filters);
  const sort = useFilters((state) => state.sort);
  const genres = useFromLibrary(genreIndex).byId;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {missing && <RemovableChip filter="missing" value={t(`library.filter.missing.${missing}`)} />}
      {energy !== undefined && (
        <RemovableChip filter="energy" value={t('common.energyOf', { energy })} />
      )}
      <FilterChip
        name={t('library.filter.genre')}
        values={genreIds.flatMap((id) => genres.get(id)?.name ?? [])}
        Chooser={GenreFilter}
      />
      <FilterChip name={t('library.filter.key')} values={keys} Chooser={KeyFilter} />
      <FilterChip
        name={t('common.bpm')}
        values={bpm ? [formatRange(bpm)] : []}
        Chooser={BpmFilter}
      />
      <FilterChip
        name={t('library.sort.label')}
        icon="swap-vertical"
        values={[t(`library.sort.${sort.by}`)]}
        Chooser={SortDialog}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs + space.xxs },
});
