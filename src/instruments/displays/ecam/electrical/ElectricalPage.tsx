import type { ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Heading, Label, SMALL_LABEL_SIZE } from '../indicators/Label';
import { ParameterBox } from '../indicators/ParameterBox';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X, getSideX, SIDES, type Pair, type Side } from '../sides';
import { Battery } from './Battery';
import { AC_SOURCE_XS, BusNetwork } from './BusNetwork';
import { DriveStatus, type DriveState } from './DriveStatus';
import { EssentialSupply } from './EssentialSupply';
import { GeneratorBox } from './GeneratorBox';
import {
  getAcParameters,
  getRectifierParameters,
  type AcOutput,
  type BatteryState,
  type DcOutput,
  type GeneratorState,
} from './parameters';
import type { BusSources } from '../../../../domain/systems/electrical/solveElectrics';

const AUXILIARY_SOURCE_Y = 372;

export interface ElectricalPageProps {
  sources: BusSources;
  batteries: Pair<BatteryState>;
  rectifiers: Pair<DcOutput>;
  generators: Pair<GeneratorState>;
  drives: Pair<DriveState>;
  /** Null while the APU master switch is off. */
  apuGenerator: GeneratorState | null;
  /** Each of these four is null while it supplies nothing or, for external power, is unavailable. */
  externalPower: AcOutput | null;
  essentialRectifier: DcOutput | null;
  emergencyGenerator: AcOutput | null;
  staticInverter: AcOutput | null;
  isAcEssentialShed: boolean;
  isDcEssentialShed: boolean;
  isGalleyShed: boolean;
}

function MainChannel({
  side,
  sources,
  batteries,
  rectifiers,
  generators,
  drives,
}: ElectricalPageProps & { side: Side }): ReactElement {
  const x = getSideX(side, 245);
  const isAcPowered = (side === 0 ? sources.ac1 : sources.ac2) !== null;
  const isRectifierSupplying = side === 0 ? sources.dc1 === 'tr1' : sources.dc2 === 'tr2';
  return (
    <>
      <Battery side={side} battery={batteries[side]} />
      {isRectifierSupplying && <Stroke path={`M${x} 117V174`} color="green" />}
      <Stroke path={`M${x} 248V271`} color={getStatusColor(isAcPowered)} />
      <ParameterBox
        title={`TR ${side + 1}`}
        x={x}
        y={174}
        width={94}
        parameters={getRectifierParameters(rectifiers[side])}
      />
      <GeneratorBox title={`GEN ${side + 1}`} x={x} y={360} width={94} generator={generators[side]} />
      <DriveStatus side={side} drive={drives[side]} />
    </>
  );
}

function AuxiliarySources({
  apuGenerator,
  externalPower,
  staticInverter,
}: ElectricalPageProps): ReactElement {
  // The static inverter and external power share one position.
  const output = staticInverter ?? externalPower;
  return (
    <>
      {apuGenerator ? (
        <GeneratorBox
          title="APU GEN"
          x={AC_SOURCE_XS.apu}
          y={AUXILIARY_SOURCE_Y}
          width={112}
          generator={apuGenerator}
        />
      ) : (
        <Label text="APU GEN" x={AC_SOURCE_XS.apu} y={AUXILIARY_SOURCE_Y + 22} size={19} />
      )}
      {output && (
        <ParameterBox
          title={staticInverter ? 'STAT INV' : 'EXT PWR'}
          x={AC_SOURCE_XS.external}
          y={AUXILIARY_SOURCE_Y}
          width={116}
          parameters={getAcParameters(output)}
        />
      )}
    </>
  );
}

export function ElectricalPage(props: ElectricalPageProps): ReactElement {
  const shedProps = { size: SMALL_LABEL_SIZE, color: 'amber' } as const;
  return (
    <>
      <Heading text="ELEC" x={44} y={28} />
      <BusNetwork sources={props.sources} />
      {SIDES.map((side) => (
        <MainChannel key={side} side={side} {...props} />
      ))}
      <EssentialSupply
        sources={props.sources}
        rectifier={props.essentialRectifier}
        emergencyGenerator={props.emergencyGenerator}
      />
      <AuxiliarySources {...props} />
      {props.isDcEssentialShed && <Label text="SHED" x={CENTER_X} y={163} {...shedProps} />}
      {props.isAcEssentialShed && <Label text="SHED" x={CENTER_X} y={317} {...shedProps} />}
      {props.isGalleyShed && <Label text="GALLEY SHED" x={CENTER_X} y={514} />}
    </>
  );
}
