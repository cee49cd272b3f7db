import type { IlsDeviation } from '../drawing/DeviationScale';

/** Magenta when the FMGS manages it, cyan when it is selected on the FCU. */
export type TargetSource = 'managed' | 'selected';

export type ThrustMode =
  | 'MAN TOGA'
  | 'MAN MCT'
  | 'THR MCT'
  | 'THR CLB'
  | 'THR IDLE'
  | 'SPEED'
  | 'MACH'
  | { flexTemperatureCelsius: number };
export type VerticalMode =
  'SRS' | 'CLB' | 'OP CLB' | 'ALT*' | 'ALT' | 'ALT CRZ' | 'DES' | 'OP DES' | 'G/S*' | 'G/S';
export type LateralMode = 'RWY' | 'RWY TRK' | 'NAV' | 'HDG' | 'TRACK' | 'LOC*' | 'LOC' | 'GA TRK';
export type ModeColumn = 'thrust' | 'vertical' | 'lateral';

export interface FlightModes {
  thrustMode?: ThrustMode;
  verticalMode?: VerticalMode;
  armedVerticalMode?: VerticalMode;
  lateralMode?: LateralMode;
  armedLateralMode?: LateralMode;
  /** The columns whose mode has just changed. They are boxed. */
  changedColumns?: ModeColumn[];
  approachCapability?: 'CAT1' | 'CAT2' | 'CAT3 SINGLE' | 'CAT3 DUAL';
  autopilot?: 'AP1' | 'AP2' | 'AP1+2';
  autothrust?: 'armed' | 'active';
}

export interface Minimum {
  reference: 'BARO' | 'RADIO';
  valueFt: number;
}

/** Only the speeds that are given are drawn. */
export interface SpeedMarks {
  v1Kt?: number;
  vrKt?: number;
  flapRetractionKt?: number;
  slatRetractionKt?: number;
  greenDotKt?: number;
  vfeNextKt?: number;
  vlsKt?: number;
  alphaProtectionKt?: number;
  alphaMaxKt?: number;
  stallWarningKt?: number;
  vmaxKt?: number;
  overspeedProtectionKt?: number;
}

export interface SpeedProps {
  airspeedKt: number;
  /** The change of airspeed expected in the next 10 s. */
  trendKt?: number;
  mach?: number;
  target?: { speedKt: number; source: TargetSource };
  marks: SpeedMarks;
}

export interface AltitudeProps {
  altitudeFt: number;
  target: { altitudeFt: number; source: TargetSource };
  baroSetting: 'STD' | { qnhHpa: number };
}

export interface AttitudeProps {
  /** Positive nose up. */
  pitchDeg: number;
  /** Positive right wing down. */
  rollDeg: number;
  /** Positive where the index moves right. */
  lateralAccelerationG?: number;
}

/** Each command is the change that the bar asks for: positive up or right. */
export interface FlightDirectorCommands {
  pitchDeg: number;
  lateral: { axis: 'roll' | 'yaw'; angleDeg: number };
}

/** Fractions of full travel: positive aft and right. */
export interface SidestickPosition {
  pitchRatio: number;
  rollRatio: number;
}

export interface VerticalSpeedBand {
  minFpm: number;
  maxFpm: number;
}

export interface ResolutionAdvisory {
  avoid: VerticalSpeedBand;
  flyTo?: VerticalSpeedBand;
}

export interface IlsSignal extends IlsDeviation {
  ident: string;
  frequencyMhz: number;
  courseDeg: number;
  distanceNm?: number;
}

export interface HeadingProps {
  headingDeg: number;
  trackDeg: number;
  selectedHeadingDeg?: number;
}

export interface PfdProps extends HeadingProps {
  modes: FlightModes;
  attitude: AttitudeProps;
  speed: SpeedProps;
  altitude: AltitudeProps;
  verticalSpeedFpm: number;
  law: 'normal' | 'alternate';
  radioHeightFt?: number;
  minimum?: Minimum;
  /** Absent while the flight directors are off. */
  flightDirector?: FlightDirectorCommands;
  /** Given on the ground only. */
  sidestick?: SidestickPosition;
  /** Given in TRK-FPA, where it positions the flight path vector. */
  flightPathAngleDeg?: number;
  resolutionAdvisory?: ResolutionAdvisory;
  /** Given while the LS pushbutton is on. */
  ils?: IlsSignal;
}
