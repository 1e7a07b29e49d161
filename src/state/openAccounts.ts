import { tokens } from '@/platform/tokens';
import { createAccounts, type Accounts } from '@/services/account/accounts';
import { forgetNowPlaying } from '@/services/sessionCopy';
import type { Services } from './services';

// Open databases outlive the screens, which mount again when the app recovers from an error.
const opened = new WeakMap<Services, Accounts>();

/** The accounts on this device. The first call sets the library loading. */
export function openAccounts(services: Services): Accounts {
  let accounts = opened.get(services);
  if (!accounts) {
    accounts = createAccounts({ ...services, tokens, fetch, forget: forgetNowPlaying });
    opened.set(services, accounts);
    void accounts.open();
  }
  return accounts;
}
