import { useFocusEffect } from 'expo-router';
import { Platform } from 'react-native';

/** In a browser, calls `onSlash` when "/" is pressed outside a field on the screen in view. */
export function useSlashKey(onSlash: () => void): void {
  useFocusEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => {
      if (event.key !== '/' || (event.target as Element).matches('input, textarea')) return;
      event.preventDefault();
      onSlash();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  });
}
