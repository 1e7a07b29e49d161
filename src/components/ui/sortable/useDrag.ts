import type { LegendListRef, LegendListState } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Animated } from 'react-native';

export interface Drag {
  from: number;
  to: number;
}

export interface DragControls {
  begin(index: number): void;
  follow(distance: number): void;
  end(dropped: boolean): void;
}

interface Pointer extends Drag {
  rowHeight: number;
  /** Where the row's top was in the list's window when it was lifted. */
  startTop: number;
  distance: number;
  /** Where each row began before the drag reached it, so that rows of two heights cannot flicker. */
  tops: number[];
}

const EDGE = 40;
const MAX_SCROLL_STEP = 36;
const FRAME_MS = 16;

/** The row under `offset`, sought from the last one found so that a long list costs no more. */
function rowAt(list: LegendListState, offset: number, { to, tops }: Pointer): number {
  const topOf = (row: number): number => (tops[row] ??= list.positionAtIndex(row));
  let row = to;
  while (row > 0 && offset < topOf(row)) row -= 1;
  while (row < list.data.length - 1 && offset > topOf(row + 1)) row += 1;
  return row;
}

/** Follows a lifted row over a virtualised list, and scrolls the list at its edges. */
export function useDrag(
  list: RefObject<LegendListRef | null>,
  headerHeight: number,
  onMove: (from: number, to: number) => unknown,
): { drag: Drag | undefined; top: Animated.Value; controls: DragControls } {
  const [drag, setDrag] = useState<Drag>();
  const [top] = useState(() => new Animated.Value(0));
  const pointer = useRef<Pointer>(undefined);
  const scroller = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => () => clearInterval(scroller.current), []);

  function follow(distance: number): void {
    const state = list.current?.getState();
    const held = pointer.current;
    if (!state || !held) return;
    const lowest = state.scrollLength - held.rowHeight;
    const rowTop = Math.max(0, Math.min(lowest, held.startTop + distance));
    const to = rowAt(state, state.scroll - headerHeight + rowTop + held.rowHeight / 2, held);
    pointer.current = { ...held, distance, to };
    top.setValue(rowTop);
    if (to !== held.to) setDrag(pointer.current);
  }

  function scrollAtEdges(): void {
    const state = list.current?.getState();
    if (!state || !pointer.current) return;
    const { startTop, distance, rowHeight } = pointer.current;
    const above = distance < 0 ? EDGE - (startTop + distance) : 0;
    const below = distance > 0 ? startTop + distance + rowHeight + EDGE - state.scrollLength : 0;
    const depth = Math.max(above, below);
    if (depth <= 0) return;
    const step = Math.sign(distance) * Math.min(MAX_SCROLL_STEP, depth / 3);
    const offset = Math.max(0, state.scroll + step);
    void list.current?.scrollToOffset({ offset, animated: false });
    follow(distance);
  }

  function begin(from: number): void {
    const state = list.current?.getState();
    if (!state || pointer.current) return;
    const startTop = headerHeight + state.positionAtIndex(from) - state.scroll;
    pointer.current = {
      from,
      to: from,
      rowHeight: state.sizeAtIndex(from),
      startTop,
      distance: 0,
      tops: [],
    };
    scroller.current = setInterval(scrollAtEdges, FRAME_MS);
    top.setValue(startTop);
    setDrag(pointer.current);
  }

  async function end(dropped: boolean): Promise<void> {
    const held = pointer.current;
    pointer.current = undefined;
    clearInterval(scroller.current);
    // The rows keep their new places until the move is stored, so that they do not jump back.
    if (held && dropped && held.to !== held.from) await onMove(held.from, held.to);
    setDrag(undefined);
  }

  return { drag, top, controls: { begin, follow, end } };
}
