import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Notebook } from '@/services/notebook';
import { useNotebook, useNotebookState } from '@/state/notebook';

const PAGE = 20;

interface QueueList<Item> {
  items: Item[];
  count: number;
  /** Absent when all are shown. */
  showMore?(): void;
}

/** Reads a list that lives on disk, again whenever its length changes. */
export function useQueueList<Item>(
  kind: 'failed' | 'replaced',
  load: (notebook: Notebook, limit: number) => Promise<Item[]>,
): QueueList<Item> {
  const notebook = useNotebook();
  const count = useNotebookState(({ queue }) => queue[kind]);
  const [limit, setLimit] = useState(PAGE);
  const { data = [] } = useQuery({
    queryKey: [kind, notebook.deviceId, count, limit],
    queryFn: () => load(notebook, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { items: data, count, showMore: count > limit ? () => setLimit(limit + PAGE) : undefined };
}
