import { attempt } from '@/components/ui';
import { hapticTick } from '@/platform/haptics';
import { playTrack } from '@/services/sessions';
import { useNotebook } from '@/state/notebook';

/** Marks a track as now playing, and tells whether that was stored. */
export function usePlay(): (trackId: string) => Promise<boolean> {
  const notebook = useNotebook();
  return (trackId) =>
    attempt(async () => {
      if (await playTrack(notebook, trackId)) hapticTick();
    });
}
