import * as fc from 'fast-check';

import { applyDeadZone, createInputFilter } from '../../../src/domain/controller/inputFilter';

function createRecordingFilter() {
  const inputs = [];
  return { inputs, ...createInputFilter((input) => inputs.push(input)) };
}

describe('applyDeadZone', () => {
  it.each([
    ['leftStickX', 0.14, 0],
    ['leftStickX', -0.14, 0],
    ['leftStickX', -1, -1],
    ['leftStickX', 1.2, 1],
    ['leftStickX', NaN, 0],
    ['rightTrigger', 0.04, 0],
    ['rightTrigger', -1, 0],
    ['rightTrigger', 1, 1],
  ])('maps %s at %f to %f', (axis, rawValue, expectedValue) => {
    expect(applyDeadZone(axis, rawValue)).toBe(expectedValue);
  });

  it('has no step at the edge of the dead zone', () => {
    expect(applyDeadZone('leftStickX', 0.151)).toBeCloseTo(0, 2);
  });

  it('is monotonic', async () => {
    const rawValue = fc.double({ min: -2, max: 2, noNaN: true });
    await fc.assert(
      fc.property(rawValue, rawValue, (first, second) => {
        const [low, high] = [Math.min(first, second), Math.max(first, second)];
        return applyDeadZone('leftStickX', low) <= applyDeadZone('leftStickX', high);
      }),
      { seed: 1 },
    );
  });
});

describe('createInputFilter', () => {
  it('drops the noise of a resting stick', () => {
    const { push, inputs } = createRecordingFilter();
    for (const value of [0.02, -0.05, 0.1]) push({ type: 'axis', axis: 'leftStickX', value });
    expect(inputs).toEqual([]);
  });

  it('passes a repeated press once', () => {
    const { push, inputs } = createRecordingFilter();
    push({ type: 'button', button: 'a', isPressed: true });
    push({ type: 'button', button: 'a', isPressed: true });
    expect(inputs).toHaveLength(1);
  });

  it('releases each held axis and button', () => {
    const { push, releaseAll, inputs } = createRecordingFilter();
    push({ type: 'axis', axis: 'rightTrigger', value: 1 });
    push({ type: 'button', button: 'rightShoulder', isPressed: true });
    releaseAll();
    expect(inputs.slice(2)).toEqual([
      { type: 'axis', axis: 'rightTrigger', value: 0 },
      { type: 'button', button: 'rightShoulder', isPressed: false },
    ]);
  });
});
