import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';

import { createStoreBilling } from './createStoreBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT_ID = 'cubicwire_pro';
const PRO = { pro: true, productId: PRODUCT_ID, verifiedAt: expect.any(String) };
const NOT_PRO = { ...PRO, pro: false };

const OWNED_PURCHASE = { id: '1', productId: PRODUCT_ID, purchaseState: 'purchased' };
const PENDING_PURCHASE = { id: '2', productId: PRODUCT_ID, purchaseState: 'pending' };
const INELIGIBLE_PURCHASES = [
  ['a revoked purchase', { ...OWNED_PURCHASE, revocationDateIOS: 1_700_000_000_000 }],
  ['a purchase in an unknown state', { ...OWNED_PURCHASE, purchaseState: 'unknown' }],
  ['a purchase of another product', { ...OWNED_PURCHASE, productId: 'other' }],
  ['a pending purchase of another product', { ...PENDING_PURCHASE, productId: 'other' }],
];

let billing;
let events;
let listener;

function addListener(eventName, handler) {
  events.on(eventName, handler);
  return { remove: () => events.off(eventName, handler) };
}

function createStoreError(code, message = 'Store request failed') {
  return Object.assign(new Error(message), { code });
}

function emitOnPurchaseRequest(eventName, payload) {
  requestPurchase.mockImplementationOnce(async () => {
    events.emit(eventName, payload);
    return [];
  });
}

async function expectBillingError(promise, code) {
  await expect(promise).rejects.toMatchObject({ name: 'BillingError', code });
}

async function subscribeListener() {
  const unsubscribe = billing.subscribe(listener);
  await flushPromises();
  return unsubscribe;
}

async function setAppState(state) {
  events.emit('appState', state);
  await flushPromises();
}

beforeEach(() => {
  events = new EventEmitter();
  purchaseUpdatedListener.mockImplementation((handler) => addListener('purchase', handler));
  purchaseErrorListener.mockImplementation((handler) => addListener('purchaseError', handler));
  AppState.addEventListener.mockImplementation((_type, handler) =>
    addListener('appState', handler),
  );
  initConnection.mockResolvedValue(true);
  fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, displayPrice: '4,99 €' }]);
  finishTransaction.mockResolvedValue(undefined);
  getAvailablePurchases.mockResolvedValue([]);
  requestPurchase.mockResolvedValue([]);
  restorePurchases.mockResolvedValue(undefined);
  listener = jest.fn();
  billing = createStoreBilling();
});

