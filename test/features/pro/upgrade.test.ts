import { act, screen } from '@testing-library/react-native';

import { STORE_TIMEOUT_MS } from '../../../src/state/createPurchaseStore';
import { flushAsyncWork, press } from '../../fixtures/appDriver';
import {
  changeStore,
  grantPro,
  isProStored,
  launchWithStore,
  openUpgrade,
  runLaunchCheck,
} from '../../fixtures/proDriver';

const BUY_LABEL = 'Buy for €4.99';

function expectNotice(text) {
  expect(screen.getByRole('alert')).toHaveTextContent(text, { exact: false });
}

/** Runs `startRequest`, then lets the store's timeout pass. */
async function exceedTimeout(startRequest) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await startRequest();
  await act(async () => jest.advanceTimersByTime(STORE_TIMEOUT_MS));
  jest.useRealTimers();
}

describe('opening Upgrade', () => {
  it('disables Buy while the price loads', async () => {
    const app = await openUpgrade({ connection: 'slow' });
    expectNotice('Contacting the store');
    expect(screen.getByLabelText('Buy')).toBeDisabled();
    await changeStore(app, { connection: 'online' });
  });

  it.each([
    [{ connection: 'offline' }, 'You are offline'],
    [{ connection: 'unavailable' }, 'Purchases unavailable, try later'],
    [{ account: 'pending' }, 'Payment pending'],
    [{ account: 'owned' }, 'You have Pro'],
  ])('with the store at %j says "%s" and offers no purchase', async (settings, expectedText) => {
    await openUpgrade(settings);
    expectNotice(expectedText);
    expect(screen.queryByLabelText(/^Buy/)).not.toBeOnTheScreen();
  });

  it("shows the store's price after Try again", async () => {
    const app = await openUpgrade({ connection: 'offline' });
    await changeStore(app, { connection: 'online' });
    await press('Try again');
    expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled();
  });

  it('says to try later after the timeout', async () => {
    await launchWithStore({ connection: 'slow' });
    await exceedTimeout(() => press('Settings', /^Upgrade to Pro/));
    expectNotice('try later');
  });

  it('shows an owner that Pro is owned while offline', async () => {
    const app = await launchWithStore();
    await grantPro(app);
    await changeStore(app, { connection: 'offline' });
    await press('Settings', 'Pro, Unlocked');
    expectNotice('You have Pro');
  });
});

describe('Buy', () => {
  it('unlocks Pro', async () => {
    const app = await openUpgrade();
    await press(BUY_LABEL);
    expectNotice('Pro is unlocked');
    expect(isProStored(app)).toBe(true);
  });

  it.each([
    ['cancelled', 'You have not been charged'],
    ['pending', 'Payment pending'],
    ['declined', 'The payment was declined'],
    ['notAllowed', 'The store refused'],
    ['duplicate', 'Already bought'],
    ['unknown', 'The purchase could not be completed.'],
  ])('leaves Pro off for the result %s, and says "%s"', async (purchaseResult, expectedText) => {
    const app = await openUpgrade({ purchaseResult });
    await press(BUY_LABEL);
    expectNotice(expectedText);
    expect(isProStored(app)).toBe(false);
  });

  it('shows success once a pending payment is approved', async () => {
    const app = await openUpgrade({ purchaseResult: 'pending' });
    await runLaunchCheck(app);
    await press(BUY_LABEL);
    await changeStore(app, { account: 'owned' });
    expectNotice('Pro is unlocked');
  });

  it('unlocks Pro when the purchase completes after the timeout and the screen is closed', async () => {
    const app = await openUpgrade();
    await changeStore(app, { connection: 'slow' });
    await exceedTimeout(() => press(BUY_LABEL));
    expectNotice('try later');
    await press('Back');
    await changeStore(app, { connection: 'online' });
    expect(isProStored(app)).toBe(true);
  });

  it('says that Pro is paid for when the entitlement cannot be saved', async () => {
    const { database } = await openUpgrade();
    database.failNextStatement(/entitlement/);
    await press(BUY_LABEL);
    await flushAsyncWork();
    expect(screen.getByText('Pro is paid for, but not saved')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('says on Upgrade that there is nothing to restore', async () => {
    await openUpgrade();
    await press('Restore');
    expectNotice('Nothing to restore');
  });

  it('unlocks Pro from Settings', async () => {
    const { database } = await launchWithStore({ account: 'owned' });
    await press('Settings', 'Restore purchases');
    expectNotice('Purchase restored');
    expect(database.query('SELECT pro, source FROM entitlement')).toEqual([{ pro: 1, source: 'restore' }]);
  });

  it('says in Settings that the device is offline', async () => {
    await launchWithStore({ connection: 'offline' });
    await press('Settings', 'Restore purchases');
    expectNotice('You are offline');
  });
});
