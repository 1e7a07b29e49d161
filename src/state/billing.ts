import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Offer } from '@/domain/billing';
import { HOUR_MS } from '@/domain/time';
import { reportEntitlement, submitReceipt, type Buyer } from '@/services/billing/purchases';
import { useAccount, useApi } from './account';
import { useNotebook } from './notebook';
import { useServices } from './services';

const RESEND_MS = 15_000;

export const STORE_REPORT = ['storeReport'] as const;

export function useBuyer(): Buyer | undefined {
  const { billing } = useServices();
  const notebook = useNotebook();
  const accountId = useAccount()?.id;
  const api = useApi();
  return billing && api && accountId ? { accountId, billing, api, notebook } : undefined;
}

export function useOffer(): UseQueryResult<Offer> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offer'],
    queryFn: billing ? () => billing.offer() : skipToken,
    networkMode: 'always',
    retry: false,
  });
}

/** Passes the store's renewals, refunds and approvals on until the server has answered. */
export function useStoreUpdates(): void {
  const buyer = useBuyer();
  const { refetch } = useQuery({
    queryKey: [...STORE_REPORT, buyer?.accountId],
    queryFn: buyer ? () => reportEntitlement(buyer) : skipToken,
    refetchInterval: ({ state }) => state.data === 'unconfirmed' && RESEND_MS,
    staleTime: HOUR_MS,
    networkMode: 'always',
  });

  useEffect(
    () =>
      buyer?.billing.onUpdate(async (receipt) => {
        if ((await submitReceipt(buyer, receipt)) === 'unconfirmed') await refetch();
      }),
    [buyer, refetch],
  );
}
