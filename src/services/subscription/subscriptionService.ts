import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RefusalReason } from '../../api/subscription';
import type { BillingService, Receipt } from '../../platform/billing';
import type { AccountScope } from '../account/accountScope';
import type { ProfileService } from '../account/profileService';
import type { Outbox } from '../outbox/outbox';
import { verifyReceipt } from './verifyReceipt';

export type PurchaseNotice = 'cancelled' | 'storeFailed' | 'nothingToRestore' | RefusalReason;

export interface SubscriptionState {
  /** The store's own sheet is open. */
  isStoreBusy: boolean;
  /** A stored receipt is waiting for the server's answer. */
  isChecking: boolean;
  /** Why the last purchase or restore gave no subscription. */
  notice: PurchaseNotice | null;
}

export interface SubscriptionService {
  store: StoreApi<SubscriptionState>;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  clearNotice(): void;
}

/** Receipts wait in the outbox until the server has answered, so a relaunch loses no purchase. */
export function createSubscriptionService(
  { api, device, accountId }: AccountScope,
  profile: ProfileService,
  outbox: Outbox,
): SubscriptionService {
  const store = createStore<SubscriptionState>(() => ({
    isStoreBusy: false,
    isChecking: false,
    notice: null,
  }));

  const receipts = outbox.createQueue<Receipt>({
    kind: 'receipt',
    async send(receipt) {
      const refusalReason = await verifyReceipt(api, receipt);
      await profile.refresh();
      // A restore can return an old expired receipt beside the current one.
      store.setState({ notice: profile.getEntitlements().isPro ? null : refusalReason });
    },
  });
  receipts.store.subscribe(({ entries }) =>
    store.setState({ isChecking: entries.some(({ errorCode }) => errorCode === null) }),
  );

  async function collectReceipts(
    requestReceipts: (billing: BillingService) => Promise<Receipt[]>,
    noticeWhenEmpty: PurchaseNotice,
  ): Promise<void> {
    if (!device.billing || store.getState().isStoreBusy) return;
    store.setState({ isStoreBusy: true, notice: null });
    try {
      const newReceipts = await requestReceipts(device.billing);
      for (const receipt of newReceipts)
        await receipts.enqueue(device.crypto.createUuid(), receipt);
      if (newReceipts.length === 0) store.setState({ notice: noticeWhenEmpty });
    } catch {
      store.setState({ notice: 'storeFailed' });
    } finally {
      store.setState({ isStoreBusy: false });
    }
  }

  return {
    store,
    purchaseProduct: (productId) =>
      collectReceipts(async (billing) => {
        const receipt = await billing.purchase(productId, accountId);
        return receipt ? [receipt] : [];
      }, 'cancelled'),
    restorePurchases: () => collectReceipts((billing) => billing.restore(), 'nothingToRestore'),
    clearNotice: () => store.setState({ notice: null }),
  };
}
