import type { Coordinates } from './coordinates';

export const NAVAID_TYPES = ['VOR', 'VOR/DME', 'NDB'] as const;
export const APPROACH_TYPES = ['ILS', 'LOC', 'RNAV', 'VOR/DME', 'VOR', 'NDB'] as const;
export const CONSTRAINT_TYPES = ['at', 'atOrAbove', 'atOrBelow'] as const;
export const TURN_DIRECTIONS = ['L', 'R'] as const;

export const GLIDE_PATH_DEG = 3;
export const THRESHOLD_CROSSING_HEIGHT_FT = 50;

export interface Fix {
  ident: string;
  position: Coordinates;
}

export interface Station {
  ident: string;
  /** MHz for a VOR or localiser, kHz for an NDB. */
  frequency: number;
}

export interface Navaid extends Fix, Station {
  type: (typeof NAVAID_TYPES)[number];
}

export interface AltitudeConstraint {
  type: (typeof CONSTRAINT_TYPES)[number];
  altitudeFt: number;
}

export interface ProcedureLeg {
  fixIdent: string;
  altitudeConstraint?: AltitudeConstraint;
  speedConstraintKt?: number;
}

export interface Transition {
  ident: string;
  legs: ProcedureLeg[];
}

/** A SID or a STAR. */
export interface TerminalProcedure extends Transition {
  runwayIdents: string[];
  transitions: Transition[];
}

/** Its last leg is the final approach fix, from which it descends to the threshold. */
export interface Approach extends Transition {
  type: (typeof APPROACH_TYPES)[number];
  runwayIdent: string;
  /** The VOR or NDB that defines the final course. */
  navaidIdent?: string;
  vias: Transition[];
  missedApproachLegs: ProcedureLeg[];
}

/** Its position is the threshold. */
export interface Runway extends Fix {
  courseDeg: number;
  lengthM: number;
  localizer?: Station;
}

export interface Airport extends Fix {
  name: string;
  elevationFt: number;
  transitionAltitudeFt: number;
  runways: Runway[];
  sids: TerminalProcedure[];
  stars: TerminalProcedure[];
  approaches: Approach[];
}

export interface Airway {
  ident: string;
  fixIdents: string[];
}

export interface PublishedHold {
  fixIdent: string;
  inboundCourseDeg: number;
  turnDirection: (typeof TURN_DIRECTIONS)[number];
}

export interface CompanyRoute {
  ident: string;
  originIdent: string;
  destinationIdent: string;
  firstFixIdent: string;
  segments: { airwayIdent: string; toIdent: string }[];
}

export interface NavigationDatabase {
  ident: string;
  /** The dates of the cycle, as the STATUS page shows them. */
  validity: string;
  airports: Airport[];
  navaids: Navaid[];
  waypoints: Fix[];
  airways: Airway[];
  holds: PublishedHold[];
  companyRoutes: CompanyRoute[];
}
