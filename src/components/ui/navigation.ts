import { router, useSegments, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened straight from its address. */
export function goBack(fallback: Href = '/library'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens Track Detail on the stack of the tab in view. */
export function useOpenTrack(): (trackId: string) => void {
  const segments: string[] = useSegments();
  const tab = segments[1] ?? 'library';
  return (trackId) => router.push(`/${tab}/track/${trackId}`);
}
