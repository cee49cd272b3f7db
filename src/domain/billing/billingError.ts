export type BillingFailure =
  'offline' | 'unavailable' | 'cancelled' | 'declined' | 'notAllowed' | 'duplicate' | 'unknown';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  /** `message` is the store's own text, which the user sees when `reason` is 'unknown'. */
  constructor(reason: BillingFailure, message: string) {
    super(message);
    this.reason = reason;
  }
}
