import { useEffect, useEffectEvent } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

const layout = { x: 0, y: 0, width: 390, height: 2000 };

export function LaidOutScrollView(props: ScrollViewProps) {
  const layOut = useEffectEvent(() =>
    props.onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent),
  );
  useEffect(() => void layOut(), []);
  return <ScrollView {...props} />;
}
