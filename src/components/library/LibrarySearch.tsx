import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SearchField } from '@/components/ui';
import { prepareSearch } from '@/domain/searchText';
import { sortedEntries } from '@/domain/trackOrder';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';
import { useNotebook } from '@/state/notebook';
import { space } from '@/theme';

export function LibrarySearch(): ReactNode {
  const notebook = useNotebook();
  const { text, sort, setText } = useFilters((state) => state);
  return (
    <Column padX="lg" style={styles.bar}>
      <SearchField
        placeholder={t('track.search')}
        value={text}
        onChangeText={setText}
        onFocus={() => prepareSearch(sortedEntries(notebook.getState().library, sort))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: space.md } });
