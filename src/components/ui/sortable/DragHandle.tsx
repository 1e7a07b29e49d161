import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { t } from '@/i18n';
import { IconButton } from '../IconButton';
import { onKeys } from '../onKeys';
import type { DragControls } from './useDrag';

interface DragHandleProps {
  name: string;
  index: number;
  controls: DragControls;
  onStep(by: number): void;
  onPress(): void;
}

interface PanHandlers {
  onDown(y: number): void;
  onLift(): void;
  onMove(y: number): void;
  onEnd(dropped: boolean): void;
}

function usePan({ onDown, onLift, onMove, onEnd }: PanHandlers): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onBegin(({ absoluteY }) => onDown(absoluteY))
    .onStart(() => onLift())
    .onUpdate(({ absoluteY }) => onMove(absoluteY))
    .onEnd((_event, dropped) => onEnd(dropped));
}

/** Drag it, press the arrow keys on it, or tap it for a menu of moves. */
export function DragHandle({ name, index, controls, onStep, onPress }: DragHandleProps): ReactNode {
  // A browser ends a drag with a click, which must not open the menu.
  const dragged = useRef(false);
  const downAt = useRef(0);
  const pan = usePan({
    onDown(y) {
      downAt.current = y;
      dragged.current = false;
    },
    onLift() {
      dragged.current = true;
      controls.begin(index);
    },
    onMove: (y) => controls.follow(y - downAt.current),
    onEnd: controls.end,
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two-outline"
          color="faint"
          label={t('common.reorder.handle', { name })}
          onPress={() => {
            if (!dragged.current) onPress();
            dragged.current = false;
          }}
          {...onKeys({ ArrowUp: () => onStep(-1), ArrowDown: () => onStep(1) })}
        />
      </View>
    </GestureDetector>
  );
}