describe('connection', () => {
  test.each(['getProduct', 'buy', 'restore'])(
    '%s rejects with unavailable when connecting fails',
    async (method) => {
      initConnection.mockRejectedValue(createStoreError('init-connection'));

      await expectBillingError(billing[method](), 'unavailable');
    },
  );

  test('treats a false connection result as unavailable', async () => {
    initConnection.mockResolvedValue(false);

    await expectBillingError(billing.restore(), 'unavailable');
  });

  test('retries a failed connection on the next request', async () => {
    initConnection.mockRejectedValueOnce(createStoreError('init-connection'));
    await expectBillingError(billing.getProduct(), 'unavailable');

    await expect(billing.getProduct()).resolves.toMatchObject({ productId: PRODUCT_ID });
  });

  test('connects before every request, in case the store disconnected', async () => {
    await billing.getProduct();
    await billing.restore();

    expect(initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('getProduct', () => {
  test("resolves with the store's localized price for Pro", async () => {
    const product = await billing.getProduct();

    expect(fetchProducts).toHaveBeenCalledWith({ skus: [PRODUCT_ID], type: 'in-app' });
    expect(product).toEqual({ productId: PRODUCT_ID, priceString: '4,99 €' });
  });

  test.each([
    ['null', null],
    ['no product', []],
    ['a product without a price', [{ id: PRODUCT_ID, displayPrice: '' }]],
  ])('rejects with unavailable when the store returns %s', async (_description, products) => {
    fetchProducts.mockResolvedValue(products);

    await expectBillingError(billing.getProduct(), 'unavailable');
  });

  test("keeps the store's error as the cause", async () => {
    const cause = createStoreError('query-product');
    fetchProducts.mockRejectedValue(cause);

    await expect(billing.getProduct()).rejects.toHaveProperty('cause', cause);
  });
});

describe('buy', () => {
  const ERROR_CODES = [
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'unavailable'],
  ];

  test('requests Pro as a one-time product on both stores', async () => {
    emitOnPurchaseRequest('purchase', OWNED_PURCHASE);

    await billing.buy();

    expect(requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
  });

  test('resolves with Pro when the purchase event follows the request', async () => {
    const result = billing.buy();
    await flushPromises();

    events.emit('purchase', OWNED_PURCHASE);

    await expect(result).resolves.toEqual(PRO);
  });

  test('resolves with Pro when the request returns the purchase without an event', async () => {
    requestPurchase.mockResolvedValue(OWNED_PURCHASE);

    await expect(billing.buy()).resolves.toEqual(PRO);
  });

  test('finishes the purchase once, as a non-consumable', async () => {
    await subscribeListener();
    emitOnPurchaseRequest('purchase', OWNED_PURCHASE);

    await billing.buy();

    expect(finishTransaction.mock.calls).toEqual([
      [{ purchase: OWNED_PURCHASE, isConsumable: false }],
    ]);
  });

  test.each([
    ['fails', () => Promise.reject(createStoreError('service-error'))],
    ['never settles', () => new Promise(() => {})],
  ])('resolves with Pro when finishing %s', async (_description, implementation) => {
    finishTransaction.mockImplementation(implementation);
    emitOnPurchaseRequest('purchase', OWNED_PURCHASE);

    await expect(billing.buy()).resolves.toEqual(PRO);
  });

  test.each(ERROR_CODES)('maps the error event %s to %s', async (code, expectedCode) => {
    emitOnPurchaseRequest('purchaseError', { code });

    await expectBillingError(billing.buy(), expectedCode);
  });

  test.each(ERROR_CODES)('maps the request rejection %s to %s', async (code, expectedCode) => {
    requestPurchase.mockRejectedValue(createStoreError(code));

    await expectBillingError(billing.buy(), expectedCode);
  });

  test('rejects with pending when the purchase awaits payment', async () => {
    emitOnPurchaseRequest('purchase', PENDING_PURCHASE);

    await expectBillingError(billing.buy(), 'pending');
  });

  test.each(INELIGIBLE_PURCHASES)('ignores an event for %s', async (_description, purchase) => {
    emitOnPurchaseRequest('purchase', purchase);
    const result = billing.buy();
    await flushPromises();

    events.emit('purchaseError', { code: 'user-cancelled' });

    await expectBillingError(result, 'cancelled');
  });

  test.each(INELIGIBLE_PURCHASES)(
    'rejects with unavailable when the request returns %s',
    async (_description, purchase) => {
      requestPurchase.mockResolvedValue(purchase);

      await expectBillingError(billing.buy(), 'unavailable');
    },
  );

  test.each([
    ['purchase', OWNED_PURCHASE],
    ['purchaseError', { code: 'user-cancelled' }],
  ])('removes its listeners after a %s event', async (eventName, payload) => {
    emitOnPurchaseRequest(eventName, payload);

    await Promise.allSettled([billing.buy()]);

    expect(events.eventNames()).toEqual([]);
  });

  describe('when the store answers already-owned', () => {
    beforeEach(() => emitOnPurchaseRequest('purchaseError', { code: 'already-owned' }));

    test('resolves with Pro for a paid purchase', async () => {
      getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);

      await expect(billing.buy()).resolves.toEqual(PRO);
    });

    test('rejects with pending for an unpaid purchase', async () => {
      getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);

      await expectBillingError(billing.buy(), 'pending');
    });

    test('rejects with unavailable when the query returns no purchase', async () => {
      await expectBillingError(billing.buy(), 'unavailable');
    });
  });

  describe('when called again', () => {
    test('shares the request that is still open', async () => {
      requestPurchase.mockReturnValue(new Promise(() => {}));
      const results = Promise.all([billing.buy(), billing.buy()]);
      await flushPromises();

      events.emit('purchase', OWNED_PURCHASE);

      await expect(results).resolves.toEqual([PRO, PRO]);
      expect(requestPurchase).toHaveBeenCalledTimes(1);
    });

    test('starts a new request after one that ended without an outcome', async () => {
      const firstResult = billing.buy();
      await flushPromises();
      emitOnPurchaseRequest('purchase', OWNED_PURCHASE);

      await expect(Promise.all([firstResult, billing.buy()])).resolves.toEqual([PRO, PRO]);
    });

    test('starts a new request after a cancel', async () => {
      requestPurchase.mockRejectedValueOnce(createStoreError('user-cancelled'));
      await expectBillingError(billing.buy(), 'cancelled');
      emitOnPurchaseRequest('purchase', OWNED_PURCHASE);

      await expect(billing.buy()).resolves.toEqual(PRO);
    });
  });
});

describe('restore', () => {
  test('resolves with Pro for a purchase that appears after the store sync', async () => {
    restorePurchases.mockImplementation(async () => {
      await flushPromises();
      getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);
    });

    await expect(billing.restore()).resolves.toEqual(PRO);
  });

  test('resolves without Pro when there is nothing to restore', async () => {
    await expect(billing.restore()).resolves.toEqual(NOT_PRO);
  });

  test.each(INELIGIBLE_PURCHASES)('resolves without Pro for %s', async (_description, purchase) => {
    getAvailablePurchases.mockResolvedValue([purchase]);

    await expect(billing.restore()).resolves.toEqual(NOT_PRO);
  });

  test('rejects with pending when the only purchase awaits payment', async () => {
    getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);

    await expectBillingError(billing.restore(), 'pending');
  });

  test('prefers an owned purchase to a pending one', async () => {
    getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE, OWNED_PURCHASE]);

    await expect(billing.restore()).resolves.toEqual(PRO);
  });

  test.each([
    ['user-cancelled', 'User cancelled', 'cancelled'],
    ['ERR_UNEXPECTED', 'Request Canceled', 'cancelled'],
    ['ERR_UNEXPECTED', 'Unable to Complete Request', 'unavailable'],
    ['service-error', 'Job was cancelled', 'unavailable'],
  ])('maps the sync error %s "%s" to %s', async (code, message, expectedCode) => {
    restorePurchases.mockRejectedValue(createStoreError(code, message));

    await expectBillingError(billing.restore(), expectedCode);
  });

  test('rejects with unavailable when the query fails', async () => {
    getAvailablePurchases.mockRejectedValue(createStoreError('service-error'));

    await expectBillingError(billing.restore(), 'unavailable');
  });

  test('finishes an unacknowledged purchase', async () => {
    const purchase = { ...OWNED_PURCHASE, isAcknowledgedAndroid: false };
    getAvailablePurchases.mockResolvedValue([purchase]);

    await billing.restore();

    expect(finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test('does not finish an acknowledged purchase', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...OWNED_PURCHASE, isAcknowledgedAndroid: true }]);

    await billing.restore();

    expect(finishTransaction).not.toHaveBeenCalled();
  });
});

