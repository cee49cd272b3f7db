import type { HeadingProps, IlsSignal } from '../pfd/pfdProps';

/** Nautical miles from the centre of the map. North is the reference of every bearing. */
export interface MapPosition {
  eastNm: number;
  northNm: number;
}

export interface Hold {
  inboundCourseDeg: number;
  turnDirection: 'left' | 'right';
}

export interface RoutePoint extends MapPosition {
  /** A point without an ident only shapes the line. */
  ident?: string;
  /** No leg is drawn to this point. */
  isAfterDiscontinuity?: boolean;
  hold?: Hold;
  /** An altitude constraint that is predicted to be met, as the CSTR pushbutton shows it. */
  constraint?: string;
}

export type RouteStyle = 'active' | 'temporary' | 'secondary' | 'missedApproach';

export interface RoutePath {
  style: RouteStyle;
  points: RoutePoint[];
}

/** The position is the threshold. */
export interface Runway extends MapPosition {
  airportIdent: string;
  designator: string;
  courseDeg: number;
  lengthNm: number;
}

export interface PseudoWaypoint extends MapPosition {
  kind: 'levelOff' | 'topOfDescent' | 'deceleration';
}

export interface ToWaypoint {
  /** The point of the active path with this ident is drawn in white. */
  ident: string;
  bearingDeg: number;
  distanceNm: number;
  /** UTC, as "HH:MM". */
  arrivalTime?: string;
}

export interface FlightPlan {
  paths: RoutePath[];
  toWaypoint?: ToWaypoint;
  runways?: Runway[];
  pseudoWaypoints?: PseudoWaypoint[];
}

export interface Navaid {
  kind: 'VOR' | 'ADF';
  /** Pointer 1 has a single line and its data on the left; pointer 2 a double line and its data on the right. */
  receiver: 1 | 2;
  ident: string;
  bearingDeg: number;
  distanceNm?: number;
  isManuallyTuned?: boolean;
}

export interface Traffic extends MapPosition {
  threat: 'other' | 'proximate' | 'trafficAdvisory' | 'resolutionAdvisory';
  relativeAltitudeFt: number;
  verticalTrend?: 'climbing' | 'descending';
}

export interface WeatherCell extends MapPosition {
  radiusNm: number;
  peakIntensity: 'light' | 'moderate' | 'heavy';
}

export interface Weather {
  cells: WeatherCell[];
  tiltDeg: number;
}

export interface VorSignal extends Pick<IlsSignal, 'ident' | 'frequencyMhz' | 'courseDeg'> {
  /** Positive where the course lies to the right of an aircraft flying along it. */
  deviationDots: number;
  direction: 'to' | 'from';
}

export interface Wind {
  fromDeg: number;
  speedKt: number;
}

/** The map is centred on the aircraft, except in PLAN. */
export type NdView =
  | { mode: 'arc' | 'roseNav'; flightPlan: FlightPlan }
  | { mode: 'plan'; flightPlan: FlightPlan; aircraftPosition?: MapPosition }
  | { mode: 'roseVor'; vor: VorSignal }
  | { mode: 'roseIls'; ils: IlsSignal };
export type NdMode = NdView['mode'];

/** `selectedHeadingDeg` means that HDG mode is engaged, so the active path is dashed. */
export interface NdProps extends HeadingProps {
  view: NdView;
  /** The EFIS panel's range: the distance ahead in ARC, and the diameter in the other modes. */
  rangeNm: 10 | 20 | 40 | 80 | 160 | 320;
  groundSpeedKt: number;
  trueAirspeedKt?: number;
  wind?: Wind;
  navaids?: Navaid[];
  /** Given while TCAS is on, even with no traffic in range. */
  traffic?: Traffic[];
  weather?: Weather;
  approachName?: string;
  message?: string;
}
