import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

export type ListProps<T> = LegendListProps<T> & { ref?: Ref<LegendListRef> };

const PHONE_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** A list of any length. Its rows are recycled, so they must keep no state of their own. */
export function List<T>(props: ListProps<T>): ReactNode {
  return (
    <LegendList
      recycleItems
      // The compiler renews `renderItem` exactly when something that it reads has changed.
      extraData={props.renderItem}
      {...(Platform.OS !== 'web' && PHONE_KEYBOARD)}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
