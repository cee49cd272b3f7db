import { RUNWAY_RECT } from '../../../src/domain/airport/layout';
import { PAPI_UNITS } from '../../../src/domain/airport/papi';
import { SIGHT_VARIANTS } from '../../../src/domain/content/sightPosition';
import { containsRect } from '../../../src/domain/geometry/rect';
import { describeFrame } from '../../../src/domain/sightPicture/describeFrame';
import { METRES_PER_FT, METRES_PER_NM } from '../../../src/domain/sightPicture/flightPath';
import { getFrameGeometry, SIGHT_POSITION_IDS } from '../../../src/domain/sightPicture/frameGeometry';
import {
  getAimingPointDepressionDeg,
  getApparentRunwaySize,
  getEyePoint,
  getPapiColors,
} from '../../../src/domain/sightPicture/pilotView';
import { projectGroundPoint } from '../../../src/domain/sightPicture/sightCamera';

// Calculated apart from the app, for a 3° path, a 50 ft crossing height and a PAPI 400 m past the threshold.
const REFERENCE_ROWS = [
  {
    distanceNm: 10,
    wheelFt: 3234,
    eyeFt: 3253,
    papiFt: [2710, 3072, 3434, 3797],
    widthDeg: 0.14,
    lengthDeg: 0.43,
  },
  {
    distanceNm: 5,
    wheelFt: 1642,
    eyeFt: 1661,
    papiFt: [1384, 1569, 1753, 1938],
    widthDeg: 0.28,
    lengthDeg: 0.76,
  },
  {
    distanceNm: 3,
    wheelFt: 1005,
    eyeFt: 1024,
    papiFt: [853, 967, 1081, 1195],
    widthDeg: 0.46,
    lengthDeg: 1.13,
  },
  { distanceNm: 2, wheelFt: 687, eyeFt: 706, papiFt: [588, 666, 745, 824], widthDeg: 0.69, lengthDeg: 1.49 },
  { distanceNm: 1, wheelFt: 368, eyeFt: 387, papiFt: [323, 366, 409, 452], widthDeg: 1.39, lengthDeg: 2.25 },
];

const getState = (positionId, variant) => getFrameGeometry(positionId, variant).camera.state;
const getInitials = (colors) => colors.map((color) => color[0].toUpperCase()).join('');

describe.each(REFERENCE_ROWS)('on the profile at $distanceNm NM', (row) => {
  const positionId = `${row.distanceNm}-nm`;
  const state = getState(positionId, 'on-profile');
  const eye = getEyePoint(state);

  it('has the reference wheel height', () => {
    expect(Math.round(state.heightFt)).toBe(row.wheelFt);
  });

  it('has the reference eye height, within 3 ft', () => {
    expect(Math.abs(eye.heightM / METRES_PER_FT - row.eyeFt)).toBeLessThan(3);
  });

  it('shows the runway at the reference size, within 2%', () => {
    const { widthDeg, lengthDeg } = getApparentRunwaySize(eye);
    expect(Math.abs(widthDeg / row.widthDeg - 1)).toBeLessThan(0.02);
    expect(Math.abs(lengthDeg / row.lengthDeg - 1)).toBeLessThan(0.02);
  });

  it('shows the aiming point 3° below the horizon', () => {
    expect(getAimingPointDepressionDeg(eye)).toBeCloseTo(3, 1);
  });

  it('turns one more PAPI light white, from the left, within 4 ft of each reference height', () => {
    const getIndication = (eyeFt) =>
      getInitials(
        getPapiColors({ x: -row.distanceNm * METRES_PER_NM, y: 0, heightM: eyeFt * METRES_PER_FT }),
      );
    expect(row.papiFt.map((eyeFt) => `${getIndication(eyeFt - 4)} ${getIndication(eyeFt + 4)}`)).toEqual([
      'RRRR WRRR',
      'WRRR WWRR',
      'WWRR WWWR',
      'WWWR WWWW',
    ]);
  });

  it.each(SIGHT_VARIANTS)('fits the runway and the PAPI into the %s inset', (variant) => {
    const { inset } = getFrameGeometry(positionId, variant);
    const picture = { x: 0, y: 0, width: 1, height: 1 };
    for (const point of [RUNWAY_RECT, { x: RUNWAY_RECT.width, y: 0 }, PAPI_UNITS[0].position]) {
      const projectedPoint = projectGroundPoint(inset.camera, picture, point);
      expect(containsRect(picture, { ...projectedPoint, width: 0, height: 0 })).toBe(true);
    }
  });
});

describe('the frames', () => {
  it.each([
    ['10-nm', 'WWWW', 'RRRR'],
    ['5-nm', 'WWWW', 'RRRR'],
    ['3-nm', 'WWWW', 'RRRR'],
    ['2-nm', 'WWWR', 'WRRR'],
    ['1-nm', 'WWWW', 'RRRR'],
    ['threshold', 'WWWW', 'RRRR'],
  ])('show WWRR on the profile at %s, %s when high and %s when low', (positionId, high, low) => {
    const indications = SIGHT_VARIANTS.map((variant) =>
      getInitials(getPapiColors(getEyePoint(getState(positionId, variant)))),
    );
    expect(indications).toEqual(['WWRR', high, low]);
  });

  it.each(SIGHT_POSITION_IDS)('are in order of height at %s, all airborne', (positionId) => {
    const [onProfileFt, highFt, lowFt] = SIGHT_VARIANTS.map(
      (variant) => getState(positionId, variant).heightFt,
    );
    expect(highFt).toBeGreaterThan(onProfileFt);
    expect(onProfileFt).toBeGreaterThan(lowFt);
    expect(lowFt).toBeGreaterThan(0);
  });

  it('show the approach pitch in a late flare, and the most pitch in an early one', () => {
    const pitchesDeg = SIGHT_VARIANTS.map((variant) => getState('flare', variant).pitchDeg);
    expect(pitchesDeg).toEqual([expect.closeTo(5.4, 1), 6.5, 2.5]);
  });

  it('refuse an unknown position', () => {
    expect(() => getFrameGeometry('4-nm', 'high')).toThrow('Unknown positionId "4-nm"');
  });
});

describe('describeFrame', () => {
  const descriptions = SIGHT_POSITION_IDS.map((id) =>
    SIGHT_VARIANTS.map((variant) => describeFrame(getFrameGeometry(id, variant))),
  );

  it("tells a position's variants apart", () => {
    for (const texts of descriptions) expect(new Set(texts).size).toBe(SIGHT_VARIANTS.length);
  });

  it('never names the variant', () => {
    expect(descriptions.join(' ')).not.toMatch(/\b(high|low|profile|early|late)\b/i);
  });
});
