import type { ReactNode } from 'react';
import { RankingScreen } from '@/components/insights/RankingScreen';

export default function TransitionsRoute(): ReactNode {
  return <RankingScreen name="transitions" />;
}
