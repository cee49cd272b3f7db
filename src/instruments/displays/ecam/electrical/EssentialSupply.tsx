import type { ReactElement } from 'react';

import { getAcParameters, getRectifierParameters, type AcOutput, type DcOutput } from './parameters';
import type { BusSources } from '../../../../domain/systems/electrical/solveElectrics';
import { Label } from '../indicators/Label';
import { ParameterBox } from '../indicators/ParameterBox';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';

const BOX_Y = 174;
const RECTIFIER_X = 252;
const GENERATOR_X = 386;

interface EssentialSupplyProps {
  sources: BusSources;
  rectifier: DcOutput | null;
  emergencyGenerator: AcOutput | null;
}

/** The essential TR and the emergency generator. Each is only a name until it is on line. */
export function EssentialSupply({
  sources,
  rectifier,
  emergencyGenerator,
}: EssentialSupplyProps): ReactElement {
  const isRectifierSupplying = sources.dcEssential === 'essentialTr';
  const isGeneratorSupplyingRectifier = rectifier !== null && emergencyGenerator !== null;
  return (
    <>
      {isRectifierSupplying && <Stroke path={`M${RECTIFIER_X} 160V${BOX_Y}`} color="green" />}
      <Triangle x={RECTIFIER_X} y={158} direction="up" color={isRectifierSupplying ? 'green' : 'white'} />
      {rectifier && !emergencyGenerator && <Stroke path={`M${RECTIFIER_X} 248V271`} color="green" />}
      {rectifier ? (
        <ParameterBox
          title="ESS TR"
          x={RECTIFIER_X}
          y={BOX_Y}
          width={94}
          parameters={getRectifierParameters(rectifier)}
        />
      ) : (
        <Label text="ESS TR" x={RECTIFIER_X} y={BOX_Y + 16} size={19} />
      )}
      <Triangle x={314} y={211} direction="left" color={isGeneratorSupplyingRectifier ? 'green' : 'white'} />
      {sources.acEssential === 'emergencyGenerator' && (
        <Triangle x={346} y={259} direction="down" color="green" />
      )}
      {emergencyGenerator ? (
        <ParameterBox
          title="EMER GEN"
          x={GENERATOR_X}
          y={BOX_Y}
          width={118}
          parameters={getAcParameters(emergencyGenerator)}
        />
      ) : (
        <Label text="EMER GEN" x={GENERATOR_X - 6} y={218} size={19} />
      )}
    </>
  );
}
