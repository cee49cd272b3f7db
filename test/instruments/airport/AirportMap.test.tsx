import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { getAirport } from '../../../src/domain/airport/getAirport';
import type { Rect } from '../../../src/domain/geometry/rect';
import { AirportMap } from '../../../src/instruments/airport/AirportMap';
import { convertToMapRect } from '../../../src/instruments/airport/mapGeometry';

const APRON_VIEW: Rect = { x: 400, y: -550, width: 500, height: 500 };
const WHOLE_VIEW: Rect = { ...convertToMapRect(getAirport().bounds), x: -100, width: 3200, height: 600 };

async function renderMap(visibleRect: Rect, widthPx: number, clearedStopBarIds: string[] = []) {
  await render(
    <Svg>
      <AirportMap
        visibleRect={visibleRect}
        scale={widthPx / visibleRect.width}
        clearedStopBarIds={clearedStopBarIds}
      />
    </Svg>,
  );
}

function getLabels() {
  return new Set(
    screen.container
      .queryAll(({ props }) => typeof props.content === 'string')
      .map(({ props }) => props.content),
  );
}

/** The path of the stop bar on A1, 90 m north of the runway. */
function findStopBarA1() {
  return screen.container.queryAll(({ props }) => /M23\.5 -90L0\.5 -90/.test(props.d));
}

describe('AirportMap', () => {
  it('names every taxiway and both runway ends, but no stand, for the whole airport', async () => {
    await renderMap(WHOLE_VIEW, 358);
    expect(getLabels()).toEqual(new Set(['A', 'A1', 'A2', 'A3', 'A4', 'A5', 'B', 'C', 'L', '09', '27']));
  });

  it('names the stands when zoomed in', async () => {
    await renderMap(APRON_VIEW, 160);
    expect(getLabels()).toContain('4');
  });

  it('omits the names outside visibleRect', async () => {
    await renderMap(APRON_VIEW, 160);
    expect(getLabels()).not.toContain('A5');
  });

  it('draws a lit stop bar with north up', async () => {
    await renderMap(APRON_VIEW, 500);
    expect(findStopBarA1()).toHaveLength(1);
  });

  it('omits a cleared stop bar', async () => {
    await renderMap(APRON_VIEW, 500, ['stop-bar-a1']);
    expect(findStopBarA1()).toHaveLength(0);
  });
});
