import {
  findIntersection,
  getBearingDeg,
  getDistanceNm,
  projectPosition,
} from '../../../src/domain/navigation/coordinates';

const origin = { latitudeDeg: 46, longitudeDeg: -34 };

describe('coordinates', () => {
  it('measures 60 NM for a degree of latitude', () => {
    expect(getDistanceNm(origin, { ...origin, latitudeDeg: 47 })).toBeCloseTo(60, 0);
  });

  it('projects a position on the given bearing', () => {
    expect(getBearingDeg(origin, projectPosition(origin, 250, 300))).toBeCloseTo(250);
  });

  it('projects a position at the given distance', () => {
    expect(getDistanceNm(origin, projectPosition(origin, 250, 300))).toBeCloseTo(300);
  });

  it('finds where two bearings cross', () => {
    const target = projectPosition(origin, 45, 40);
    const position = projectPosition(origin, 90, 50);
    const intersection = findIntersection(
      { position: origin, bearingDeg: 45 },
      { position, bearingDeg: getBearingDeg(position, target) },
    );
    expect(getDistanceNm(intersection ?? origin, target)).toBeLessThan(0.05);
  });

  it('finds no crossing of bearings that diverge', () => {
    const position = projectPosition(origin, 90, 50);
    expect(
      findIntersection({ position: origin, bearingDeg: 330 }, { position, bearingDeg: 30 }),
    ).toBeUndefined();
  });
});
