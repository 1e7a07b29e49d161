import Constants from 'expo-constants';
import type { Billing } from '@/domain/billing';
import { findAppStoreModule, type AppStoreModule } from '../../modules/app-store';

export function appStoreBilling(store: AppStoreModule, productId: string): Billing {
  const currentEntitlement: Billing['currentEntitlement'] = async () =>
    (await store.latest(productId)) ?? undefined;
  return {
    offer: () => store.product(productId),
    purchase: (accountId) => store.purchase(productId, accountId),
    restore: () => store.sync().then(currentEntitlement),
    currentEntitlement,
    finish: (transactionId) => store.finish(transactionId),
    onUpdate(listener) {
      const subscription = store.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}

/** The store that sells Pro on this device, if there is one. */
export function deviceBilling(): Billing | undefined {
  const store = findAppStoreModule();
  const productId: unknown = Constants.expoConfig?.extra?.proProductId;
  return store && typeof productId === 'string' ? appStoreBilling(store, productId) : undefined;
}
