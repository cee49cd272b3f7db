import type { Point } from '../../../../domain/geometry/rect';
import { getSideX, type Side } from '../sides';

interface DoorLayout extends Point {
  width: number;
  height: number;
  /** Shown beside the door while it is open. */
  legend: string;
  legendSide: Side;
}

function createExit(side: Side, y: number, legend: string): DoorLayout {
  return { x: getSideX(side, 28), y, width: 12, height: 20, legend, legendSide: side };
}

/** `x` and `y` are the centre of each symbol. */
export const DOOR_LAYOUTS = {
  forwardAvionics: { x: 300, y: 82, width: 18, height: 10, legend: 'AVIONIC', legendSide: 0 },
  leftAvionics: { x: 286, y: 110, width: 10, height: 17, legend: 'AVIONIC', legendSide: 0 },
  rightAvionics: { x: 314, y: 110, width: 10, height: 17, legend: 'AVIONIC', legendSide: 1 },
  forwardLeftCabin: createExit(0, 150, 'CABIN'),
  forwardRightCabin: createExit(1, 150, 'CABIN'),
  aftAvionics: { x: 310, y: 190, width: 17, height: 10, legend: 'AVIONIC', legendSide: 1 },
  forwardCargo: { x: 324, y: 220, width: 20, height: 20, legend: 'CARGO', legendSide: 1 },
  forwardLeftOverwing: createExit(0, 306, 'EMER EXIT'),
  forwardRightOverwing: createExit(1, 306, 'EMER EXIT'),
  aftLeftOverwing: createExit(0, 334, 'EMER EXIT'),
  aftRightOverwing: createExit(1, 334, 'EMER EXIT'),
  aftCargo: { x: 324, y: 384, width: 20, height: 20, legend: 'CARGO', legendSide: 1 },
  bulkCargo: { x: 322, y: 416, width: 10, height: 20, legend: 'BULK', legendSide: 1 },
  aftLeftCabin: createExit(0, 460, 'CABIN'),
  aftRightCabin: createExit(1, 460, 'CABIN'),
} satisfies Record<string, DoorLayout>;

export type DoorId = keyof typeof DOOR_LAYOUTS;

export const DOOR_IDS = Object.keys(DOOR_LAYOUTS) as DoorId[];
