import { Publisher } from './Publisher';
import {
  createVerifiedEntitlement,
  PRO_PRODUCT_ID,
  type Entitlement,
} from '../src/domain/entitlement';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type Product,
} from '../src/services/Billing';
import type { Network } from '../src/services/Network';

/** A store with one account and a fixed price. Its public fields set its behavior. */
export class FakeBilling extends Publisher<Entitlement> implements Billing {
  isOwned = false;
  isAvailable = true;
  delayMs = 0;
  buyErrorCode: BillingErrorCode | null = null;
  private readonly network: Network;

  constructor(network: Network) {
    super();
    this.network = network;
  }

  async getProduct(): Promise<Product> {
    await this.waitForResponse();
    return { productId: PRO_PRODUCT_ID, priceString: '$2.99' };
  }

  async buy(): Promise<Entitlement> {
    await this.waitForResponse();
    if (this.buyErrorCode) throw new BillingError(this.buyErrorCode);
    this.completePurchase();
    return createVerifiedEntitlement(true);
  }

  async restore(): Promise<Entitlement> {
    const entitlement = createVerifiedEntitlement(this.isOwned);
    await this.waitForResponse();
    return entitlement;
  }

  /** Completes a purchase outside any request, as when a pending payment clears. */
  completePurchase(): void {
    this.isOwned = true;
    this.publishEvent(createVerifiedEntitlement(true));
  }

  private async waitForResponse(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isAvailable || !(await this.network.checkIsOnline()))
      throw new BillingError('unavailable');
  }
}
