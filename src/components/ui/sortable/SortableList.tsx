import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radius, size, useColors } from '@/theme';
import { Icon } from '../Icon';
import { List } from '../List';
import { attempt } from '../useAction';
import { DragHandle } from './DragHandle';
import { MoveMenu } from './MoveMenu';
import { useDrag, type Drag } from './useDrag';

interface SortableListProps<T> {
  data: readonly T[];
  keyOf(item: T): string;
  /** Names a row's handle and its menu of moves. */
  nameOf(item: T): string;
  /** Draws a row with `handle` somewhere in it. */
  renderRow(item: T, index: number, handle: ReactNode): ReactNode;
  /** `to` is the row's place after the move. A failure is shown, and the row goes back. */
  onMove(from: number, to: number): unknown;
  estimatedRowHeight: number;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The row that a drop would put at `place`, if the drag has passed that place. */
function rowMovedTo(place: number, { from, to }: Drag): number | undefined {
  if (place < Math.min(from, to) || place > Math.max(from, to)) return undefined;
  return place === to ? from : place + Math.sign(to - from);
}

/** A list to reorder that stays virtualised, since a playlist can hold thousands of tracks. */
export function SortableList<T>(props: SortableListProps<T>): ReactNode {
  const { data, keyOf, nameOf, renderRow, onMove, estimatedRowHeight, header, footer } = props;
  const { raised } = useColors();
  const list = useRef<LegendListRef>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [menu, setMenu] = useState<{ name: string; index: number }>();

  const move = (from: number, to: number): unknown =>
    to >= 0 && to < data.length && attempt(() => onMove(from, to));
  const { drag, top, controls } = useDrag(list, headerHeight, move);
  const likenessOf = (index: number): ReactNode =>
    data[index] &&
    renderRow(
      data[index],
      index,
      <View style={styles.handleRoom}>
        <Icon name="reorder-two-outline" size={22} color="faint" />
      </View>,
    );

  // A list clips what leaves a row's place, so a place shows a likeness of the row that moved in.
  function renderPlace(item: T, index: number): ReactNode {
    const moved = drag && rowMovedTo(index, drag);
    const handle = (
      <DragHandle
        name={nameOf(item)}
        index={index}
        controls={controls}
        onStep={(by) => move(index, index + by)}
        onPress={() => setMenu({ name: nameOf(item), index })}
      />
    );
    return (
      <View>
        <View collapsable={false} style={moved !== undefined && [styles.unseen, styles.aside]}>
          {renderRow(item, index, handle)}
        </View>
        {moved !== undefined && (
          <View aria-hidden style={moved === drag?.from && styles.unseen}>
            {likenessOf(moved)}
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <List
        ref={list}
        data={data}
        keyExtractor={keyOf}
        estimatedItemSize={estimatedRowHeight}
        maintainVisibleContentPosition={false}
        // The lifted row holds the gesture, so it must not be recycled when it scrolls away.
        alwaysRender={{ indices: drag ? [drag.from] : [] }}
        ListHeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListFooterComponent={footer}
        renderItem={({ item, index }) => renderPlace(item, index)}
      />
      {drag && (
        <Animated.View
          aria-hidden
          style={[styles.floating, { backgroundColor: raised, transform: [{ translateY: top }] }]}
        >
          {likenessOf(drag.from)}
        </Animated.View>
      )}
      {menu && (
        <MoveMenu
          {...menu}
          count={data.length}
          onMove={(to) => move(menu.index, to)}
          onClose={() => setMenu(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  unseen: { opacity: 0 },
  aside: { position: 'absolute', left: 0, right: 0 },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    boxShadow: '0 6px 20px #00000040',
    pointerEvents: 'none',
  },
  handleRoom: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
