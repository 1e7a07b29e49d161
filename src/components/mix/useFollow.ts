import { attempt, useOpenTab } from '@/components/ui';
import type { GuideSource } from '@/domain/following';
import { follow } from '@/services/following';
import { useNotebook } from '@/state/notebook';

interface Follow {
  followSet(setId: string): Promise<void>;
  /** `trackIds` start with the track that is playing. */
  followRoute(trackIds: string[]): Promise<void>;
}

/** Pins a saved set or a route at the top of Mix, and goes there. Nothing is logged until Play. */
export function useFollow(): Follow {
  const notebook = useNotebook();
  const openTab = useOpenTab();

  async function start(source: GuideSource): Promise<void> {
    if (await attempt(() => follow(notebook, source))) openTab('mix');
  }

  return {
    followSet: (setId) => start({ kind: 'set', setId }),
    followRoute: (trackIds) => start({ kind: 'route', trackIds }),
  };
}
