import { screen } from '@testing-library/react-native';

import * as TextModule from '../../../src/ui/Text';
import { flushAsyncWork, launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { createFakeGraphicsService } from '../../fixtures/fakeServices';
import { createGlContext, openScene, resizeScene, startScene, stepSlider } from '../../fixtures/sceneDriver';

async function startAndTaxi() {
  const scene = await startScene(['Threshold 09']);
  await press('Release the parking brake');
  await stepSlider('Thrust', 4);
  await scene.runSeconds(10);
  return { ...scene, position: scene.getFrame().aircraft.position };
}

describe('the scene setup', () => {
  it.each(['Dusk', 'Haze', 'Holding point 09', 'Reduced'])('keeps %s across a restart', async (label) => {
    const app = await launchAtHome();
    await press('3D Cockpit', label);
    await relaunchApp(app);
    await press('3D Cockpit');
    expect(screen.getByLabelText(label)).toBeChecked();
  });

  it('starts with reduced quality on a low-memory device', async () => {
    const { builds } = await startScene([], {
      graphics: createFakeGraphicsService({ isLowMemoryDevice: () => true }),
    });
    expect(builds[0].options.quality).toBe('reduced');
  });
});

describe('the scene', () => {
  it('shows its progress while it loads', async () => {
    const { runFrames } = await openScene();
    await createGlContext();
    await runFrames(1);
    expect(screen.getByLabelText('50 of 100 done')).toBeOnTheScreen();
  });

  it('says that 3D is not supported when the renderer fails to start', async () => {
    const { buildSpy, runFrames } = await openScene();
    buildSpy.mockImplementation(function* () {
      yield 0;
      throw new Error('Simulated shader failure');
    });
    await createGlContext();
    await runFrames(2);
    expect(screen.getByText('3D view not supported on this device')).toBeOnTheScreen();
  });

  it('offers reduced quality when frames are slow', async () => {
    const { runFrames, builds } = await startScene();
    await runFrames(50, 100);
    await press('Reduce quality');
    await createGlContext();
    await runFrames(2);
    expect(builds.map(({ options }) => options.quality)).toEqual(['full', 'reduced']);
  });

  it('causes no React render in the frames of an aircraft at rest', async () => {
    const { runSeconds } = await startScene();
    const textSpy = jest.spyOn(TextModule, 'Text');
    await runSeconds(5);
    expect(textSpy).not.toHaveBeenCalled();
  });

  it('draws nothing in the background, and resumes where the aircraft was', async () => {
    const { services, builds, runSeconds, runFrames, getFrame, position } = await startAndTaxi();
    await flushAsyncWork(services.lifecycle.moveToBackground);
    builds[0].renderer.render.mockClear();
    await runSeconds(30);
    expect(builds[0].renderer.render).not.toHaveBeenCalled();

    await flushAsyncWork(services.lifecycle.moveToForeground);
    await runFrames(1);
    expect(getFrame().aircraft.position).toEqual(position);
  });

  it.each([
    ['a recreated context', () => undefined],
    ['a size change', () => resizeScene({ width: 700, height: 390 })],
  ])('is rebuilt where the aircraft was after %s', async (_, changeSurface) => {
    const { builds, runFrames, getFrame, position } = await startAndTaxi();
    await changeSurface();
    await createGlContext();
    await runFrames(2);
    expect(builds.map(({ renderer }) => renderer.dispose.mock.calls.length)).toEqual([1, 0]);
    expect(getFrame().aircraft.position).toEqual(position);
  });

  it('locks landscape only while it is on top', async () => {
    const getOrientations = () =>
      screen.container
        .queryAll((node) => node.type === 'RNSScreen')
        .map((node) => node.props.screenOrientation);
    await startScene();
    expect(getOrientations().at(-1)).toBe('landscape');
    await press('Back');
    expect(getOrientations()).not.toContain('landscape');
  });

  it('is disposed on leaving', async () => {
    const { builds } = await startScene();
    await press('Back');
    expect(builds[0].renderer.dispose).toHaveBeenCalledTimes(1);
  });
});
