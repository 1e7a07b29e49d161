import type { ReactNode } from 'react';
import { RankingScreen } from '@/components/insights/RankingScreen';

export default function MostPlayedRoute(): ReactNode {
  return <RankingScreen name="played" />;
}
