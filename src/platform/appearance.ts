import { Appearance } from 'react-native';

export type ApplyTheme = (choice: 'system' | 'dark' | 'light', ground: string) => void;

/** Has the system draw its own parts (keyboard, tab bar, pickers) in the chosen theme. */
export const applyTheme: ApplyTheme = (choice) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
