import {
  getCharacteristicSpeeds,
  getGreenDotKt,
  getVappKt,
} from '../../../src/domain/performance/characteristicSpeeds';

describe('characteristic speeds', () => {
  it('match the table at 60 tonnes', () => {
    expect(getCharacteristicSpeeds(60000)).toEqual({
      vlsFullKt: 130,
      vlsConf3Kt: 134,
      flapRetractionKt: 145,
      slatRetractionKt: 189,
      greenDotKt: 205,
    });
  });

  it('interpolate between rows', () => {
    expect(getCharacteristicSpeeds(62500).vlsFullKt).toBe(133);
  });

  it('add 1 kt to green dot for each 1,000 ft above FL200', () => {
    expect(getGreenDotKt(60000, 35000)).toBe(220);
  });

  it.each([
    [-10, 135],
    [30, 140],
    [60, 145],
  ])('give a headwind of %i kt a VAPP of %i kt over a VLS of 130 kt', (headwindKt, expectedKt) => {
    expect(getVappKt(130, headwindKt)).toBe(expectedKt);
  });
});
