import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { goBack, useHeldPage } from '@/components/ui';
import { DiscardDialog } from './DiscardDialog';

/** While `active`, asks before the screen is left: by a button, a gesture, Back or a reload. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  useHeldPage(active, goBack);

  return (
    held && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    )
  );
}
