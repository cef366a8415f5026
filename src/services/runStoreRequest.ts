import { ErrorCode, initConnection } from 'expo-iap';

import { BillingError, type BillingErrorCode } from './Billing';

/** expo-iap rejects with `Error` instances but emits plain objects to its error listener. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** expo-iap's iOS restore drops the store's error code, so only the message identifies a cancel. */
function isCancelledSignIn(error: unknown): boolean {
  return hasErrorCode(error, 'ERR_UNEXPECTED') && /cancel/i.test(String(error));
}

function getBillingErrorCode(error: unknown): BillingErrorCode {
  if (hasErrorCode(error, ErrorCode.UserCancelled) || isCancelledSignIn(error)) {
    return 'cancelled';
  }
  if (hasErrorCode(error, ErrorCode.DeferredPayment) || hasErrorCode(error, ErrorCode.Pending)) {
    return 'pending';
  }
  return 'unavailable';
}

/** Connects to the store, runs `request` and converts any failure to a `BillingError`. */
export async function runStoreRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    // Google Play can disconnect at any time, and `initConnection` is a no-op while connected.
    const isConnected = await initConnection();
    if (!isConnected) throw new BillingError('unavailable');
    return await request();
  } catch (error) {
    if (error instanceof BillingError) throw error;
    throw new BillingError(getBillingErrorCode(error), { cause: error });
  }
}
