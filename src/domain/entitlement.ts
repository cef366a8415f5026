/** The identifier of the non-consumable product in both stores. */
export const PRO_PRODUCT_ID = 'cubicwire_pro';

export interface Entitlement {
  pro: boolean;
  productId: string;
  /** ISO 8601 time of the store's last answer; null if the store has never answered. */
  verifiedAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  productId: PRO_PRODUCT_ID,
  verifiedAt: null,
};

export function createVerifiedEntitlement(isPro: boolean): Entitlement {
  return { pro: isPro, productId: PRO_PRODUCT_ID, verifiedAt: new Date().toISOString() };
}
