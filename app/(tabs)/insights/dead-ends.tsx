import type { ReactNode } from 'react';
import { RankingScreen } from '@/components/insights/RankingScreen';

export default function DeadEndsRoute(): ReactNode {
  return <RankingScreen name="deadEnds" />;
}
