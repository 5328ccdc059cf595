import { ErrorCode } from 'expo-iap';

// StoreKit reports a purchase that awaits approval (Ask to Buy) as an error.
const PENDING_CODES = new Set([ErrorCode.DeferredPayment, ErrorCode.Pending]);

const UNREACHABLE_CODES = new Set([
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
]);

/**
 * @param {{ code?: string }} error The rejection of a purchase request.
 * @returns {import('../interfaces').PurchaseEvent}
 */
export function convertErrorToEvent({ code }) {
  if (PENDING_CODES.has(code)) {
    return { type: 'pending' };
  }
  if (code === ErrorCode.UserCancelled) {
    return { type: 'failed', reason: 'cancelled' };
  }
  const reason = UNREACHABLE_CODES.has(code) ? 'unreachable' : 'refused';
  return { type: 'failed', reason };
}
