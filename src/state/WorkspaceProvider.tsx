import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { openNotebook, type Notebook } from '@/services/notebook';
import { NotebookContext } from './notebook';
import { useServices } from './services';

interface WorkspaceProviderProps {
  children: ReactNode;
  renderLoading(ownerId: string | undefined): ReactNode;
  renderFailure(error: unknown, retry: () => void): ReactNode;
}

/** Opens this device's notebook and provides it to the app. */
export function WorkspaceProvider(props: WorkspaceProviderProps): ReactNode {
  const { databases, clock, newId } = useServices();
  const [queryClient] = useState(() => new QueryClient());
  const [notebook, setNotebook] = useState<Notebook>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (failure) return;
    databases
      .open('blendline.db')
      .then((connection) => openNotebook({ connection, clock, newId }))
      .then(setNotebook, (error: unknown) => setFailure({ error }));
  }, [databases, clock, newId, failure]);

  if (failure) return props.renderFailure(failure.error, () => setFailure(undefined));
  if (!notebook) return props.renderLoading(undefined);
  return (
    <QueryClientProvider client={queryClient}>
      <NotebookContext value={notebook}>{props.children}</NotebookContext>
    </QueryClientProvider>
  );
}
