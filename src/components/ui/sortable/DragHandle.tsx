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

function usePan(
  index: number,
  controls: DragControls,
  onLift: (lifted: boolean) => void,
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onBegin(() => onLift(false))
    .onStart(() => {
      onLift(true);
      controls.begin(index);
    })
    .onUpdate(({ translationY }) => controls.follow(translationY))
    .onEnd((_event, dropped) => controls.end(dropped));
}

/** Drag it, press the arrow keys on it, or tap it for a menu of moves. */
export function DragHandle({ name, index, controls, onStep, onPress }: DragHandleProps): ReactNode {
  // A browser ends a drag with a click, which must not open the menu.
  const dragged = useRef(false);
  const pan = usePan(index, controls, (lifted) => (dragged.current = lifted));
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
