import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { createStore } from 'zustand';
import { usePreferences } from '@/state/preferences';
import { PALETTES, type Palette, type Scheme } from './colors';

function currentScheme(): Scheme {
  const { theme } = usePreferences.getState();
  if (theme !== 'system') return theme;
  return Appearance.getColorScheme() === 'light' ? 'light' : 'dark';
}

// Every piece of text reads this, so one store listens to the system for all of them.
const scheme = createStore<Scheme>((set) => {
  const refresh = (): void => set(currentScheme(), true);
  Appearance.addChangeListener(refresh);
  usePreferences.subscribe(refresh);
  return currentScheme();
});

export function useScheme(): Scheme {
  return useSyncExternalStore(scheme.subscribe, scheme.getState);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}
