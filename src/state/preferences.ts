import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_TOLERANCE } from '@/domain/tempo';

/** Choices that belong to this device, whoever is signed in. */
export interface Preferences {
  theme: 'system' | 'dark' | 'light';
  bpmTolerance: number;
  lookAhead: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ theme: 'system', bpmTolerance: DEFAULT_TOLERANCE, lookAhead: false }),
    { name: 'blendline:preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function setPreferences(choice: Partial<Preferences>): void {
  usePreferences.setState(choice);
}

export function useTolerance(): number {
  return usePreferences((preferences) => preferences.bpmTolerance);
}
