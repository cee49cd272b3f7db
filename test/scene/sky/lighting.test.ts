import { createConditions } from '../../../scripts/gl-host/sceneFixtures';
import { calculateLighting } from '../../../src/scene/sky/lighting';

describe('calculateLighting', () => {
  it.each([75, 550, 40000])('leaves 5%% contrast at a visibilityM of %d', (visibilityM) => {
    const { extinctionPerM } = calculateLighting({ timeOfDay: 'day', weather: 'lowVis', visibilityM });

    expect(Math.exp(-extinctionPerM * visibilityM)).toBeCloseTo(0.05);
  });

  it('gives a blue sky on a clear day', () => {
    const { skyColor } = calculateLighting(createConditions('day', 'clear'));

    expect(skyColor.b).toBeGreaterThan(1.5 * skyColor.r);
  });

  it('reddens the sun at dusk', () => {
    const { sunColor } = calculateLighting(createConditions('dusk', 'clear'));

    expect(sunColor.r).toBeGreaterThan(2 * sunColor.b);
  });

  it('makes the sky brighter than the sun under an overcast', () => {
    const { sunColor, skyColor } = calculateLighting(createConditions('day', 'overcast'));

    expect(skyColor.g).toBeGreaterThan(sunColor.g);
  });
});
