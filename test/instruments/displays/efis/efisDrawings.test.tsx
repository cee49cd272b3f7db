import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import isisGuide from '../../../../content/displays/isis.json';
import ndGuide from '../../../../content/displays/nd.json';
import pfdGuide from '../../../../content/displays/pfd.json';
import { EFIS_DRAWINGS } from '../../../../src/instruments/displays/efis/efisDrawings';
import { Nd } from '../../../../src/instruments/displays/efis/nd/Nd';
import { Pfd } from '../../../../src/instruments/displays/efis/pfd/Pfd';
import { CRUISE_ND, ROSE_NAV_ND } from '../../../../src/instruments/displays/efis/situations/ndSituations';
import {
  CRUISE_PFD,
  ILS_APPROACH_PFD,
  TAKEOFF_PFD,
} from '../../../../src/instruments/displays/efis/situations/pfdSituations';

const MAX_NODE_COUNT = 300;
const SITUATIONS = Object.entries(EFIS_DRAWINGS).flatMap(([displayId, renderers]) =>
  Object.entries(renderers).map(([situationId, renderSituation]) => ({
    displayId,
    situationId,
    renderSituation,
  })),
);

async function renderNodes(content: ReactElement) {
  await render(<Svg>{content}</Svg>);
  return screen.container.queryAll(() => true);
}

async function renderTexts(content: ReactElement): Promise<string[]> {
  const nodes = await renderNodes(content);
  return nodes.flatMap(({ props }) => props.content ?? []);
}

it.each([pfdGuide, ndGuide, isisGuide])('has a renderer for each situation of the $id guide', (guide) => {
  expect(Object.keys(EFIS_DRAWINGS[guide.id] ?? {})).toEqual(guide.situations.map(({ id }) => id));
});

it.each(SITUATIONS)('draws $displayId $situationId within the node budget', async ({ renderSituation }) => {
  expect((await renderNodes(renderSituation())).length).toBeLessThan(MAX_NODE_COUNT);
});

describe('Pfd', () => {
  it('scrolls the speed tape with the airspeed', async () => {
    const texts = await renderTexts(<Pfd {...CRUISE_PFD} speed={{ airspeedKt: 180, marks: {} }} />);

    expect(texts).toEqual(expect.arrayContaining(['140', '160', '180', '200', '220']));
  });

  it('prints V1 as a number while it is above the tape', async () => {
    const texts = await renderTexts(<Pfd {...TAKEOFF_PFD} speed={{ airspeedKt: 0, marks: { v1Kt: 137 } }} />);

    expect(texts).toContain('137');
  });

  it('prints an off-scale target as a flight level on STD', async () => {
    const altitude = { ...CRUISE_PFD.altitude, altitudeFt: 20_000 };

    expect(await renderTexts(<Pfd {...CRUISE_PFD} altitude={altitude} />)).toContain('FL350');
  });

  it.each([
    [90, 180],
    [-90, -180],
    [35, 60],
  ])('draws finite paths at pitch %d and roll %d', async (pitchDeg, rollDeg) => {
    const nodes = await renderNodes(<Pfd {...ILS_APPROACH_PFD} attitude={{ pitchDeg, rollDeg }} />);

    expect(nodes.map(({ props }) => props.d).join()).not.toMatch(/NaN|Infinity/);
  });
});

describe('Nd', () => {
  it('omits a waypoint beyond the selected range', async () => {
    expect(await renderTexts(<Nd {...CRUISE_ND} rangeNm={80} />)).not.toContain('RUMAX');
  });

  it('omits traffic in PLAN', async () => {
    const texts = await renderTexts(
      <Nd {...ROSE_NAV_ND} view={{ mode: 'plan', flightPlan: { paths: [] } }} />,
    );

    expect(texts).not.toContain('+21');
  });

  it('draws a route of 100 visible waypoints within the node budget', async () => {
    const points = Array.from({ length: 100 }, (_, index) => ({
      eastNm: 0,
      northNm: index,
      ident: `WP${index}`,
    }));
    const flightPlan = { paths: [{ style: 'active' as const, points }] };

    const nodes = await renderNodes(<Nd {...CRUISE_ND} view={{ mode: 'arc', flightPlan }} />);

    expect(nodes.length).toBeLessThan(MAX_NODE_COUNT);
  });
});
