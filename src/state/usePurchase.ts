import { useMutation, useQueryClient } from '@tanstack/react-query';
import { purchasePro, restorePurchases, type PurchaseOutcome } from '@/services/billing/purchases';
import { planOf } from '@/services/notebook';
import { STORE_REPORT, useBuyer } from './billing';
import { useNotebook } from './notebook';
import { useSyncNow } from './sync';

export type PaywallAction = 'purchase' | 'restore';
export type PaywallOutcome = PurchaseOutcome | 'unreachable';

interface Purchase {
  start(action: PaywallAction): void;
  running: PaywallAction | undefined;
  outcome: PaywallOutcome | undefined;
}

export function usePurchase(): Purchase {
  const buyer = useBuyer();
  const notebook = useNotebook();
  const syncNow = useSyncNow();
  const queries = useQueryClient();

  const { mutate, isPending, variables, data } = useMutation({
    async mutationFn(action: PaywallAction): Promise<PaywallOutcome> {
      if (buyer) return action === 'purchase' ? purchasePro(buyer) : restorePurchases(buyer);
      // With no store here, restoring is asking for the account's plan, which every pull carries.
      if (!(await syncNow())) return 'unreachable';
      return planOf(notebook.getState().values) === 'pro' ? 'pro' : 'none';
    },
    onSuccess(outcome) {
      if (outcome === 'unconfirmed') void queries.invalidateQueries({ queryKey: STORE_REPORT });
    },
    networkMode: 'always',
  });

  return {
    start(action) {
      if (!isPending) mutate(action);
    },
    running: isPending ? variables : undefined,
    outcome: data,
  };
}
