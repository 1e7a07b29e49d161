import { useMutation } from '@tanstack/react-query';
import { describeAccountError } from '@/i18n/accountErrors';
import { useAction } from '../ui';

interface ServerCall {
  call(work: () => Promise<void>): void;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
}

/** An action whose failure stands beside its field. */
export function useServerCall(): ServerCall {
  const { run } = useAction();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
  });
  return {
    call: (work) => void run(() => mutateAsync(work).catch(() => undefined)),
    busy: isPending,
    error: error ? describeAccountError(error) : undefined,
    clearError: () => error && reset(),
  };
}
