import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { AppState } from 'react-native';

import { type Billing, BillingError, type Product } from './Billing';
import { hasErrorCode, runStoreRequest } from './runStoreRequest';
import { createVerifiedEntitlement, type Entitlement, PRO_PRODUCT_ID } from '../domain/entitlement';

type EntitlementListener = (entitlement: Entitlement) => void;

interface Subscription {
  remove(): void;
}

function isOwnedPro(purchase: Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return (
    purchase.productId === PRO_PRODUCT_ID && purchase.purchaseState === 'purchased' && !isRevoked
  );
}

function isPendingPro(purchase: Purchase): boolean {
  return purchase.productId === PRO_PRODUCT_ID && purchase.purchaseState === 'pending';
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function fetchProProduct(): Promise<Product> {
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  // For an unknown product, the App Store returns no entry and Google Play one without a price.
  const priceString = products?.[0]?.displayPrice;
  if (!priceString) throw new BillingError('unavailable');
  return { productId: PRO_PRODUCT_ID, priceString };
}

async function requestProPurchase(): Promise<Purchase[]> {
  const result = await requestPurchase({
    type: 'in-app',
    request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
  });
  return result ? [result].flat() : [];
}

/** Billing through the App Store and Google Play. */
export function createStoreBilling(): Billing {
  const listeners = new Set<EntitlementListener>();
  const finishedPurchaseIds = new Set<string>();
  let activePurchaseRequest: Promise<Purchase[]> | null = null;

  /** Google Play refunds a purchase left unfinished for 3 days. The next query retries a failure. */
  function finishPurchase(purchase: Purchase): void {
    if (isAcknowledged(purchase) || finishedPurchaseIds.has(purchase.id)) return;
    finishedPurchaseIds.add(purchase.id);
    finishTransaction({ purchase, isConsumable: false }).catch(() => {
      finishedPurchaseIds.delete(purchase.id);
    });
  }

  function deliverPurchase(purchase: Purchase): void {
    if (!isOwnedPro(purchase)) return;
    finishPurchase(purchase);
    listeners.forEach((listener) => listener(createVerifiedEntitlement(true)));
  }

  /** Delivers `purchases` and returns their entitlement. Throws if Pro is only pending. */
  function processPurchases(purchases: Purchase[]): Entitlement {
    purchases.forEach(deliverPurchase);
    const isPro = purchases.some(isOwnedPro);
    if (!isPro && purchases.some(isPendingPro)) throw new BillingError('pending');
    return createVerifiedEntitlement(isPro);
  }

  /** Concurrent callers share one request, because Google Play rejects a second one. */
  function openPurchaseSheet(): Promise<Purchase[]> {
    activePurchaseRequest ??= requestProPurchase().finally(() => {
      activePurchaseRequest = null;
    });
    return activePurchaseRequest;
  }

  /** Settles with the first outcome, whether it arrives as an event or from the request itself. */
  function runPurchaseFlow(): Promise<Purchase[]> {
    const subscriptions: Subscription[] = [];
    return new Promise<Purchase[]>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener((purchase) => {
          if (isOwnedPro(purchase) || isPendingPro(purchase)) resolve([purchase]);
        }),
        purchaseErrorListener(reject),
      );
      openPurchaseSheet().then((purchases) => {
        // iOS emits a transaction only once, so a repurchase can appear in this result alone.
        // Android resolves with an empty list on failure and emits the error.
        if (purchases.length > 0) resolve(purchases);
      }, reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  async function buyPro(): Promise<Entitlement> {
    const purchases = await runPurchaseFlow().catch((error: unknown) => {
      // This code does not distinguish a paid purchase from a pending one; the query does.
      if (hasErrorCode(error, ErrorCode.AlreadyOwned)) return getAvailablePurchases();
      throw error;
    });
    const entitlement = processPurchases(purchases);
    if (!entitlement.pro) throw new BillingError('unavailable');
    return entitlement;
  }

  async function restorePro(): Promise<Entitlement> {
    await restorePurchases();
    return processPurchases(await getAvailablePurchases());
  }

  /** Unlike `restorePurchases`, this query never prompts for a sign-in. */
  async function deliverAvailablePurchases(): Promise<void> {
    try {
      const purchases = await runStoreRequest(() => getAvailablePurchases());
      purchases.forEach(deliverPurchase);
    } catch {
      // The query runs again when the app next enters the foreground.
    }
  }

  function subscribe(listener: EntitlementListener): () => void {
    listeners.add(listener);
    const subscriptions: Subscription[] = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') void deliverAvailablePurchases();
      }),
    ];
    try {
      subscriptions.push(purchaseUpdatedListener(deliverPurchase));
    } catch {
      // The native module failed to load. Every request then rejects with `unavailable`.
    }
    void deliverAvailablePurchases();

    return () => {
      listeners.delete(listener);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return {
    getProduct: () => runStoreRequest(fetchProProduct),
    buy: () => runStoreRequest(buyPro),
    restore: () => runStoreRequest(restorePro),
    subscribe,
  };
}
