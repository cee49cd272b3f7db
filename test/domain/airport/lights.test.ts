import type { AirportLight, LightSystem } from '../../../src/domain/airport/airport';
import { getAirport } from '../../../src/domain/airport/getAirport';

const { lights, stopBars, isOnPavement } = getAirport();

const WEST_DEG = 270;

function findLights(system: LightSystem, facingDeg?: number) {
  return lights.filter((light) => light.system === system && light.facingDeg === facingDeg);
}

function getCoordinates(selection: AirportLight[], axis: 'x' | 'y') {
  const coordinates = selection.map(({ position }) => Math.round(position[axis] * 10) / 10);
  return [...new Set(coordinates)].sort((first, second) => first - second);
}

function getSpacings(selection: AirportLight[], axis: 'x' | 'y') {
  const coordinates = getCoordinates(selection, axis);
  return [...new Set(coordinates.slice(1).map((coordinate, index) => coordinate - coordinates[index]))];
}

function getColors(selection: AirportLight[], minX = -Infinity, maxX = Infinity) {
  return selection
    .filter(({ position }) => position.x >= minX && position.x < maxX)
    .map(({ color }) => color);
}

describe('lights seen on the approach to 09', () => {
  const centerLine = findLights('runwayCenterLine', WEST_DEG);
  const edge = findLights('runwayEdge', WEST_DEG);
  const approach = findLights('approach', WEST_DEG);

  it.each([
    ['runwayEdge', 60],
    ['runwayCenterLine', 15],
    ['touchdownZone', 30],
    ['approach', 30],
  ] as const)('spaces the %s lights %d m apart', (system, expectedM) => {
    expect(getSpacings(findLights(system, WEST_DEG), 'x')).toEqual([expectedM]);
  });

  it('shows a white centre line until 900 m remain', () => {
    expect(new Set(getColors(centerLine, 0, 2100))).toEqual(new Set(['white']));
  });

  it('alternates red and white on the centre line from 900 m to 300 m remaining', () => {
    expect(getColors(centerLine, 2100, 2700)).toEqual(Array(20).fill(['red', 'white']).flat());
  });

  it('shows a red centre line for the last 300 m', () => {
    expect(new Set(getColors(centerLine, 2700))).toEqual(new Set(['red']));
  });

  it('shows yellow edge lights for the last 600 m', () => {
    expect(
      getCoordinates(
        edge.filter(({ color }) => color === 'yellow'),
        'x',
      )[0],
    ).toBe(2400);
  });

  it('ends the touchdown zone lights at 900 m', () => {
    expect(getCoordinates(findLights('touchdownZone', WEST_DEG), 'x').at(-1)).toBe(900);
  });

  it('shows green at the threshold and red at the far end', () => {
    const endLights = [...findLights('threshold', WEST_DEG), ...findLights('runwayEnd', WEST_DEG)];
    expect([new Set(getColors(endLights, -5, 0)), new Set(getColors(endLights, 3000))]).toEqual([
      new Set(['green']),
      new Set(['red']),
    ]);
  });

  it('extends the approach lights to 900 m', () => {
    expect(getCoordinates(approach, 'x')[0]).toBe(-900);
  });

  it('extends the red side rows to 270 m', () => {
    expect(
      getCoordinates(
        approach.filter(({ color }) => color === 'red'),
        'x',
      )[0],
    ).toBe(-270);
  });

  it('has crossbars at 150 m and 300 m', () => {
    const crossbarLights = approach.filter(
      ({ color, position }) => color === 'white' && Math.abs(position.y) > 3,
    );
    expect(getCoordinates(crossbarLights, 'x')).toEqual([-300, -150]);
  });

  it('runs the flashers toward the runway', () => {
    const sequence = findLights('approachFlasher', WEST_DEG)
      .sort((first, second) => (first.flash?.offsetS ?? 0) - (second.flash?.offsetS ?? 0))
      .map(({ position }) => position.x);
    expect(sequence).toEqual([...sequence].sort((first, second) => first - second));
  });
});

describe('taxiway lights', () => {
  it.each(stopBars)(
    'switches a red row that faces the arriving aircraft at $taxiwayName',
    ({ id, headingDeg }) => {
      const row = lights.filter(
        ({ switching }) => switching?.stopBarId === id && switching.litWhen === 'stop',
      );
      expect(row).toMatchObject(
        Array(11).fill({ color: 'red', facingDeg: expect.closeTo((headingDeg + 180) % 360) }),
      );
    },
  );

  it('shows an entering aircraft no centre line beyond a lit stop bar', () => {
    const leadOnLights = findLights('taxiwayCenterLine', 0).filter(({ position }) => position.y < 90);
    expect(new Set(leadOnLights.map(({ switching }) => switching?.litWhen))).toEqual(new Set(['cleared']));
  });

  it('shows a vacating aircraft green and yellow alternately', () => {
    expect(getColors(findLights('taxiwayCenterLine', 180), 1399, 1401)).toEqual([
      'green',
      'yellow',
      'green',
      'yellow',
    ]);
  });

  it('alternates the two lamps of a runway guard light', () => {
    const [first, second] = findLights('runwayGuard', 0);
    expect(second.flash?.offsetS).toBe(first.flash?.durationS);
  });

  it('keeps the blue edge lights off the taxiways', () => {
    const lightsOnPavement = findLights('taxiwayEdge').filter(({ position }) => isOnPavement(position));
    expect(lightsOnPavement).toEqual([]);
  });
});
