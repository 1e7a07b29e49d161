import type { ReactNode } from 'react';
import { Column, SectionLabel, Text } from '@/components/ui';

/** A labelled piece of text, or nothing where the track has none. */
export function TrackNote({ title, text }: { title: string; text: string | undefined }): ReactNode {
  if (text === undefined) return null;
  return (
    <Column padX="lg">
      <SectionLabel flush title={title} />
      <Text selectable>{text}</Text>
    </Column>
  );
}
