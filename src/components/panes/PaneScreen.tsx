import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { goBack, Screen } from '@/components/ui';

/** A detail pane is a whole screen on a phone, and stands beside its list on a tablet. */
export interface PaneProps {
  id: string;
  onClose(): void;
}

interface PaneScreenProps {
  title: string;
  pane: ComponentType<PaneProps>;
}

/** A pane as the screen of an `[id]` route. */
export function PaneScreen({ title, pane: Pane }: PaneScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={title}>
      <Pane key={id} id={id} onClose={goBack} />
    </Screen>
  );
}
