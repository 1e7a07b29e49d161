import { createContext, use } from 'react';
import type { User } from '@/domain/api';
import type { Accounts } from '@/services/account/accounts';
import { WELCOMED } from '@/services/account/slots';
import type { Account } from '@/services/account/workspace';
import type { Api } from '@/services/api';
import { useSlot } from './notebook';

interface AccountContextValue {
  accounts: Accounts;
  account: Account | undefined;
  oldCopy: User | undefined;
}

export const AccountContext = createContext<AccountContextValue | undefined>(undefined);

/** Signing in and out. */
export function useAccounts(): Accounts {
  const context = use(AccountContext);
  if (!context) throw new Error('No workspace is open');
  return context.accounts;
}

export function useAccount(): User | undefined {
  return use(AccountContext)?.account?.user;
}

export function useApi(): Api | undefined {
  return use(AccountContext)?.account?.api;
}

/** Whether the device holds a copy from an earlier account with the same address. */
export function useHasOldCopy(): boolean {
  return use(AccountContext)?.oldCopy !== undefined;
}

/** True on a first run and after signing out, until the DJ signs in or continues offline. */
export function useNeedsWelcome(): boolean {
  const welcomed = useSlot(WELCOMED);
  return useAccount() === undefined && !welcomed;
}
