import { useRef, useState } from 'react';

import { useEntitlement, type StoreOutcome } from './useEntitlement';
import { BillingError } from '../services/Billing';

export const STORE_TIMEOUT_MS = 15_000;

export type StoreRequest = 'buy' | 'restore';

interface StoreRequestValue {
  /** The request to show a spinner for. */
  activeRequest: StoreRequest | null;
  sendRequest: (request: StoreRequest) => Promise<void>;
}

/**
 * After the timeout `onOutcome` receives `unavailable`. The store's own sheet may still be open,
 * so a later outcome is reported as well, unless a newer request has started.
 */
export function useStoreRequest(onOutcome: (outcome: StoreOutcome) => void): StoreRequestValue {
  const { buyPro, restorePro } = useEntitlement();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const latestRequestId = useRef(0);

  function reportOutcome(requestId: number, outcome: StoreOutcome): void {
    if (requestId !== latestRequestId.current) return;
    setActiveRequest(null);
    onOutcome(outcome);
  }

  async function sendRequest(request: StoreRequest): Promise<void> {
    const requestId = ++latestRequestId.current;
    setActiveRequest(request);
    const timer = setTimeout(() => reportOutcome(requestId, 'unavailable'), STORE_TIMEOUT_MS);
    try {
      reportOutcome(requestId, await (request === 'buy' ? buyPro() : restorePro()));
    } catch (error) {
      reportOutcome(requestId, error instanceof BillingError ? error.code : 'unavailable');
    } finally {
      clearTimeout(timer);
    }
  }

  return { activeRequest, sendRequest };
}
