import { layOutWindEnvelope } from '../../../src/instruments/charts/windEnvelopeLayout';

const LIMITS_KT = { headwindKt: 30, tailwindKt: 10, crosswindKt: 20 };

describe('layOutWindEnvelope', () => {
  it('draws the three components to one scale', () => {
    const { origin, corners } = layOutWindEnvelope(LIMITS_KT, 300);
    const dpPerKt = (corners[1].x - origin.x) / 20;
    expect([origin.y - corners[1].y, corners[2].y - origin.y]).toEqual([
      expect.closeTo(30 * dpPerKt),
      expect.closeTo(10 * dpPerKt),
    ]);
  });

  it('leaves the side without a limit open', () => {
    const { corners, edges } = layOutWindEnvelope({ ...LIMITS_KT, headwindKt: null }, 300);
    expect(edges).not.toContainEqual([corners[0], corners[1]]);
  });
});
