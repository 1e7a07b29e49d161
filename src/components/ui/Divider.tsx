import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme';

export function Divider({ vertical }: { vertical?: boolean }): ReactNode {
  const { line } = useColors();
  return <View style={[{ backgroundColor: line }, vertical ? { width: 1 } : { height: 1 }]} />;
}
