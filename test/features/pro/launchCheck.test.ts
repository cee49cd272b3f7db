import { createFakeBillingService } from '../../../dev/createFakeBillingService';
import { launchAtHome } from '../../fixtures/appDriver';
import { isProStored, launchWithStore, runLaunchCheck } from '../../fixtures/proDriver';

describe('the launch check', () => {
  it('does not call the store before the app is idle', async () => {
    const billing = createFakeBillingService();
    const spies = ['fetchProduct', 'getPurchases', 'subscribeToPurchases'].map((name) =>
      jest.spyOn(billing, name),
    );
    await launchAtHome({ billing });
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('unlocks a purchase that completed while the app was closed', async () => {
    const app = await launchWithStore({ account: 'owned' });
    await runLaunchCheck(app);
    expect(isProStored(app)).toBe(true);
  });
});
