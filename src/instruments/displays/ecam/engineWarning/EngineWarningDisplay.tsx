import { Fragment, type ReactElement } from 'react';

import type { DisplayColor } from '../../displayDrawing';
import { Background } from '../indicators/Background';
import { EngineParameterRow } from '../indicators/EngineParameterRow';
import { Label } from '../indicators/Label';
import { MessageList, type EcamMessage } from '../indicators/MessageList';
import { ParameterName } from '../indicators/ParameterName';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X, SIDES, type Pair } from '../sides';
import { EgtDial, N1Dial } from './EngineDials';
import { SlatsAndFlaps, type FlapConfiguration } from './SlatsAndFlaps';
import { ThrustLimit, type ThrustLimitState } from './ThrustLimit';

const N2_RED_LIMIT_PERCENT = 105;
const FIRST_MESSAGE_Y = 434;

export interface EngineWarningDisplayProps {
  n1Percent: Pair<number>;
  /** The N1 that corresponds to each thrust lever's position. */
  leverN1Percent: Pair<number>;
  /** The N1 at full forward lever. */
  maxN1Percent: number;
  egtCelsius: Pair<number>;
  /** Null while a takeoff thrust limit is selected. */
  egtLimitCelsius: number | null;
  n2Percent: Pair<number>;
  fuelFlowKgPerHour: Pair<number>;
  thrustLimit: ThrustLimitState;
  fuelOnBoardKg: number;
  flapConfiguration: FlapConfiguration;
  /** At most seven lines each. */
  leftMessages: EcamMessage[];
  rightMessages: EcamMessage[];
}

function getN2Color(n2Percent: number): DisplayColor {
  return n2Percent > N2_RED_LIMIT_PERCENT ? 'red' : 'green';
}

/** The upper ECAM screen. */
export function EngineWarningDisplay(props: EngineWarningDisplayProps): ReactElement {
  return (
    <>
      <Background />
      {SIDES.map((side) => (
        <Fragment key={side}>
          <N1Dial
            side={side}
            n1Percent={props.n1Percent[side]}
            leverN1Percent={props.leverN1Percent[side]}
            maxN1Percent={props.maxN1Percent}
          />
          <EgtDial side={side} egtCelsius={props.egtCelsius[side]} limitCelsius={props.egtLimitCelsius} />
        </Fragment>
      ))}
      <ParameterName name="N1" unit="%" x={CENTER_X} y={104} />
      <ParameterName name="EGT" unit="°C" x={CENTER_X} y={192} />
      <ParameterName name="N2" unit="%" x={CENTER_X} y={252} />
      <EngineParameterRow y={266} values={props.n2Percent} getColor={getN2Color} hasDecimal />
      <ParameterName name="FF" unit="KG/H" x={CENTER_X} y={299} />
      <EngineParameterRow y={311} values={props.fuelFlowKgPerHour} />
      <ThrustLimit limit={props.thrustLimit} />
      <Label text="FOB:" x={12} y={386} size={22} anchor="start" />
      <Readout value={props.fuelOnBoardKg} unit="KG" x={166} y={386} size={24} />
      <SlatsAndFlaps configuration={props.flapConfiguration} />
      <Stroke path="M4 404H350M398 404H596M374 418V590" color="grey" width={3} />
      <MessageList x={12} y={FIRST_MESSAGE_Y} messages={props.leftMessages} />
      <MessageList x={398} y={FIRST_MESSAGE_Y} messages={props.rightMessages} />
    </>
  );
}
