import type { BillingService, Product, Receipt } from '../../src/platform/billing';

/** `invalid` yields a receipt that the server refuses; `failed` is an error from the store. */
export type BillingOutcome = 'purchased' | 'cancelled' | 'invalid' | 'failed';

const PRODUCTS: Product[] = [
  {
    id: 'legato.pro.annual',
    period: 'annual',
    displayPrice: '€29.99',
    displayMonthlyPrice: '€2.50',
    trialDayCount: 7,
  },
  {
    id: 'legato.pro.monthly',
    period: 'monthly',
    displayPrice: '€3.99',
    displayMonthlyPrice: '€3.99',
    trialDayCount: 0,
  },
];

export class FakeBilling implements BillingService {
  readonly managementUrl = 'https://store.example/subscriptions';
  /** Applies to one purchase, then returns to `purchased`. */
  nextOutcome: BillingOutcome = 'purchased';
  isStoreReachable = true;
  /** What `restore` returns. */
  readonly receipts: Receipt[] = [];

  async getProducts(): Promise<Product[]> {
    this.assertStoreReachable();
    return PRODUCTS;
  }

  async purchase(productId: string, accountId: string): Promise<Receipt | null> {
    this.assertStoreReachable();
    const outcome = this.nextOutcome;
    this.nextOutcome = 'purchased';
    if (outcome === 'cancelled') return null;
    if (outcome === 'failed') throw new Error(`The store declined the purchase of ${productId}`);
    if (outcome === 'invalid') return { store: 'apple', receipt: `invalid:${Date.now()}` };

    const transactionId = `${accountId}-${Date.now()}-${this.receipts.length}`;
    const receipt: Receipt = { store: 'apple', receipt: `fake:${productId}:${transactionId}` };
    this.receipts.push(receipt);
    return receipt;
  }

  async restore(): Promise<Receipt[]> {
    this.assertStoreReachable();
    return [...this.receipts];
  }

  private assertStoreReachable(): void {
    if (!this.isStoreReachable) throw new Error('The store is unreachable');
  }
}
