import { useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@/domain/time';
import { purgeExpired } from '@/services/purge';
import { useNotebook } from './notebook';

/** Purges at launch, then daily, and on waking if a day went by while the app slept. */
export function useDailyPurge(): void {
  const notebook = useNotebook();
  useQuery({
    queryKey: ['purge', notebook.deviceId],
    queryFn: () => purgeExpired(notebook).then(() => null),
    staleTime: DAY_MS,
    refetchInterval: DAY_MS,
    networkMode: 'always',
  });
}
