import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { keepAwake } from '@/platform/keepAwake';
import { useOpenSession } from '@/state/nowPlaying';

/** Keeps the screen on while the calling route is in view and a session is open. */
export function useBoothAwake(): void {
  const tag = useId();
  const inView = useIsFocused();
  const live = useOpenSession() !== undefined;
  useEffect(() => (inView && live ? keepAwake(tag) : undefined), [inView, live, tag]);
}
