import type { ReactElement } from 'react';

import { ND_PROJECTION, renderTaxiScreens } from './taxiScreens';
import { Viewport } from './Viewport';
import { expandRect, getCenter } from '../../../src/domain/geometry/rect';
import type { Mcdu } from '../../../src/domain/mcdu/createMcdu';
import { DisplayText } from '../../../src/instruments/displays/DisplayText';
import { Cover } from '../../../src/instruments/displays/efis/drawing/Cover';
import { Shape } from '../../../src/instruments/displays/efis/drawing/Shape';
import { CompassScale } from '../../../src/instruments/displays/efis/nd/CompassScale';
import { HeadingTape } from '../../../src/instruments/displays/efis/pfd/HeadingTape';
import { PFD_CENTER } from '../../../src/instruments/displays/efis/pfd/pfdLayout';
import { createDiamondPath } from '../../../src/instruments/paths';
import {
  COMPASS_ROSE,
  GROUND_SPEED,
  HEADING_MARKS,
  HEADING_TAPE,
  SCREEN_CELLS,
  type ScreenId,
} from '../../../src/scene/cockpit/displayAtlas';

const TAPE_TILE_DEG = 10;
/** A tile is cut from this far right of the lubber line, where the tape has no other mark. */
const TAPE_TILE_OFFSET_DEG = 5;

function HeadingTapeLayer(): ReactElement[] {
  const { cell, window, startDeg, unitsPerDeg } = HEADING_TAPE;
  const tileWidth = TAPE_TILE_DEG * unitsPerDeg;
  const source = { ...window, x: PFD_CENTER.x + TAPE_TILE_OFFSET_DEG * unitsPerDeg, width: tileWidth };
  return Array.from({ length: Math.round(cell.width / tileWidth) }, (_, index) => {
    const headingDeg = startDeg + index * TAPE_TILE_DEG - TAPE_TILE_OFFSET_DEG + 360;
    return (
      <Viewport
        key={index}
        source={source}
        target={{ ...cell, x: cell.x + index * tileWidth, width: tileWidth }}
      >
        <HeadingTape headingDeg={headingDeg} trackDeg={headingDeg} />
      </Viewport>
    );
  });
}

function HeadingMarksLayer(): ReactElement {
  const { x, y } = getCenter(HEADING_MARKS.cell);
  return (
    <>
      <Shape path={`M${x} ${y - 22}v27`} stroke="yellow" strokeWidth={5} />
      <Shape path={createDiamondPath({ x, y: y + 11 }, 6, 8)} stroke="green" strokeWidth={2.8} />
    </>
  );
}

function GroundSpeedLayer(): ReactElement[] {
  const { cell, glyphs, glyphPitch } = GROUND_SPEED;
  return [...glyphs].map((glyph, index) => {
    const x = cell.x + index * glyphPitch;
    return (
      <g key={glyph}>
        <Cover rects={[expandRect({ ...cell, x }, 12)]} />
        <DisplayText text={glyph} x={x} y={cell.y + 22} size={21} color="green" />
      </g>
    );
  });
}

export function DisplayAtlas({ mcdu }: { mcdu: Mcdu }): ReactElement {
  return (
    <>
      {Object.entries(renderTaxiScreens(mcdu)).map(([screenId, screen]) => {
        const cell = SCREEN_CELLS[screenId as ScreenId];
        return (
          <Viewport key={screenId} source={{ ...cell, x: 0, y: 0 }} target={cell}>
            {screen}
          </Viewport>
        );
      })}
      <HeadingTapeLayer />
      <HeadingMarksLayer />
      <CompassScale
        projection={{ ...ND_PROJECTION, center: getCenter(COMPASS_ROSE.cell) }}
        halfAngleDeg={180}
        labelStepDeg={10}
        getLabelSize={(bearingDeg) => (bearingDeg % 30 === 0 ? 26 : 18)}
      />
      <GroundSpeedLayer />
    </>
  );
}
