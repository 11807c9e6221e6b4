export interface Product {
  id: string;
  period: 'monthly' | 'annual';
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
  displayMonthlyPrice: string;
  trialDayCount: number;
}

export interface Receipt {
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
}

export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the buyer cancels. The store binds the purchase to `accountId`. */
  purchase(productId: string, accountId: string): Promise<Receipt | null>;
  restore(): Promise<Receipt[]>;
}
