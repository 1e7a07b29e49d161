import { useEffect } from 'react';
import { keepSessionCopy } from '@/services/sessionCopy';
import { useNotebook } from './notebook';

/** Keeps the copy of the open session that the next launch starts from. */
export function useSessionCopy(): void {
  const notebook = useNotebook();
  useEffect(() => keepSessionCopy(notebook), [notebook]);
}
