import { getAirport } from '../../../src/domain/airport/getAirport';
import { getDistance } from '../../../src/domain/airport/pose';

const { markings, signs, isOnPavement } = getAirport();
const rects = markings.rects.map(({ rect }) => rect);

function findStripesAt(x: number) {
  return rects.filter((rect) => Math.abs(rect.x - x) < 0.01 && rect.height > 1);
}

function findSignsNear(x: number, y: number) {
  return signs.filter(({ position }) => getDistance(position, { x, y }) < 24);
}

/** Returns the y and the length of each line across A1 between `minY` and `maxY`. */
function findCrossLines(minY: number, maxY: number) {
  return markings.strokes.flatMap(({ points: [start, end] }) =>
    start.x < 25 && start.y > minY && start.y < maxY && Math.abs(start.y - end.y) < 0.01
      ? [{ y: start.y, lengthM: getDistance(start, end) }]
      : [],
  );
}

describe('runway markings', () => {
  it.each([6, 2964])('has 12 threshold stripes of 30 m from x = %d', (x) => {
    expect(findStripesAt(x).map(({ width }) => width)).toEqual(Array(12).fill(30));
  });

  it('begins the aiming point at 400 m, with inner edges 18 m apart', () => {
    const [south, north] = findStripesAt(400).sort((first, second) => first.y - second.y);
    expect(north.y - (south.y + south.height)).toBeCloseTo(18);
  });

  it('codes the touchdown zone by distance, without the pair beside the aiming point', () => {
    expect([150, 300, 450, 600, 750, 900].map((x) => findStripesAt(x).length / 2)).toEqual([
      3, 3, 0, 2, 1, 1,
    ]);
  });

  it('paints the designator of 09 from 48 m to 57 m', () => {
    const strokes = markings.strokes.filter(({ color, points }) => color === 'white' && points[0].x < 100);
    const distancesM = strokes.flatMap(({ points, widthM }) =>
      points.flatMap(({ x }) => [x - widthM / 2, x + widthM / 2]),
    );
    expect([Math.min(...distancesM), Math.max(...distancesM)]).toEqual([
      expect.closeTo(48),
      expect.closeTo(57),
    ]);
  });

  it('starts the centre line 12 m after the designator, with a pitch of about 60 m', () => {
    const [first, second] = rects.filter(({ width, height }) => width === 30 && height === 0.9);
    expect([first.x, Math.round(second.x - first.x)]).toEqual([69, 60]);
  });
});

describe('taxiway markings', () => {
  it('puts the solid lines of pattern A on the holding side of the dashed lines', () => {
    const lines = findCrossLines(85, 95);
    const solidYs = lines.filter(({ lengthM }) => lengthM > 20).map(({ y }) => y);
    const dashedYs = lines.filter(({ lengthM }) => lengthM < 1).map(({ y }) => y);
    expect(solidYs.map((y) => y > Math.max(...dashedYs))).toEqual([true, true]);
  });

  it('puts the ladder of pattern B farther from the runway than pattern A', () => {
    expect(findCrossLines(95, 135)).toHaveLength(2);
  });

  it('keeps every stroke on the pavement', () => {
    expect(markings.strokes.flatMap(({ points }) => points).filter((point) => !isOnPavement(point))).toEqual(
      [],
    );
  });
});

describe('signs', () => {
  it('names the runway on both sides of holding point A1, with the location outboard', () => {
    const faces = findSignsNear(12, 90)
      .sort((first, second) => second.position.x - first.position.x)
      .map(({ segments }) => segments.map(({ kind, text }) => `${kind} ${text}`));
    expect(faces).toEqual([
      ['location A1', 'mandatory 09'],
      ['mandatory 09', 'location A1'],
    ]);
  });

  it('names each threshold on its own side at an intersection', () => {
    expect(findSignsNear(1400, 90)[0].segments).toContainEqual({ kind: 'mandatory', text: '27-09' });
  });

  it('points left to B for an aircraft that taxis east on A', () => {
    expect(findSignsNear(350, 200)).toMatchObject([
      {
        facingDeg: 270,
        segments: [
          { text: 'B', arrow: 'left' },
          { kind: 'location', text: 'A' },
        ],
      },
    ]);
  });

  it('keeps every sign off the pavement', () => {
    expect(signs.filter(({ position }) => isOnPavement(position))).toEqual([]);
  });
});
