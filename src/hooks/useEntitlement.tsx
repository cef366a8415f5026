import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useToast } from './useToast';
import type { Entitlement } from '../domain/entitlement';
import { BillingError, type BillingErrorCode } from '../services/Billing';
import { writeLaunchValue } from '../storage/writeLaunchValue';

export type StoreOutcome =
  'bought' | 'restored' | 'nothingToRestore' | 'revoked' | BillingErrorCode;

interface EntitlementValue {
  isPro: boolean;
  /** These two reject with `BillingError`, and the cached entitlement then stays in force. */
  buyPro: () => Promise<StoreOutcome>;
  restorePro: () => Promise<StoreOutcome>;
}

const EntitlementContext = createContext<EntitlementValue | null>(null);

export function EntitlementProvider({
  initialEntitlement,
  children,
}: PropsWithChildren<{ initialEntitlement: Entitlement }>): ReactNode {
  const { billing, network, storage } = useServices();
  const showToast = useToast();
  const [isPro, setIsPro] = useState(initialEntitlement.pro);
  const latestEntitlement = useRef(initialEntitlement);

  const applyEntitlement = useCallback(
    (entitlement: Entitlement) => {
      latestEntitlement.current = entitlement;
      setIsPro(entitlement.pro);
      writeLaunchValue(storage, 'entitlement', entitlement).catch(() => {
        showToast({
          message:
            'Couldn’t save your Pro status on this phone. You can always restore a purchase.',
        });
      });
    },
    [storage, showToast],
  );

  useEffect(() => billing.subscribe(applyEntitlement), [billing, applyEntitlement]);

  async function assertOnline(): Promise<void> {
    if (!(await network.checkIsOnline())) throw new BillingError('unavailable');
  }

  async function buyPro(): Promise<StoreOutcome> {
    await assertOnline();
    applyEntitlement(await billing.buy());
    return 'bought';
  }

  async function restorePro(): Promise<StoreOutcome> {
    await assertOnline();
    const previousEntitlement = latestEntitlement.current;
    const entitlement = await billing.restore();
    if (entitlement.pro) {
      applyEntitlement(entitlement);
      return 'restored';
    }
    // An empty answer proves nothing if the connection dropped or a purchase arrived meanwhile.
    await assertOnline();
    if (!latestEntitlement.current.pro) return 'nothingToRestore';
    if (latestEntitlement.current !== previousEntitlement) return 'restored';
    applyEntitlement(entitlement);
    return 'revoked';
  }

  return <EntitlementContext value={{ isPro, buyPro, restorePro }}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementValue {
  return useRequiredContext(EntitlementContext);
}
