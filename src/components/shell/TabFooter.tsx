import { useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { LiveBar } from '@/components/mix/LiveBar';
import { useOpenSession } from '@/state/nowPlaying';
import { useServices } from '@/state/services';
import { UpdateBar } from './UpdateBar';

export function TabFooter(): ReactNode {
  const tab = useRoute().name;
  const live = useOpenSession() !== undefined;
  const { updates } = useServices();

  // Mix shows what is playing itself, and nothing interrupts it.
  if (tab === 'mix') return null;
  return live ? <LiveBar /> : updates && <UpdateBar updates={updates} />;
}
