import { APPROACH_ILS, CRUISE_PFD, ILS_APPROACH_PFD, TAKEOFF_PFD } from './pfdSituations';
import { movePosition } from '../nd/mapProjection';
import type { MapPosition, NdProps } from '../nd/ndProps';

// Every ident is fictional.
const MAP_CENTER: MapPosition = { eastNm: 0, northNm: 0 };

function locate(bearingDeg: number, distanceNm: number): MapPosition {
  return movePosition(MAP_CENTER, bearingDeg, distanceNm);
}

export const TAKEOFF_ND: NdProps = {
  view: {
    mode: 'arc',
    flightPlan: {
      paths: [
        {
          style: 'active',
          points: [
            locate(264, 1.4),
            { ...locate(264, 4), ident: 'XK261' },
            { ...locate(281, 6.6), ident: 'TAVLO', constraint: '+2500' },
            { ...locate(282, 14), ident: 'ORNIX' },
          ],
        },
      ],
      toWaypoint: { ident: 'XK261', bearingDeg: 264, distanceNm: 4, arrivalTime: '09:16' },
      runways: [
        { ...locate(84, 0.4), airportIdent: 'XKES', designator: '26', courseDeg: 264, lengthNm: 1.8 },
      ],
      pseudoWaypoints: [{ ...locate(281.5, 9), kind: 'levelOff' }],
    },
  },
  rangeNm: 10,
  headingDeg: TAKEOFF_PFD.headingDeg,
  trackDeg: TAKEOFF_PFD.trackDeg,
  groundSpeedKt: 104,
  trueAirspeedKt: 112,
  wind: { fromDeg: 250, speedKt: 8 },
  navaids: [{ kind: 'VOR', receiver: 1, ident: 'XKS', bearingDeg: 238, distanceNm: 6.2 }],
  message: 'GPS PRIMARY',
};

export const CRUISE_ND: NdProps = {
  view: {
    mode: 'arc',
    flightPlan: {
      paths: [
        {
          style: 'active',
          points: [
            locate(137, 40),
            { ...locate(317, 52), ident: 'VELKO' },
            { ...locate(329, 101), ident: 'RUMAX' },
            { ...locate(326, 190), ident: 'DORVI' },
          ],
        },
      ],
      toWaypoint: { ident: 'VELKO', bearingDeg: 317, distanceNm: 52, arrivalTime: '10:24' },
      pseudoWaypoints: [{ ...locate(327.3, 137), kind: 'topOfDescent' }],
    },
  },
  rangeNm: 160,
  headingDeg: CRUISE_PFD.headingDeg,
  trackDeg: CRUISE_PFD.trackDeg,
  groundSpeedKt: 438,
  trueAirspeedKt: 450,
  wind: { fromDeg: 242, speedKt: 41 },
  weather: {
    tiltDeg: -1.5,
    cells: [
      { ...locate(286, 104), radiusNm: 19, peakIntensity: 'heavy' },
      { ...locate(275, 122), radiusNm: 12, peakIntensity: 'moderate' },
      { ...locate(294, 131), radiusNm: 7, peakIntensity: 'light' },
    ],
  },
  navaids: [{ kind: 'VOR', receiver: 2, ident: 'XLM', bearingDeg: 348, distanceNm: 87 }],
};

export const ILS_APPROACH_ND: NdProps = {
  view: { mode: 'roseIls', ils: APPROACH_ILS },
  rangeNm: 10,
  headingDeg: ILS_APPROACH_PFD.headingDeg,
  trackDeg: ILS_APPROACH_PFD.trackDeg,
  groundSpeedKt: 150,
  trueAirspeedKt: 160,
  wind: { fromDeg: 28, speedKt: 17 },
  approachName: 'ILS08',
  navaids: [{ kind: 'ADF', receiver: 2, ident: 'XE', bearingDeg: 148 }],
};