describe('subscribe', () => {
  function expectPurchaseDelivered() {
    expect(listener.mock.calls).toEqual([[PRO]]);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  }

  test('delivers a purchase that completed while the app was closed', async () => {
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);

    await subscribeListener();

    expectPurchaseDelivered();
  });

  test('delivers a purchase that the store emits while connecting', async () => {
    initConnection.mockImplementation(async () => {
      events.emit('purchase', OWNED_PURCHASE);
      return true;
    });

    await subscribeListener();

    expectPurchaseDelivered();
  });

  test('delivers a purchase that completed in the background', async () => {
    await subscribeListener();
    await setAppState('background');
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);

    await setAppState('active');

    expectPurchaseDelivered();
  });

  test('delivers a pending purchase once it is paid', async () => {
    await subscribeListener();
    emitOnPurchaseRequest('purchase', PENDING_PURCHASE);
    await expectBillingError(billing.buy(), 'pending');

    events.emit('purchase', { ...PENDING_PURCHASE, purchaseState: 'purchased' });

    expectPurchaseDelivered();
  });

  test('delivers a restored purchase, in case the caller of restore timed out', async () => {
    await subscribeListener();
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);

    await billing.restore();

    expectPurchaseDelivered();
  });

  test('reports Pro when finishing fails', async () => {
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);
    finishTransaction.mockRejectedValue(createStoreError('service-error'));

    await subscribeListener();

    expect(listener).toHaveBeenCalledWith(PRO);
  });

  test('retries a failed finish when the app enters the foreground', async () => {
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);
    finishTransaction.mockRejectedValueOnce(createStoreError('service-error'));
    await subscribeListener();

    await setAppState('active');

    expect(finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['connection', initConnection],
    ['query', getAvailablePurchases],
  ])('retries a failed launch %s when the app enters the foreground', async (_name, storeCall) => {
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);
    storeCall.mockRejectedValueOnce(createStoreError('service-error'));
    await subscribeListener();

    await setAppState('active');

    expectPurchaseDelivered();
  });

  test('does not start the store sync, which prompts for a sign-in', async () => {
    await subscribeListener();

    expect(restorePurchases).not.toHaveBeenCalled();
  });

  test('reports nothing when the account owns nothing', async () => {
    await subscribeListener();
    await billing.restore();

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([['a pending purchase', PENDING_PURCHASE], ...INELIGIBLE_PURCHASES])(
    'does not deliver %s',
    async (_description, purchase) => {
      getAvailablePurchases.mockResolvedValue([purchase]);
      await subscribeListener();

      events.emit('purchase', purchase);

      expect(listener).not.toHaveBeenCalled();
      expect(finishTransaction).not.toHaveBeenCalled();
    },
  );

  test('does not throw when the native module is missing', async () => {
    purchaseUpdatedListener.mockImplementation(() => {
      throw new Error("Cannot find native module 'ExpoIap'");
    });

    await expect(subscribeListener()).resolves.toEqual(expect.any(Function));
  });

  test('removes its listeners on unsubscribe', async () => {
    const unsubscribe = await subscribeListener();

    unsubscribe();

    expect(events.eventNames()).toEqual([]);
  });

  test('does not report a query that resolves after unsubscribe', async () => {
    getAvailablePurchases.mockResolvedValue([OWNED_PURCHASE]);
    const unsubscribe = billing.subscribe(listener);

    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
