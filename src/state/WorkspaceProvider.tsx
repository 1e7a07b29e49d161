import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { tokens } from '@/platform/tokens';
import { createAccounts, type Accounts } from '@/services/account/accounts';
import { forgetNowPlaying } from '@/services/sessionCopy';
import { AccountContext } from './account';
import { NotebookContext } from './notebook';
import { useServices, type Services } from './services';
import { useKeepSynced } from './useKeepSynced';

interface WorkspaceProviderProps {
  children: ReactNode;
  renderLoading(ownerId: string | undefined): ReactNode;
  renderFailure(error: unknown, retry: () => void): ReactNode;
}

// Open databases outlive the provider, which mounts again when the app recovers from an error.
const accountsByServices = new WeakMap<Services, Accounts>();

function accountsOf(services: Services): Accounts {
  const accounts =
    accountsByServices.get(services) ??
    createAccounts({ ...services, tokens, fetch, forget: forgetNowPlaying });
  accountsByServices.set(services, accounts);
  return accounts;
}

/** Opens the notebook of whoever uses this device, provides it to the app, and keeps it synced. */
export function WorkspaceProvider(props: WorkspaceProviderProps): ReactNode {
  const accounts = accountsOf(useServices());
  const state = useStore(accounts);

  useEffect(() => void accounts.open(), [accounts]);
  useKeepSynced(state.status === 'open' ? state.workspace.account?.sync : undefined);

  if (state.status === 'starting') return null;
  if (state.status === 'loading') return props.renderLoading(state.ownerId);
  if (state.status === 'failed') return props.renderFailure(state.error, accounts.open);

  const { notebook, queryClient, account } = state.workspace;
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={{ accounts, account, oldCopy: state.oldCopy }}>
        <NotebookContext value={notebook}>{props.children}</NotebookContext>
      </AccountContext>
    </QueryClientProvider>
  );
}
