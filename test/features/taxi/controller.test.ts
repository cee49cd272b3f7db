import { screen } from '@testing-library/react-native';

import * as TextModule from '../../../src/ui/Text';
import { flushAsyncWork, press } from '../../fixtures/appDriver';
import {
  createConnectedController,
  grantPro,
  moveAxis,
  pressButtons,
  setControllerConnected,
} from '../../fixtures/proDriver';
import { createGlContext, openScene, startScene, stepSlider } from '../../fixtures/sceneDriver';

async function startWithPro(startLabel = 'Threshold 09') {
  const scene = await startScene([startLabel], { controller: createConnectedController() });
  await grantPro(scene);
  return scene;
}

async function startRolling() {
  const scene = await startWithPro();
  await pressButtons(scene, 'b');
  await moveAxis(scene, 'rightTrigger', 1);
  await scene.runSeconds(8);
  return scene;
}

describe('a controller with Pro', () => {
  it('steers with the left stick', async () => {
    const scene = await startWithPro();
    await moveAxis(scene, 'leftStickX', -1);
    await scene.runFrames(1);
    expect(scene.getFrame().aircraft.tiller).toBe(-1);
  });

  it('cannot release the parking brake while the scene loads', async () => {
    const scene = await openScene(['Threshold 09'], { controller: createConnectedController() });
    await grantPro(scene);
    await pressButtons(scene, 'b');
    await createGlContext();
    await scene.runFrames(2);
    expect(screen.getByLabelText('Release the parking brake')).toBeOnTheScreen();
  });

  it('stops the aircraft with the left trigger', async () => {
    const scene = await startRolling();
    await moveAxis(scene, 'rightTrigger', 0);
    await moveAxis(scene, 'leftTrigger', 1);
    await scene.runSeconds(8);
    expect(scene.getFrame().aircraft.groundSpeedKt).toBe(0);
  });

  it('turns the view while the right stick is held', async () => {
    const scene = await startWithPro();
    await moveAxis(scene, 'rightStickX', 1);
    await scene.runSeconds(1);
    expect(scene.getFrame().view.yawDeg).toBeGreaterThan(45);
  });

  it("switches the view with Y, and the screen's button follows", async () => {
    await pressButtons(await startWithPro(), 'y');
    expect(screen.getByLabelText('Cockpit view')).toBeOnTheScreen();
  });

  it('requests clearance with A', async () => {
    const scene = await startWithPro('Holding point 09');
    await pressButtons(scene, 'a');
    await scene.runFrames(1);
    expect(scene.getFrame().clearedStopBarIds).toHaveLength(1);
  });

  it('renders nothing for axis events', async () => {
    const textSpy = jest.spyOn(TextModule, 'Text');
    const scene = await startWithPro();
    textSpy.mockClear();
    for (const axis of ['leftStickX', 'rightStickX', 'rightStickY', 'leftTrigger', 'rightTrigger']) {
      for (const value of [0.3, 0.6, 1, 0]) await moveAxis(scene, axis, value);
    }
    expect(textSpy).not.toHaveBeenCalled();
  });

  it('centres the tiller when the app leaves the foreground with the stick held', async () => {
    const scene = await startWithPro();
    await moveAxis(scene, 'leftStickX', 1);
    await flushAsyncWork(scene.services.lifecycle.moveToBackground);
    await flushAsyncWork(scene.services.lifecycle.moveToForeground);
    await scene.runFrames(1);
    expect(scene.getFrame().aircraft.tiller).toBe(0);
  });
});

describe('a disconnection while taxiing', () => {
  it('sets idle thrust and stops the aircraft', async () => {
    const scene = await startRolling();
    await setControllerConnected(scene, false);
    await scene.runSeconds(8);
    expect(scene.getFrame().aircraft).toMatchObject({ thrust: 0, groundSpeedKt: 0 });
  });

  it('returns the on-screen thrust lever to idle', async () => {
    const scene = await startWithPro();
    await stepSlider('Thrust', 2);
    await setControllerConnected(scene, false);
    expect(screen.getByRole('slider', { name: 'Thrust' })).toHaveAccessibilityValue({ now: 0 });
  });

  it('shows a message until the parking brake is released', async () => {
    await setControllerConnected(await startRolling(), false);
    expect(screen.getByText('Controller disconnected')).toBeOnTheScreen();
    await press('Release the parking brake');
    expect(screen.queryByText('Controller disconnected')).not.toBeOnTheScreen();
  });

  it('does not brake without Pro', async () => {
    const scene = await startScene(['Threshold 09'], { controller: createConnectedController() });
    await press('Release the parking brake');
    await setControllerConnected(scene, false);
    expect(screen.getByLabelText('Set the parking brake')).toBeOnTheScreen();
  });
});
