import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { goBack } from '@/components/ui';
import { holdPageExit } from '@/platform/pageExit';
import { DiscardDialog } from './DiscardDialog';

/** While `active`, asks before the screen is left: by a button, a gesture, Back or a reload. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  useEffect(() => (active && inView ? holdPageExit(goBack) : undefined), [active, inView]);

  return (
    held && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    )
  );
}
