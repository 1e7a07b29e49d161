import type { User } from '@/domain/api';
import { WELCOMED } from '@/services/account/slots';
import { useSlot } from './notebook';

export function useAccount(): User | undefined {
  return undefined;
}

/** True on a first run and after signing out, until the DJ signs in or continues offline. */
export function useNeedsWelcome(): boolean {
  const welcomed = useSlot(WELCOMED);
  return useAccount() === undefined && !welcomed;
}
