import type { StoreOutcome } from '../../hooks/useEntitlement';

export const STORE_MESSAGES: Record<StoreOutcome, string | null> = {
  bought: null,
  cancelled: null,
  restored: 'Pro is restored.',
  nothingToRestore: 'Nothing to restore. This store account has no Cubicwire Pro purchase.',
  revoked: 'The store no longer lists your Pro purchase. Your saved calculations are kept.',
  pending: 'Payment pending. Pro unlocks by itself once the store confirms it.',
  unavailable: 'Store unavailable, try again later',
};
