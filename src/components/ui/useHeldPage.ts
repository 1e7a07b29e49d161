import { useFocusEffect } from 'expo-router';
import { holdPageExit } from '@/platform/pageExit';

/** While there is typed text to lose, a browser asks before a reload and gives Back to `onBack`. */
export function useHeldPage(typed: boolean, onBack: () => void): void {
  useFocusEffect(() => (typed ? holdPageExit(onBack) : undefined));
}
