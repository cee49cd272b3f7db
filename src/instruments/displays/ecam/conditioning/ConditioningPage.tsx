import type { ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Dial, type DialScale } from '../indicators/Dial';
import { Heading, Label, UnitLabel } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Valve, type ValveState } from '../indicators/Valve';

const FUSELAGE_PATH =
  'M62 158L92 148Q108 116 140 116H478L498 126M62 192Q84 206 118 206M170 206H256M304 206H390M438 206H478L498 196M212 116V206M347 156V206';
const MAX_DUCT_CELSIUS = 80;
const MANIFOLD_Y = 350;
const TRIM_SCALE: DialScale = {
  radius: 42,
  min: 0,
  max: 1,
  startAngleDeg: -45,
  endAngleDeg: 45,
  ticks: [0.5],
};

export const ZONE_NAMES = ['CKPT', 'FWD', 'AFT'] as const;
export type ZoneName = (typeof ZONE_NAMES)[number];

const ZONE_XS: Record<ZoneName, number> = { CKPT: 144, FWD: 280, AFT: 414 };

export interface ZoneState {
  temperatureCelsius: number;
  ductTemperatureCelsius: number;
  /** 0 is closed (cold) and 1 is fully open (hot). */
  trimValveRatio: number;
}

export interface ConditioningPageProps {
  zones: Record<ZoneName, ZoneState>;
  hotAirValve: ValveState;
}

function Zone({ name, zone }: { name: ZoneName; zone: ZoneState }): ReactElement {
  const x = ZONE_XS[name];
  return (
    <>
      <Label text={name} x={x} y={152} />
      <Label text={zone.temperatureCelsius.toFixed(0)} x={x} y={182} size={22} color="green" />
      <Label
        text={zone.ductTemperatureCelsius.toFixed(0)}
        x={x}
        y={238}
        color={getStatusColor(zone.ductTemperatureCelsius < MAX_DUCT_CELSIUS)}
      />
      <Dial center={{ x, y: 302 }} scale={TRIM_SCALE} value={zone.trimValveRatio} />
      <Label text="C" x={x - 46} y={292} />
      <Label text="H" x={x + 46} y={292} />
    </>
  );
}

export function ConditioningPage({ zones, hotAirValve }: ConditioningPageProps): ReactElement {
  const branchPaths = ZONE_NAMES.map((name) => `M${ZONE_XS[name]} 302V${MANIFOLD_Y}`);
  return (
    <>
      <Heading text="COND" x={44} y={28} />
      <Label text="TEMP:" x={520} y={52} />
      <UnitLabel text="°C" x={568} y={52} />
      <Stroke path={FUSELAGE_PATH} color="grey" width={3} />
      <Stroke
        path={`M${ZONE_XS.CKPT} ${MANIFOLD_Y}H526${branchPaths.join('')}`}
        color={getStatusColor(hotAirValve.isOpen || !hotAirValve.isAbnormal)}
      />
      {ZONE_NAMES.map((name) => (
        <Zone key={name} name={name} zone={zones[name]} />
      ))}
      <Valve x={492} y={MANIFOLD_Y} pipe="horizontal" {...hotAirValve} />
      <Label text="HOT" x={556} y={346} />
      <Label text="AIR" x={556} y={369} />
    </>
  );
}
