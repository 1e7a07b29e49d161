import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on until the returned function is called. A refusal only lets it dim. */
export function keepAwake(tag: string): () => void {
  let taken: Promise<void>;
  const take = (): void => {
    taken = activateKeepAwakeAsync(tag).catch(() => undefined);
  };

  take();
  // A browser drops the lock whenever its page is hidden.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && take());
  return () => {
    returns.remove();
    taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
