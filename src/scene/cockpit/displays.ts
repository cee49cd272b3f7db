import { type BufferGeometry, DynamicDrawUsage, Float32BufferAttribute } from 'three';

import { screens } from './deckFeatures.generated.json';
import { getFacet } from './deckFolding';
import {
  COMPASS_ROSE,
  DISPLAY_ATLAS_SIZE,
  GROUND_SPEED,
  HEADING_MARKS,
  HEADING_TAPE,
  SCREEN_CELLS,
  type ScreenId,
} from './displayAtlas';
import { createSurfaceGeometry, type Surface } from './surface';
import { convertToRadians, normalizeAngle } from '../../domain/geometry/polar';
import { expandRect, getCenter, type Point, type Rect } from '../../domain/geometry/rect';
import type { AircraftPose } from '../../domain/scene/sceneFrame';

export interface Displays {
  /** One quad for each layer of each screen, in paint order. */
  geometry: BufferGeometry;
  update: (aircraft: AircraftPose) => void;
}

/** Where a layer samples the atlas: the screen's point `pivot` shows the atlas pixel (x, y). */
interface Sampling extends Point {
  angleRad: number;
}

interface Layer {
  window: Rect;
  pivot: Point;
  sampling: Sampling;
  move?: (sampling: Sampling, aircraft: AircraftPose) => void;
}

/** The frame of a screen control includes this much bezel. */
const BEZEL_MM = 1.5;
const SCREEN_HEIGHT_MM = 0.6;

function createLayer(window: Rect, cell: Rect, move?: Layer['move']): Layer {
  return { window, pivot: window, sampling: { x: cell.x, y: cell.y, angleRad: 0 }, move };
}

function createHeadingTapeLayer(): Layer {
  const { window, cell, startDeg, unitsPerDeg } = HEADING_TAPE;
  return createLayer(window, cell, (sampling, { headingDeg }) => {
    const tapeDeg = normalizeAngle(headingDeg) - startDeg;
    sampling.x = cell.x + tapeDeg * unitsPerDeg - window.width / 2;
  });
}

function createCompassRoseLayer(): Layer {
  return {
    window: COMPASS_ROSE.window,
    pivot: COMPASS_ROSE.screenCenter,
    sampling: { ...getCenter(COMPASS_ROSE.cell), angleRad: 0 },
    move: (sampling, { headingDeg }) => {
      sampling.angleRad = convertToRadians(headingDeg);
    },
  };
}

function createGroundSpeedLayers(): Layer[] {
  const { window, cell, glyphs, glyphPitch, digitCount } = GROUND_SPEED;
  const blankIndex = glyphs.indexOf(' ');
  return Array.from({ length: digitCount }, (_, digitIndex) => {
    const placeValue = 10 ** (digitCount - 1 - digitIndex);
    return createLayer({ ...window, x: window.x + digitIndex * window.width }, cell, (sampling, aircraft) => {
      const leadingDigits = Math.floor(Math.round(Math.abs(aircraft.groundSpeedKt)) / placeValue);
      const isBlank = leadingDigits === 0 && placeValue > 1;
      sampling.x = cell.x + (isBlank ? blankIndex : leadingDigits % 10) * glyphPitch;
    });
  });
}

function listLayers(screenId: ScreenId): Layer[] {
  const cell = SCREEN_CELLS[screenId];
  const picture = createLayer({ ...cell, x: 0, y: 0 }, cell);
  if (screenId === 'pfd')
    return [picture, createHeadingTapeLayer(), createLayer(HEADING_MARKS.window, HEADING_MARKS.cell)];
  if (screenId === 'nd') return [picture, createCompassRoseLayer(), ...createGroundSpeedLayers()];
  return [picture];
}

function listCornerRows({ x, y, width, height }: Rect): Point[][] {
  return [y, y + height].map((cornerY) => [x, x + width].map((cornerX) => ({ x: cornerX, y: cornerY })));
}

function createQuad(screenFrame: Rect, cell: Rect, window: Rect): Surface {
  const glass = expandRect(screenFrame, -BEZEL_MM);
  const { fold } = getFacet(getCenter(glass));
  const rows = listCornerRows(window).map((row) =>
    row.map(({ x, y }) =>
      fold(
        { x: glass.x + (x * glass.width) / cell.width, y: glass.y + (y * glass.height) / cell.height },
        SCREEN_HEIGHT_MM,
      ),
    ),
  );
  return { rows };
}

export function createDisplays(): Displays {
  const quads = screens.flatMap((screen) => {
    const screenId = screen.screenId as ScreenId;
    return listLayers(screenId).map((layer) => ({
      ...layer,
      corners: listCornerRows(layer.window).flat(),
      surface: createQuad(screen, SCREEN_CELLS[screenId], layer.window),
    }));
  });
  const uvs = new Float32BufferAttribute(quads.length * 4 * 2, 2).setUsage(DynamicDrawUsage);

  function update(aircraft: AircraftPose): void {
    let vertexIndex = 0;
    for (const { corners, pivot, sampling, move } of quads) {
      move?.(sampling, aircraft);
      const cosine = Math.cos(sampling.angleRad);
      const sine = Math.sin(sampling.angleRad);
      for (const { x, y } of corners) {
        const atlasX = sampling.x + (x - pivot.x) * cosine - (y - pivot.y) * sine;
        const atlasY = sampling.y + (x - pivot.x) * sine + (y - pivot.y) * cosine;
        uvs.setXY(vertexIndex++, atlasX / DISPLAY_ATLAS_SIZE.width, 1 - atlasY / DISPLAY_ATLAS_SIZE.height);
      }
    }
    uvs.needsUpdate = true;
  }

  return {
    geometry: createSurfaceGeometry(quads.map(({ surface }) => surface)).setAttribute('uv', uvs),
    update,
  };
}
