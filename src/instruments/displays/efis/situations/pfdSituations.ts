import speedLimits from '../../../../../content/limits/speeds.json';
import { createLimitLookup, type Limit } from '../../../../domain/content/limit';
import { convertMachToAirspeedKt } from '../../../../domain/performance/atmosphere';
import type { IlsSignal, PfdProps, SpeedMarks } from '../pfd/pfdProps';

const getLimit = createLimitLookup(speedLimits.limits as Limit[]);

// The characteristic speeds are illustrative values for one A320 of 65 t.
const CONF_3_MARKS: SpeedMarks = {
  vmaxKt: getLimit('vfe-3').value,
  vfeNextKt: getLimit('vfe-full').value,
  flapRetractionKt: 151,
  vlsKt: 140,
};
const CRUISE_ALTITUDE_FT = 35_000;
const CRUISE_MACH = 0.78;
const CRUISE_AIRSPEED_KT = convertMachToAirspeedKt(CRUISE_MACH, CRUISE_ALTITUDE_FT);
const QNH = { qnhHpa: 1018 };

export const TAKEOFF_PFD: PfdProps = {
  modes: {
    thrustMode: { flexTemperatureCelsius: 55 },
    verticalMode: 'SRS',
    armedVerticalMode: 'CLB',
    lateralMode: 'RWY',
    armedLateralMode: 'NAV',
    autothrust: 'armed',
  },
  attitude: { pitchDeg: 0, rollDeg: 0 },
  speed: {
    airspeedKt: 112,
    trendKt: 33,
    target: { speedKt: 147, source: 'managed' },
    marks: { v1Kt: 135, vrKt: 141 },
  },
  altitude: { altitudeFt: 220, target: { altitudeFt: 5000, source: 'selected' }, baroSetting: QNH },
  verticalSpeedFpm: 0,
  headingDeg: 263,
  trackDeg: 263,
  law: 'normal',
  radioHeightFt: 0,
  flightDirector: { pitchDeg: 6.3, lateral: { axis: 'yaw', angleDeg: 0 } },
  sidestick: { pitchRatio: 0, rollRatio: 0 },
};

export const CLIMB_PFD: PfdProps = {
  modes: {
    thrustMode: 'THR CLB',
    verticalMode: 'CLB',
    armedVerticalMode: 'ALT',
    lateralMode: 'NAV',
    changedColumns: ['thrust', 'vertical'],
    autopilot: 'AP1',
    autothrust: 'active',
  },
  attitude: { pitchDeg: 10, rollDeg: 20 },
  speed: {
    airspeedKt: 183,
    trendKt: 10,
    target: { speedKt: 250, source: 'managed' },
    marks: { vmaxKt: getLimit('vfe-1f').value, vfeNextKt: getLimit('vfe-2').value, slatRetractionKt: 196 },
  },
  altitude: { ...TAKEOFF_PFD.altitude, altitudeFt: 2160 },
  verticalSpeedFpm: 1300,
  headingDeg: 284,
  trackDeg: 287,
  law: 'normal',
  radioHeightFt: 1930,
  flightDirector: { pitchDeg: 0, lateral: { axis: 'roll', angleDeg: 0 } },
};

export const CRUISE_PFD: PfdProps = {
  modes: {
    thrustMode: 'MACH',
    verticalMode: 'ALT CRZ',
    lateralMode: 'NAV',
    autopilot: 'AP1',
    autothrust: 'active',
  },
  attitude: { pitchDeg: 2.5, rollDeg: 0 },
  speed: {
    airspeedKt: CRUISE_AIRSPEED_KT,
    mach: CRUISE_MACH,
    target: { speedKt: CRUISE_AIRSPEED_KT, source: 'managed' },
    marks: {
      vmaxKt: convertMachToAirspeedKt(getLimit('mmo').value, CRUISE_ALTITUDE_FT),
      overspeedProtectionKt: convertMachToAirspeedKt(getLimit('mmo').value + 0.01, CRUISE_ALTITUDE_FT),
      greenDotKt: 230,
    },
  },
  altitude: {
    altitudeFt: CRUISE_ALTITUDE_FT,
    target: { altitudeFt: CRUISE_ALTITUDE_FT, source: 'selected' },
    baroSetting: 'STD',
  },
  verticalSpeedFpm: 0,
  headingDeg: 312,
  trackDeg: 317,
  law: 'normal',
  flightDirector: { pitchDeg: 0, lateral: { axis: 'roll', angleDeg: 0 } },
};

export const APPROACH_ILS: IlsSignal = {
  ident: 'IXKE',
  frequencyMhz: 109.5,
  courseDeg: 84,
  distanceNm: 4.6,
  localizerDots: 0.2,
  glideslopeDots: -0.3,
};

export const ILS_APPROACH_PFD: PfdProps = {
  modes: {
    thrustMode: 'SPEED',
    verticalMode: 'G/S',
    lateralMode: 'LOC',
    approachCapability: 'CAT3 DUAL',
    autopilot: 'AP1+2',
    autothrust: 'active',
  },
  attitude: { pitchDeg: 1.5, rollDeg: 0 },
  speed: {
    airspeedKt: 156,
    trendKt: -4,
    target: { speedKt: 144, source: 'managed' },
    marks: { ...CONF_3_MARKS, alphaProtectionKt: 128, alphaMaxKt: 119 },
  },
  altitude: { altitudeFt: 1720, target: { altitudeFt: 4000, source: 'selected' }, baroSetting: QNH },
  verticalSpeedFpm: -800,
  headingDeg: 80,
  trackDeg: 85,
  law: 'normal',
  radioHeightFt: 1510,
  minimum: { reference: 'BARO', valueFt: 410 },
  flightDirector: { pitchDeg: 0, lateral: { axis: 'roll', angleDeg: 0 } },
  ils: APPROACH_ILS,
};

export const TCAS_RA_PFD: PfdProps = {
  modes: { thrustMode: 'SPEED', autothrust: 'active' },
  attitude: { pitchDeg: 3.5, rollDeg: 0 },
  speed: {
    airspeedKt: convertMachToAirspeedKt(0.662, 18_260),
    mach: 0.662,
    target: { speedKt: 315, source: 'selected' },
    marks: { vmaxKt: getLimit('vmo').value, overspeedProtectionKt: getLimit('vmo').value + 6 },
  },
  altitude: { altitudeFt: 18_260, target: { altitudeFt: 18_000, source: 'selected' }, baroSetting: 'STD' },
  verticalSpeedFpm: 1700,
  headingDeg: 137,
  trackDeg: 134,
  law: 'normal',
  resolutionAdvisory: { avoid: { minFpm: -6000, maxFpm: 1500 }, flyTo: { minFpm: 1500, maxFpm: 2000 } },
};

export const ALTERNATE_LAW_PFD: PfdProps = {
  modes: {},
  attitude: { pitchDeg: 2.5, rollDeg: -12 },
  speed: {
    airspeedKt: 146,
    target: { speedKt: 146, source: 'selected' },
    marks: { ...CONF_3_MARKS, stallWarningKt: 121 },
  },
  altitude: { altitudeFt: 3380, target: { altitudeFt: 3000, source: 'selected' }, baroSetting: QNH },
  verticalSpeedFpm: -900,
  headingDeg: 128,
  trackDeg: 131,
  selectedHeadingDeg: 114,
  law: 'alternate',
  flightPathAngleDeg: -3.3,
};
