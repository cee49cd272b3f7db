import type { ReactElement } from 'react';

import { getExceedanceColor } from '../colorRules';
import { GeneratorBox } from '../electrical/GeneratorBox';
import type { GeneratorState } from '../electrical/parameters';
import { Dial, type DialScale } from '../indicators/Dial';
import { Heading, Label } from '../indicators/Label';
import { ParameterBox } from '../indicators/ParameterBox';
import { ParameterName } from '../indicators/ParameterName';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { Valve, type ValveState } from '../indicators/Valve';
import { CENTER_X } from '../sides';

const SPEED_AMBER_PERCENT = 102;
const SPEED_RED_PERCENT = 107;
const EGT_AMBER_MARGIN_CELSIUS = 33;

const SPEED_SCALE: DialScale = {
  radius: 54,
  min: 0,
  max: 120,
  startAngleDeg: -125,
  endAngleDeg: 65,
  ticks: [0, 50, 100],
  labels: { 0: '0', 100: '10' },
};
const EGT_SCALE: DialScale = {
  radius: 54,
  min: 300,
  max: 1150,
  startAngleDeg: -125,
  endAngleDeg: 80,
  ticks: [300, 700, 1000],
  labels: { 300: '3', 700: '7', 1000: '10' },
};

export interface ApuPageProps {
  isAvailable: boolean;
  /** Null until the APU is available. */
  generator: GeneratorState | null;
  isGeneratorOnLine: boolean;
  bleedValve: ValveState;
  bleedPressurePsi: number;
  speedPercent: number;
  egtCelsius: number;
  /** Higher during the start than once running. */
  maxEgtCelsius: number;
  isFlapOpen: boolean;
}

function ApuDials({ speedPercent, egtCelsius, maxEgtCelsius }: ApuPageProps): ReactElement {
  const speedColor = getExceedanceColor(speedPercent, SPEED_AMBER_PERCENT, SPEED_RED_PERCENT);
  const egtAmberCelsius = maxEgtCelsius - EGT_AMBER_MARGIN_CELSIUS;
  const egtColor = getExceedanceColor(egtCelsius, egtAmberCelsius, maxEgtCelsius);
  return (
    <>
      <Dial
        center={{ x: 160, y: 334 }}
        scale={SPEED_SCALE}
        value={speedPercent}
        color={speedColor}
        redRange={{ min: SPEED_RED_PERCENT, max: SPEED_SCALE.max }}
      />
      <Readout value={speedPercent} x={208} y={370} size={24} color={speedColor} />
      <ParameterName name="N" unit="%" x={260} y={310} />
      <Dial
        center={{ x: 160, y: 460 }}
        scale={EGT_SCALE}
        value={egtCelsius}
        color={egtColor}
        amberLimit={egtAmberCelsius}
        redRange={{ min: maxEgtCelsius, max: EGT_SCALE.max }}
      />
      <Readout value={egtCelsius} x={208} y={496} size={24} color={egtColor} />
      <ParameterName name="EGT" unit="°C" x={260} y={436} />
    </>
  );
}

export function ApuPage(props: ApuPageProps): ReactElement {
  const { generator, bleedValve } = props;
  return (
    <>
      <Heading text="APU" x={CENTER_X} y={28} />
      {props.isAvailable && <Label text="AVAIL" x={CENTER_X} y={88} size={24} color="green" />}
      {props.isGeneratorOnLine && <Triangle x={150} y={98} direction="up" color="green" />}
      {generator ? (
        <GeneratorBox title="APU GEN" x={150} y={112} width={112} generator={generator} />
      ) : (
        <Label text="APU GEN" x={150} y={134} size={19} />
      )}
      <Stroke path={`M450 ${bleedValve.isOpen ? 84 : 122}V156`} color="green" />
      {bleedValve.isOpen && <Triangle x={450} y={84} direction="up" color="green" />}
      <Valve x={450} y={122} {...bleedValve} />
      <ParameterBox
        title="BLEED"
        x={450}
        y={156}
        width={112}
        parameters={[{ value: props.bleedPressurePsi, unit: 'PSI', isNormal: true }]}
      />
      <Stroke path="M80 262V240H520V262" color="grey" width={3} />
      <ApuDials {...props} />
      {props.isFlapOpen && <Label text="FLAP OPEN" x={430} y={390} size={22} color="green" />}
    </>
  );
}
