import { screen } from '@testing-library/react-native';

import { launchAtHome, press } from '../../fixtures/appDriver';
import { grantPro, moveAxis, setControllerConnected } from '../../fixtures/proDriver';

async function openControllerScreen() {
  const app = await launchAtHome();
  await press('Settings', /^Controller,/);
  return app;
}

describe('the Controller screen', () => {
  it('names a controller that connects', async () => {
    const app = await openControllerScreen();
    expect(screen.getByText('No controller connected')).toBeOnTheScreen();
    await setControllerConnected(app, true);
    expect(screen.getByText('Wireless Controller')).toBeOnTheScreen();
  });

  it('shows live input with Pro', async () => {
    const app = await openControllerScreen();
    await grantPro(app);
    await setControllerConnected(app, true);
    await moveAxis(app, 'rightTrigger', 1);
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('does not capture input without Pro', async () => {
    const app = await openControllerScreen();
    await setControllerConnected(app, true);
    expect(app.services.controller.isCapturingInput()).toBe(false);
  });

  it('stops capturing input when it closes', async () => {
    const app = await openControllerScreen();
    await grantPro(app);
    await press('Back');
    expect(app.services.controller.isCapturingInput()).toBe(false);
  });
});
