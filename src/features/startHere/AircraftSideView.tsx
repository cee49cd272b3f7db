import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

// The aircraft faces right and is 200 units long. The origin is where its main wheels touch the ground.
const FUSELAGE =
  'M-106-34L-70-33H66C74-33 78-31 82-28L86-24C91-22 94-20 94-18C94-14 82-10 66-10H-44C-62-10-84-20-106-29Z';
const BELLY = 'M93-16C89-13 79-10 66-10H-44C-52-10-61-12-70-15H80Z';
const FIN = 'M-62-33L-72-37L-93-66H-103L-95-33Z';
const FIN_STRIPE = 'M-80-48L-85-55L-98-46L-96-38Z';
const TAILPLANE = 'M-82-28L-101-34H-108L-98-26Z';
const WING = 'M26-15L-17-24L-22-30H-25L-24-22L-12-13C0-11 18-11 26-15Z';
const ENGINE = 'M18-12L22-14C28-16 36-16 40-15V-4C36-3 28-3 22-5L18-7L11-9.5Z';
const ENGINE_LIP = 'M38-15.4L40.5-15V-4L38-3.6Z';
const COCKPIT_WINDOWS = 'M75-28H80.5L84.5-24H74Z';
const DOORS = 'M63-29h5v11h-5zM-68-29h5v11h-5z';
const CABIN_WINDOWS = 'M-57-25H58';
const GEAR_LEGS = 'M0-12V-3M67-10V-3';
const WHEELS = 'M-3.5-3.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M64.5-2.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0';

export interface AircraftPose {
  x: number;
  y: number;
  pitchDeg: number;
  isGearDown: boolean;
}

export function AircraftSideView({ x, y, pitchDeg, isGearDown }: AircraftPose): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${-pitchDeg})`}>
      {isGearDown && (
        <>
          <Path d={GEAR_LEGS} stroke="#AAB6C4" strokeWidth={1.8} />
          <Path d={WHEELS} fill="#0B1119" />
        </>
      )}
      <Path d={FIN} fill="#0B5C94" />
      <Path d={FIN_STRIPE} fill="#4CC9F5" />
      <Path d={FUSELAGE} fill="#F7FAFD" />
      <Path d={BELLY} fill="#D5DEEA" />
      <Path d={CABIN_WINDOWS} stroke="#26344A" strokeWidth={2.4} strokeDasharray="1.7 2.1" />
      <Path d={COCKPIT_WINDOWS} fill="#26344A" />
      <Path d={DOORS} fill="none" stroke="#9AABC1" strokeWidth={0.6} />
      <Path d={TAILPLANE + WING} fill="#A5B3C5" />
      <Path d={ENGINE} fill="#0B5C94" />
      <Path d={ENGINE_LIP} fill="#D5DEEA" />
    </G>
  );
}
