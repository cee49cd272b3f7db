import type { ReactElement } from 'react';

import { Label } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';

const WING_PATH = 'M408 342h22l3 12h-28Z';
const SLAT_TRACK = { x: 402, y: 343, stepX: -27, stepY: 8, positionCount: 3 };
const FLAP_TRACK = { x: 436, y: 343, stepX: 27, stepY: 6, positionCount: 4 };
const SLAT_OUTLINE = 'l-17 3l-7 13l18 -4Z';
const FLAP_OUTLINE = 'l21 4l4 11l-22 -4Z';

const SURFACE_POSITIONS = {
  '0': { slat: 0, flap: 0 },
  '1': { slat: 1, flap: 0 },
  '1+F': { slat: 1, flap: 1 },
  '2': { slat: 2, flap: 2 },
  '3': { slat: 2, flap: 3 },
  FULL: { slat: 3, flap: 4 },
};

export type FlapConfiguration = keyof typeof SURFACE_POSITIONS;
type Track = typeof SLAT_TRACK;

function getMoveCommand({ x, y, stepX, stepY }: Track, position: number): string {
  return `M${x + position * stepX} ${y + position * stepY}`;
}

function getSurfacePath(track: Track, position: number, outline: string): string {
  const linkPath = `${getMoveCommand(track, 0)}l${position * track.stepX} ${position * track.stepY}`;
  return linkPath + getMoveCommand(track, position) + outline;
}

function getMarksPath(track: Track): string {
  const markTrack = { ...track, x: track.x + track.stepX * 0.45, y: track.y + 7.5 };
  return Array.from(
    { length: track.positionCount },
    (_, index) => `${getMoveCommand(markTrack, index + 1)}h1`,
  ).join('');
}

export function SlatsAndFlaps({ configuration }: { configuration: FlapConfiguration }): ReactElement {
  const { slat, flap } = SURFACE_POSITIONS[configuration];
  return (
    <>
      <Stroke path={WING_PATH} color="white" width={2} />
      <Stroke
        path={getSurfacePath(SLAT_TRACK, slat, SLAT_OUTLINE) + getSurfacePath(FLAP_TRACK, flap, FLAP_OUTLINE)}
        color="green"
      />
      {configuration !== '0' && (
        <>
          <Stroke path={getMarksPath(SLAT_TRACK) + getMarksPath(FLAP_TRACK)} color="white" width={4.5} />
          <Label text="S" x={338} y={354} />
          <Label text="F" x={510} y={348} />
          <Label text={configuration} x={419} y={390} size={22} color="green" />
        </>
      )}
    </>
  );
}
