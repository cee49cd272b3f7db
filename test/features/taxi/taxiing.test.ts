import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { contentManifest } from '../../../src/content/manifest.generated';
import { createFlightDeck } from '../../../src/domain/flightDeck/flightDeck';
import { getCenter } from '../../../src/domain/geometry/rect';
import { flushAsyncWork, press } from '../../fixtures/appDriver';
import { createGlContext, openScene, resizeScene, startScene, stepSlider } from '../../fixtures/sceneDriver';

async function startRolling(startLabel) {
  const scene = await startScene([startLabel]);
  await press('Release the parking brake');
  await stepSlider('Thrust', 4);
  return scene;
}

async function tapControl({ builds }, controlId) {
  const { rect, control } = createFlightDeck(contentManifest.loadPanels()).getControl(controlId);
  builds[0].renderer.findDeckPoint.mockReturnValue(getCenter(rect));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('scene-tap'), [
      { x: 1, y: 1 },
      { x: 1, y: 1 },
    ]),
  );
  return control;
}

describe('the taxi controls', () => {
  it('are hidden from the screen reader while the scene loads', async () => {
    await openScene();
    expect(screen.queryByLabelText('Brake')).not.toBeOnTheScreen();
  });

  it('raise the ground speed readout with thrust', async () => {
    const { runSeconds } = await startRolling('Threshold 09');
    await runSeconds(15);
    expect(screen.getByLabelText(/^Ground speed [12]\d knots/)).toBeOnTheScreen();
  });

  it('stop the aircraft while Brake is held', async () => {
    const { runSeconds } = await startRolling('Threshold 09');
    await runSeconds(10);
    await stepSlider('Thrust', -4);
    await fireEvent(screen.getByLabelText('Brake'), 'pressIn');
    await runSeconds(15);
    expect(screen.getByLabelText('Ground speed 0 knots')).toBeOnTheScreen();
  });

  it('take the tiller and the thrust from two fingers at once', async () => {
    const { runSeconds, getFrame } = await startScene(['Threshold 09']);
    await flushAsyncWork(() => {
      createGestureController('Tiller').begin({ x: 1000, y: 30 });
      createGestureController('Thrust').begin({ x: 30, y: 0 });
    });
    await runSeconds(1);
    expect(getFrame().aircraft).toMatchObject({ tiller: 1, thrust: 1 });
  });

  it('centre the tiller when it is released', async () => {
    const { runSeconds, getFrame } = await startScene(['Threshold 09']);
    await flushAsyncWork(() => fireGestureHandler(getByGestureTestId('Tiller'), [{ x: 0, y: 30 }]));
    await runSeconds(1);
    expect(getFrame().aircraft.tiller).toBe(0);
  });

  it('push the aircraft back from a stand', async () => {
    const { runSeconds, getFrame } = await startScene(['Stand 1']);
    const initialY = getFrame().aircraft.position.y;
    await press('Push back');
    await runSeconds(20);
    expect(getFrame().aircraft.position.y).toBeLessThan(initialY - 10);
  });
});

describe('the taxi advisories', () => {
  it('offer a reset off the pavement, which returns the aircraft to it', async () => {
    const { runSeconds } = await startRolling('Threshold 09');
    await stepSlider('Tiller', 1);
    await runSeconds(40);
    expect(screen.getByText('Off the taxiway, reset?')).toBeOnTheScreen();
    await press('Reset');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('warn when a lit stop bar is crossed', async () => {
    const { runSeconds } = await startRolling('Holding point 09');
    await runSeconds(13);
    expect(screen.getByText('You crossed a lit stop bar')).toBeOnTheScreen();
  });

  it('switch the stop bar off with Request clearance', async () => {
    const { runFrames, getFrame } = await startScene(['Holding point 09']);
    await press('Request clearance');
    await runFrames(1);
    expect(getFrame().clearedStopBarIds).toHaveLength(1);
  });

  it('say to slow down at the speed cap', async () => {
    const { runSeconds } = await startRolling('Threshold 09');
    await runSeconds(60);
    expect(screen.getByText('Slow down to steer')).toBeOnTheScreen();
  });
});

describe('the view', () => {
  it('turns with a screen reader action instead of a drag', async () => {
    const { runFrames, getFrame } = await startScene(['Threshold 09']);
    const initialYawDeg = getFrame().view.yawDeg;
    await fireEvent(screen.getByLabelText('3D view of the airport'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Look right' },
    });
    await runFrames(1);
    expect(getFrame().view.yawDeg).toBeGreaterThan(initialYawDeg);
  });

  it('turns with a drag', async () => {
    const { runFrames, getFrame } = await startScene();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('scene-pan'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: -100 },
      ]),
    );
    await runFrames(1);
    expect(getFrame().view.yawDeg).toBeGreaterThan(0);
  });

  it('switches to the outside', async () => {
    const { runFrames, getFrame } = await startScene();
    await press('Outside view');
    await runFrames(1);
    expect(getFrame().view.mode).toBe('external');
  });

  it('describes a tapped control', async () => {
    const control = await tapControl(await startScene(), 'apu-start');
    expect(screen.getByText(control.description)).toBeOnTheScreen();
  });

  it('replaces the description of a control with a warning', async () => {
    const scene = await startRolling('Holding point 09');
    await tapControl(scene, 'apu-start');
    await scene.runSeconds(13);
    expect(screen.getByRole('alert')).toHaveTextContent(/You crossed a lit stop bar/);
  });
});

describe('a clearance', () => {
  it('shows its next instruction', async () => {
    await startScene(['Follow a clearance', /^Stand 1 to/]);
    expect(screen.getByText('Push back from the stand')).toBeOnTheScreen();
  });

  it('reports a crossed stop bar in its debrief', async () => {
    const { runSeconds } = await startRolling('Follow a clearance');
    await runSeconds(13);
    await press('End and see the debrief');
    expect(screen.getByLabelText(/^Stop bars, failed/)).toBeOnTheScreen();
  });

  it('gives no centre line pass to an aircraft that has not moved', async () => {
    await startScene(['Follow a clearance']);
    await press('End and see the debrief');
    expect(screen.getByLabelText(/^Centre line, failed/)).toBeOnTheScreen();
  });

  it('starts from its beginning with Again', async () => {
    const { runSeconds } = await startRolling('Follow a clearance');
    await runSeconds(5);
    await press('End and see the debrief', 'Again');
    await resizeScene({ width: 844, height: 390 });
    await createGlContext();
    await runSeconds(0.1);
    expect(screen.getByLabelText('Ground speed 0 knots')).toBeOnTheScreen();
  });
});
