import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import { STORE_TIMEOUT_MS } from './useStoreRequest';

export interface ProPrice {
  /** Null while loading, and if the store gave none. */
  priceString: string | null;
  isLoading: boolean;
}

/** Asks the store for the price, and asks again whenever the connection changes. */
export function useProPrice(): ProPrice {
  const { billing, network } = useServices();
  const [priceString, setPriceString] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    function loadPrice(): void {
      billing.getProduct().then(
        (product) => setPriceString(product.priceString),
        () => setHasFailed(true),
      );
    }
    loadPrice();
    const timer = setTimeout(() => setHasFailed(true), STORE_TIMEOUT_MS);
    const unsubscribe = network.subscribe(loadPrice);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [billing, network]);

  return { priceString, isLoading: priceString === null && !hasFailed };
}
