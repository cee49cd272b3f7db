import type { PurchaseOutcome, PurchaseRequest } from '../../state/createPurchaseStore';
import type { IconName } from '../../ui/Icon';

export type PurchaseStatus = PurchaseRequest | PurchaseOutcome | 'owned';

export interface PurchaseMessage {
  /** Without one, a spinner is shown. */
  icon?: IconName;
  tone: 'neutral' | 'progress' | 'success' | 'error';
  title: string;
  text: string;
}

export const PURCHASE_MESSAGES: Record<PurchaseStatus, PurchaseMessage> = {
  load: { tone: 'neutral', title: 'Contacting the store', text: 'Getting the price and your purchases.' },
  purchase: { tone: 'neutral', title: 'Waiting for the store', text: 'Confirm the payment when it asks.' },
  restore: { tone: 'neutral', title: 'Restoring', text: 'Looking for your earlier purchase.' },
  owned: {
    icon: 'badge-check',
    tone: 'success',
    title: 'You have Pro',
    text: 'There is nothing more to pay.',
  },
  purchased: {
    icon: 'circle-check',
    tone: 'success',
    title: 'Pro is unlocked',
    text: 'Thank you. Your controller is ready to use.',
  },
  restored: {
    icon: 'circle-check',
    tone: 'success',
    title: 'Purchase restored',
    text: 'Pro is unlocked on this device.',
  },
  pending: {
    icon: 'hourglass',
    tone: 'progress',
    title: 'Payment pending',
    text: 'Pro unlocks by itself once the payment is approved.',
  },
  purchaseTimeout: {
    icon: 'clock',
    tone: 'progress',
    title: 'The store is slow, try later',
    text: 'If your payment goes through, Pro unlocks by itself.',
  },
  timeout: {
    icon: 'clock',
    tone: 'neutral',
    title: 'The store is slow, try later',
    text: 'It has not answered for 10 seconds.',
  },
  offline: {
    icon: 'wifi-off',
    tone: 'neutral',
    title: 'You are offline',
    text: 'Connect to the internet to buy or restore Pro.',
  },
  unavailable: {
    icon: 'store',
    tone: 'neutral',
    title: 'Purchases unavailable, try later',
    text: 'Check that you are online and signed in to the store.',
  },
  cancelled: { icon: 'undo-2', tone: 'neutral', title: 'Cancelled', text: 'You have not been charged.' },
  nothingToRestore: {
    icon: 'search-x',
    tone: 'neutral',
    title: 'Nothing to restore',
    text: 'This store account has not bought Pro. Sign in with the one that did.',
  },
  declined: {
    icon: 'circle-x',
    tone: 'error',
    title: 'Purchase failed',
    text: 'The payment was declined. Try another payment method.',
  },
  notAllowed: {
    icon: 'circle-x',
    tone: 'error',
    title: 'The store refused',
    text: 'Check your payment method, and that this device and account allow purchases.',
  },
  duplicate: {
    icon: 'receipt',
    tone: 'progress',
    title: 'Already bought',
    text: 'The store has a purchase of Pro for this account. Tap Restore.',
  },
  notSaved: {
    icon: 'circle-x',
    tone: 'error',
    title: 'Pro is paid for, but not saved',
    text: 'Free some storage, then tap Restore. You will not pay again.',
  },
  unknown: {
    icon: 'circle-x',
    tone: 'error',
    title: 'The store reported a problem',
    text: 'It gave no reason. Try again later.',
  },
};
