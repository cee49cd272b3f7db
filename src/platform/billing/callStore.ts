import { ErrorCode, initConnection, type PurchaseError } from 'expo-iap';
import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';

import { BillingError, type BillingFailure } from '../../domain/billing/billingError';

const FAILURES_BY_CODE: Partial<Record<ErrorCode, BillingFailure>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.AlreadyOwned]: 'duplicate',
  [ErrorCode.BillingUnavailable]: 'notAllowed',
  [ErrorCode.IapNotAvailable]: 'notAllowed',
  [ErrorCode.InitConnection]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.NotPrepared]: 'unavailable',
  [ErrorCode.QueryProduct]: 'unavailable',
  [ErrorCode.ServiceDisconnected]: 'unavailable',
  [ErrorCode.ServiceError]: 'unavailable',
  [ErrorCode.ServiceTimeout]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
  [ErrorCode.SyncError]: 'unavailable',
};

function getFailure({ code, subResponseCodeAndroid }: PurchaseError): BillingFailure {
  if (subResponseCodeAndroid === 'payment-declined-due-to-insufficient-funds') return 'declined';
  return (code && FAILURES_BY_CODE[code]) ?? 'unknown';
}

async function createBillingError(error: PurchaseError): Promise<BillingError> {
  const reason = error instanceof BillingError ? error.reason : getFailure(error);
  const isOffline =
    reason === 'unavailable' && Platform.OS === 'android' && (await isAirplaneModeEnabledAsync());
  return new BillingError(isOffline ? 'offline' : reason, error.message);
}

/**
 * Connects to the store, runs `operation`, and converts each failure to a `BillingError`.
 *
 * Only iOS checks the network first. Android 15 and later report no network to an app without the INTERNET
 * permission, although Google Play has one, so there the store's error and airplane mode decide.
 */
export async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (Platform.OS === 'ios' && !(await getNetworkStateAsync()).isConnected) {
      throw new BillingError('offline', 'The device has no network connection');
    }
    // Returns at once while connected, and reconnects after Google Play's service has stopped.
    if (!(await initConnection())) throw new BillingError('notAllowed', 'initConnection returned false');
    return await operation();
  } catch (error) {
    throw await createBillingError(error as PurchaseError);
  }
}
