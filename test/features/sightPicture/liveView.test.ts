import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as AttitudeSphereModule from '../../../src/instruments/displays/efis/pfd/AttitudeSphere';
import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { createFakeGraphicsService, createFakeSpeechService } from '../../fixtures/fakeServices';
import { createGlContext, installFakeScene, stepSlider } from '../../fixtures/sceneDriver';

const FROM_FRAMES = ['Sight Picture', /^Live view/];
const FROM_CAT_II_GUIDE = ['Approaches', /^ILS CAT II,/, /^See it at the minimum/];

async function startLiveView(labels = FROM_FRAMES, options = {}) {
  const app = await launchAtHome(options);
  await press(...labels);
  const scene = installFakeScene();
  await createGlContext();
  await scene.runFrames(2);
  return { ...app, ...scene };
}

describe('the live view', () => {
  it('flies towards the runway during playback', async () => {
    const { runSeconds, getFrame } = await startLiveView();
    await press('Play');
    await runSeconds(2);
    expect(getFrame().aircraft.position.x).toBeCloseTo(-18326, -1);
  });

  it('moves the aircraft with a drag of the distance slider', async () => {
    const { runFrames, getFrame } = await startLiveView();
    await fireEvent(screen.getByTestId('Distance track'), 'layout', {
      nativeEvent: { layout: { width: 324 } },
    });
    await flushAsyncWork(() =>
      fireGestureHandler(getByGestureTestId('Distance'), [{ x: 20 }, { x: 200 }, { x: 400 }]),
    );
    await runFrames(1);
    expect(getFrame().aircraft.heightM).toBeCloseTo(0);
  });

  it('answers a height offset on the PAPI and the glideslope', async () => {
    await startLiveView();
    await stepSlider('Height offset', -4);
    expect(screen.getByLabelText('PAPI: 1 white, 3 red')).toBeOnTheScreen();
    expect(screen.getByLabelText('Glideslope: 1.0 dots low')).toBeOnTheScreen();
  });

  it('renders the PFD at most five times a second', async () => {
    const { runFrames } = await startLiveView(FROM_CAT_II_GUIDE);
    await press('Play');
    const sphereSpy = jest.spyOn(AttitudeSphereModule, 'AttitudeSphere');
    for (let frameIndex = 0; frameIndex < 50; frameIndex++) await runFrames(1, 20);
    expect(sphereSpy.mock.calls.length).toBeGreaterThan(0);
    expect(sphereSpy.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('builds the scene again for another time and weather', async () => {
    const { builds, runFrames } = await startLiveView();
    await press('Night', 'Haze');
    await runFrames(2);
    expect(builds.at(-1).options.conditions).toEqual({
      timeOfDay: 'night',
      weather: 'haze',
      visibilityM: 5000,
    });
  });

  it('opens from the CAT II guide at its decision height, in its fog', async () => {
    const { builds } = await startLiveView(FROM_CAT_II_GUIDE);
    expect(screen.getByLabelText('Height: 100 ft')).toBeOnTheScreen();
    expect(builds[0].options.conditions).toEqual({ timeOfDay: 'day', weather: 'lowVis', visibilityM: 200 });
  });

  it('reports the touchdown and offers another approach', async () => {
    const { runSeconds } = await startLiveView(FROM_CAT_II_GUIDE);
    await press('Play');
    await runSeconds(11);
    expect(screen.getByText('Touchdown, 410 m in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fly again')).toBeOnTheScreen();
  });

  it('does not call the path on profile once it is on the runway', async () => {
    const { runSeconds } = await startLiveView(FROM_CAT_II_GUIDE);
    await press('Play');
    await runSeconds(11);
    expect(screen.getByLabelText('Height offset')).toHaveAccessibilityValue({ text: 'On the runway' });
  });

  it('offers the frames when the scene cannot load', async () => {
    const graphics = createFakeGraphicsService({
      loadImage: () => Promise.reject(new Error('Simulated failure')),
    });
    await launchAtHome({ graphics });
    await press(...FROM_CAT_II_GUIDE, 'Open the frames');
    expect(screen.getByRole('tab', { name: '10 NM' })).toBeSelected();
  });
});

describe("the live view's callouts", () => {
  async function playToFiftyFeet({ runSeconds }) {
    await press('Play');
    await runSeconds(4.4);
  }

  it('are spoken during playback', async () => {
    const app = await startLiveView(FROM_CAT_II_GUIDE);
    await playToFiftyFeet(app);
    expect(app.services.speech.getSpokenTexts()).toEqual(['Fifty']);
  });

  it('are not spoken when muted', async () => {
    const app = await startLiveView(FROM_CAT_II_GUIDE);
    await press('Mute the callouts');
    await playToFiftyFeet(app);
    expect(app.services.speech.getSpokenTexts()).toEqual([]);
  });

  it('are shown on a device without a voice', async () => {
    await playToFiftyFeet(await startLiveView(FROM_CAT_II_GUIDE, { speech: createFakeSpeechService([]) }));
    expect(screen.getByText('“Fifty”')).toBeOnTheScreen();
  });

  it('stop when the screen is left', async () => {
    const app = await startLiveView(FROM_CAT_II_GUIDE);
    await playToFiftyFeet(app);
    await press('Back');
    expect(app.services.speech.isSpeaking()).toBe(false);
  });
});
