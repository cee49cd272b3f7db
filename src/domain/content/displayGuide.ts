import type { McduSetup } from './walkthrough';
import type { Rect } from '../geometry/rect';

export const DISPLAY_GROUPS = ['efis', 'ecam', 'mcdu'] as const;
export type DisplayGroup = (typeof DISPLAY_GROUPS)[number];

/** The width and height of every display, in the units of its drawing. */
export const DISPLAY_SIZE = 600;
export const DISPLAY_RECT: Rect = { x: 0, y: 0, width: DISPLAY_SIZE, height: DISPLAY_SIZE };

export interface DisplaySituation {
  id: string;
  label: string;
  /** What the picture shows. It is also the drawing's text alternative. */
  description: string;
  /** In the mcdu group: the state whose page is drawn. */
  mcduSetup?: McduSetup;
}

export interface DisplayCallout {
  id: string;
  title: string;
  text: string;
  /** The indicator's bounds by situation id. The callout is absent from the other situations. */
  targets: Record<string, Rect>;
}

export interface DisplayGuide {
  id: string;
  title: string;
  group: DisplayGroup;
  /** The position within its group in the guide list. */
  order: number;
  summary: string;
  situations: [DisplaySituation, ...DisplaySituation[]];
  callouts: DisplayCallout[];
  sourceIds: string[];
}
