import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenSession } from '@/state/nowPlaying';

export default function Launch(): ReactNode {
  const live = useOpenSession() !== undefined;
  return <Redirect href={live ? '/mix' : '/library'} />;
}
