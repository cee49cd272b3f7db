import { screen } from '@testing-library/react-native';

import { launchAtHome, press } from '../fixtures/appDriver';
import { createConnectedController, moveAxis, pressButtons } from '../fixtures/proDriver';
import { startScene, stepSlider } from '../fixtures/sceneDriver';

function startSceneWithController() {
  return startScene(['Threshold 09'], { controller: createConnectedController() });
}

describe('acceptance check 9: a controller without Pro', () => {
  it('shows a banner in 3D Cockpit that leads to Upgrade', async () => {
    await launchAtHome({ controller: createConnectedController() });
    await press('3D Cockpit', /^Pro feature/);
    expect(screen.getByLabelText('Buy for €4.99')).toBeOnTheScreen();
  });

  it('shows a banner in the taxi view that leads to Upgrade', async () => {
    await startSceneWithController();
    expect(screen.getByText('Pro feature')).toBeOnTheScreen();
    await press('Upgrade');
    expect(screen.getByLabelText('Buy for €4.99')).toBeOnTheScreen();
  });

  it('does not move the aircraft', async () => {
    const scene = await startSceneWithController();
    await press('Release the parking brake');
    await moveAxis(scene, 'rightTrigger', 1);
    await moveAxis(scene, 'leftStickX', 1);
    await pressButtons(scene, 'y');
    await scene.runSeconds(5);
    expect(scene.getFrame()).toMatchObject({
      aircraft: { groundSpeedKt: 0, thrust: 0, tiller: 0 },
      view: { mode: 'cockpit' },
    });
  });

  it('leaves the on-screen tiller working', async () => {
    const { runSeconds, getFrame } = await startSceneWithController();
    await stepSlider('Tiller', 2);
    await runSeconds(1);
    expect(getFrame().aircraft.tiller).toBe(0.5);
  });
});
