import { createWorldTransform } from '../../../src/scene/structures/structureModel';

describe('createWorldTransform', () => {
  const convertToWorld = createWorldTransform({ position: { x: 100, y: 50 }, headingDeg: 90 });

  it('points the front of a model along its heading', () => {
    expect(convertToWorld([0, 2, 10]).map(Math.round)).toEqual([110, 2, -50]);
  });

  it('points the left of an eastbound model north', () => {
    expect(convertToWorld([10, 0, 0]).map(Math.round)).toEqual([100, 0, -60]);
  });
});
