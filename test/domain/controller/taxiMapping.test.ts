import { getTaxiCommand, moveView } from '../../../src/domain/controller/taxiMapping';
import { VIEW_LIMITS } from '../../../src/domain/scene/sceneFrame';
import { createView } from '../../../src/domain/scene/sceneView';

const AT_REST = { yaw: 0, pitch: 0, zoom: 0 };

describe('getTaxiCommand', () => {
  it('gives less than a third of the tiller at half stick', () => {
    expect(getTaxiCommand({ type: 'axis', axis: 'leftStickX', value: 0.5 }).value).toBeLessThan(1 / 3);
  });

  it('acts on the press of a button and not on its release', () => {
    expect(getTaxiCommand({ type: 'button', button: 'b', isPressed: false })).toBeUndefined();
  });

  it.each([
    ['rightShoulder', true, 1],
    ['leftShoulder', true, -1],
    ['rightShoulder', false, 0],
  ])('sets the zoom rate for %s with isPressed %s to %i', (button, isPressed, value) => {
    expect(getTaxiCommand({ type: 'button', button, isPressed })).toEqual({
      type: 'viewRate',
      name: 'zoom',
      value,
    });
  });
});

describe('moveView', () => {
  it('looks up in the cockpit when the stick is up', () => {
    expect(moveView(createView('cockpit'), { ...AT_REST, pitch: 1 }, 0.1).pitchDeg).toBeGreaterThan(0);
  });

  it('turns by the same angle at any frame rate', () => {
    const rates = { ...AT_REST, yaw: 0.5 };
    const afterTwoFrames = moveView(moveView(createView('cockpit'), rates, 0.1), rates, 0.1);
    expect(afterTwoFrames.yawDeg).toBeCloseTo(moveView(createView('cockpit'), rates, 0.2).yawDeg);
  });

  it('stops at the zoom limit', () => {
    expect(moveView(createView('cockpit'), { ...AT_REST, zoom: 1 }, 10).zoom).toBe(
      VIEW_LIMITS.cockpit.zoom[1],
    );
  });
});
