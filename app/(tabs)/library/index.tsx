import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { segmentNamed } from '@/components/library/segments';

export default function LibraryRoute(): ReactNode {
  const { segment, selected } = useLocalSearchParams<{ segment?: string; selected?: string }>();
  return <LibraryScreen segment={segmentNamed(segment)} selectedId={selected} />;
}
