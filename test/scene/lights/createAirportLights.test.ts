import { type Mesh, Vector3 } from 'three';

import type { AirportLight, PapiUnit } from '../../../src/domain/airport/airport';
import { getAirport } from '../../../src/domain/airport/getAirport';
import { createAirportLamp } from '../../../src/scene/lights/airportLamps';
import { createAirportLights } from '../../../src/scene/lights/createAirportLights';
import { LAMP_COLORS } from '../../../src/scene/lights/lamp';
import { createPartContext, EXTERNAL_FRAME } from '../../fixtures/partContext';

const { lights, papiUnits, stopBars } = getAirport();
const [STOP_BAR_ID, OTHER_STOP_BAR_ID] = stopBars.map(({ id }) => id);

function updateLamps(clearedStopBarIds: string[], eyePosition = new Vector3()): Mesh {
  const context = createPartContext();
  context.camera.position.copy(eyePosition);
  const part = createAirportLights(context);
  part.update?.({ ...EXTERNAL_FRAME, clearedStopBarIds });
  return part.object.children[0] as Mesh;
}

/** Returns the colours of the lamps that are switched on at `mount`. */
function getLitColors({ geometry }: Mesh, mount: AirportLight | PapiUnit): string[] {
  const { lampPosition, lampColor, lampLevel } = geometry.attributes;
  const isNear = (attribute: typeof lampColor, index: number, expected: number[]): boolean =>
    new Vector3().fromBufferAttribute(attribute, index).distanceTo(new Vector3(...expected)) < 0.01;
  return [...lampLevel.array.keys()]
    .filter((index) => lampLevel.getX(index) === 1)
    .filter((index) => isNear(lampPosition, index, [mount.position.x, mount.heightM, -mount.position.y]))
    .flatMap((index) =>
      Object.keys(LAMP_COLORS).filter((name) => isNear(lampColor, index, LAMP_COLORS[name])),
    );
}

function findSwitchedLight(litWhen: 'stop' | 'cleared'): AirportLight {
  return lights.filter(
    ({ switching }) => switching?.stopBarId === STOP_BAR_ID && switching.litWhen === litWhen,
  )[0];
}

describe('createAirportLights', () => {
  it('keeps a stop bar lit when another one is cleared', () => {
    expect(getLitColors(updateLamps([OTHER_STOP_BAR_ID]), findSwitchedLight('stop'))).toEqual(['red']);
  });

  it('switches off a cleared stop bar', () => {
    expect(getLitColors(updateLamps([STOP_BAR_ID]), findSwitchedLight('stop'))).toEqual([]);
  });

  it('switches on a lead-on light when its stop bar is cleared', () => {
    const leadOnLight = findSwitchedLight('cleared');
    const unclearedColors = getLitColors(updateLamps([]), leadOnLight);

    expect(getLitColors(updateLamps([STOP_BAR_ID]), leadOnLight)).toEqual([...unclearedColors, 'green']);
  });

  it.each([
    [80, ['red', 'red', 'red', 'red']],
    [118, ['white', 'white', 'red', 'red']],
    [160, ['white', 'white', 'white', 'white']],
  ])('shows a camera at 1 NM and %d m the PAPI colours %j', (heightM, expectedColors) => {
    const lamps = updateLamps([], new Vector3(-1852, heightM, 0));

    expect(papiUnits.slice(0, 4).flatMap((unit) => getLitColors(lamps, unit))).toEqual(expectedColors);
  });
});

describe('createAirportLamp', () => {
  it('aims the beam of a light that faces west along -x', () => {
    expect(createAirportLamp({ ...lights[0], facingDeg: 270 }).beam?.direction[0]).toBeCloseTo(-1);
  });

  it.each([
    ['stopBar', 1],
    ['runwayGuard', 1],
    ['runwayEdge', 0],
  ])('gives a %s light a daylightFraction of %d', (system, expectedFraction) => {
    const [light] = lights.filter((candidate) => candidate.system === system);

    expect(createAirportLamp(light).daylightFraction).toBe(expectedFraction);
  });
});
