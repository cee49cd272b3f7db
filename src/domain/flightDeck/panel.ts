import type { ControlAppearance, PanelMarking } from './appearance';
import type { Point, Rect, Size } from '../geometry/rect';

// All lengths are millimetres on the real aircraft.

export const DECK_AREAS = ['overhead', 'glareshield', 'main', 'pedestal', 'console'] as const;
export type DeckArea = (typeof DECK_AREAS)[number];

export const AREA_TITLES: Record<DeckArea, string> = {
  overhead: 'Overhead',
  glareshield: 'Glareshield',
  main: 'Main panel',
  pedestal: 'Pedestal',
  console: 'Side console',
};

export const LIGHT_COLORS = ['red', 'amber', 'green', 'blue', 'white'] as const;
export type LightColor = (typeof LIGHT_COLORS)[number];

export interface ControlLight {
  /** As printed on the light: "FAULT". Unique within its control. */
  legend: string;
  color: LightColor;
  meaning: string;
}

/** A state that the control can be put in, or a momentary action such as "push". */
export interface ControlPosition {
  id: string;
  /** As a checklist names it: "ON", "IGN/START", "PUSH". */
  label: string;
  meaning: string;
  /** The legends of the control's lights that are lit in this position. */
  litLegends?: string[];
  /** True when the control springs back to the position that it was in. */
  isMomentary?: boolean;
}

export interface Control {
  /** Unique on the whole deck. */
  id: string;
  /** Unambiguous without the panel's title: "ENG MASTER 1", "APU BLEED". */
  name: string;
  /** The control's body, without its printed labels, relative to the panel's top left corner. */
  frame: Rect;
  appearance: ControlAppearance;
  /** What it does. */
  description: string;
  /** When it is used. */
  usage: string;
  /** Empty for an indicator, and for a control with a continuous value. */
  positions: ControlPosition[];
  /** Its position on a cold and dark aircraft. Absent when it has no position that it stays in. */
  defaultPositionId?: string;
  lights: ControlLight[];
  /** For a screen: the display guide that explains what it shows. */
  displayId?: string;
}

/** Where a panel's top left corner lies on the unfolded deck. */
export interface PanelPlacement extends Point {
  /** Swaps left and right in the layout, as on the first officer's side. Controls and text stay upright. */
  isMirrored?: boolean;
}

export interface Panel extends Size {
  id: string;
  title: string;
  area: DeckArea;
  summary: string;
  /** The captain's panel first, then its copies. */
  placements: [PanelPlacement, ...PanelPlacement[]];
  /** In reading order, which is the order of the guide's callouts. Empty for a blanking plate. */
  controls: Control[];
  markings: PanelMarking[];
  sourceIds: string[];
}

/** Position ids by control id. A control that is not listed is in its default position. */
export type ControlPositions = Record<string, string>;
