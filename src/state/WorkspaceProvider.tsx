import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from './account';
import { NotebookContext } from './notebook';
import { openAccounts } from './openAccounts';
import { useServices } from './services';
import { useKeepSynced } from './useKeepSynced';

interface WorkspaceProviderProps {
  children: ReactNode;
  renderLoading(ownerId: string | undefined): ReactNode;
  renderFailure(error: unknown, retry: () => void): ReactNode;
}

/** Opens the notebook of whoever uses this device, provides it to the app, and keeps it synced. */
export function WorkspaceProvider(props: WorkspaceProviderProps): ReactNode {
  const accounts = openAccounts(useServices());
  const state = useStore(accounts);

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