export const ROSE_NAV_ND: NdProps = {
  view: {
    mode: 'roseNav',
    flightPlan: {
      paths: [
        {
          style: 'active',
          points: [
            locate(186, 30),
            { ...locate(88, 6.1), ident: 'KELPA' },
            { ...locate(66, 13.5), ident: 'NOVIK' },
            locate(85, 40),
          ],
        },
      ],
      toWaypoint: { ident: 'KELPA', bearingDeg: 88, distanceNm: 6.1, arrivalTime: '10:51' },
    },
  },
  rangeNm: 20,
  headingDeg: 24,
  trackDeg: 26,
  selectedHeadingDeg: 50,
  groundSpeedKt: 262,
  trueAirspeedKt: 275,
  wind: { fromDeg: 350, speedKt: 16 },
  traffic: [
    { ...locate(345, 8), threat: 'other', relativeAltitudeFt: 2100 },
    { ...locate(140, 3.5), threat: 'proximate', relativeAltitudeFt: -1000, verticalTrend: 'descending' },
    { ...locate(46, 6), threat: 'trafficAdvisory', relativeAltitudeFt: 700 },
    {
      ...locate(354, 3.3),
      threat: 'resolutionAdvisory',
      relativeAltitudeFt: 300,
      verticalTrend: 'descending',
    },
  ],
};

export const ROSE_VOR_ND: NdProps = {
  view: {
    mode: 'roseVor',
    vor: { ident: 'XKS', frequencyMhz: 114.3, courseDeg: 160, deviationDots: 1.4, direction: 'to' },
  },
  rangeNm: 40,
  headingDeg: 180,
  trackDeg: 177,
  selectedHeadingDeg: 195,
  groundSpeedKt: 226,
  trueAirspeedKt: 232,
  wind: { fromDeg: 242, speedKt: 14 },
  navaids: [
    { kind: 'VOR', receiver: 1, ident: 'XKS', bearingDeg: 167, distanceNm: 14.2, isManuallyTuned: true },
    { kind: 'VOR', receiver: 2, ident: 'XLM', bearingDeg: 296, distanceNm: 43 },
  ],
};

const THRESHOLD = locate(84, 9);
const ARRIVAL_FIX = { eastNm: -12, northNm: 11 };
const INITIAL_APPROACH_FIX = { eastNm: -8.8, northNm: -0.9 };

export const PLAN_ND: NdProps = {
  view: {
    mode: 'plan',
    aircraftPosition: { eastNm: -25, northNm: 17.5 },
    flightPlan: {
      paths: [
        {
          style: 'active',
          points: [
            { eastNm: -40, northNm: 25 },
            { ...ARRIVAL_FIX, ident: 'NOVIK' },
            { ...INITIAL_APPROACH_FIX, ident: 'ELMUR', isAfterDiscontinuity: true },
            { ...MAP_CENTER, ident: 'FI08' },
            THRESHOLD,
          ],
        },
        {
          style: 'missedApproach',
          points: [
            locate(84, 11.3),
            locate(84, 14.5),
            {
              eastNm: 17,
              northNm: 19.5,
              ident: 'SOLBA',
              hold: { inboundCourseDeg: 8, turnDirection: 'left' },
            },
          ],
        },
        {
          style: 'temporary',
          points: [ARRIVAL_FIX, { eastNm: -2.5, northNm: 13.5, ident: 'GIMBO' }, MAP_CENTER],
        },
        {
          style: 'secondary',
          points: [
            INITIAL_APPROACH_FIX,
            { eastNm: -11, northNm: -7.5 },
            { eastNm: -2, northNm: -13, ident: 'WEXIL' },
            { eastNm: 32, northNm: -13 },
          ],
        },
      ],
      toWaypoint: { ident: 'NOVIK', bearingDeg: 117, distanceNm: 14.5, arrivalTime: '10:55' },
      runways: [{ ...THRESHOLD, airportIdent: 'XKES', designator: '08', courseDeg: 84, lengthNm: 1.8 }],
      pseudoWaypoints: [{ eastNm: -18.5, northNm: 14.25, kind: 'deceleration' }],
    },
  },
  rangeNm: 40,
  headingDeg: 113,
  trackDeg: 117,
  groundSpeedKt: 274,
  trueAirspeedKt: 275,
  wind: { fromDeg: 28, speedKt: 17 },
  approachName: 'ILS08',
};
