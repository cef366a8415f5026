import type { Entitlement } from '../domain/entitlement';

export interface Product {
  productId: string;
  priceString: string;
}

export type BillingErrorCode = 'cancelled' | 'pending' | 'unavailable';

export class BillingError extends Error {
  override name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request did not complete: code=${code}`, options);
    this.code = code;
  }
}

/** The store's one-time Pro purchase. Requests reject with `BillingError` and have no timeout. */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Resolves with Pro once the purchase completes, or if the account already owns it. */
  buy(): Promise<Entitlement>;
  /** Resolves with what the account owns. Offline, a store can answer from a stale cache. */
  restore(): Promise<Entitlement>;
  /**
   * Reports every owned purchase, including one that completed late or while the app was closed.
   * It never reports `pro: false`. Returns the unsubscribe function.
   */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
