import 'expo-sqlite/localStorage/install';

import { createFakeBillingService, type FakeBillingService } from './createFakeBillingService';

const STORAGE_KEY = 'fakeBillingSettings';

/** Keeps the fake store's settings over a reload, which would otherwise look like a refund. */
export function createPersistentBillingService(): FakeBillingService {
  const billing = createFakeBillingService(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  billing.settings.subscribe((settings) => localStorage.setItem(STORAGE_KEY, JSON.stringify(settings)));
  return billing;
}
