import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from './DiscardDialog';

/** While `active`, asks before the screen is left: by a button, a gesture, Back or a reload. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  return (
    held && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    )
  );
}
