import { screen } from '@testing-library/react-native';

import { createFakeBillingService } from '../../dev/createFakeBillingService';
import { launchApp, press } from '../fixtures/appDriver';
import {
  createConnectedController,
  moveAxis,
  openUpgrade,
  pressButtons,
  runLaunchCheck,
} from '../fixtures/proDriver';
import { startSceneFromHome } from '../fixtures/sceneDriver';

describe('acceptance check 10: Pro after an offline relaunch', () => {
  it('lets the controller move the aircraft', async () => {
    const { database } = await openUpgrade();
    await press('Buy for €4.99');
    await screen.unmount();

    const app = await launchApp({
      database,
      billing: createFakeBillingService({ connection: 'offline' }),
      controller: createConnectedController(),
    });
    await runLaunchCheck(app);
    const { runSeconds, getFrame } = await startSceneFromHome(['Threshold 09']);
    await pressButtons(app, 'b');
    await moveAxis(app, 'rightTrigger', 1);
    await runSeconds(5);

    expect(getFrame().aircraft.groundSpeedKt).toBeGreaterThan(3);
  });
});
