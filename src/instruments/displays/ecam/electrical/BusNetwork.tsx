import type { ReactElement } from 'react';

import type { AcSource, BusSources } from '../../../../domain/systems/electrical/solveElectrics';
import { Plate } from '../indicators/Plate';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';

export const AC_SOURCE_XS: Record<AcSource, number> = {
  generator1: 55,
  apu: 215,
  external: 385,
  generator2: 545,
};
const BUS_TIE_Y = 334;

const BUSBARS: { id: keyof BusSources; text: string; x: number; y: number; width: number }[] = [
  { id: 'dcBattery', text: 'DC BAT', x: 300, y: 32, width: 130 },
  { id: 'dc1', text: 'DC 1', x: 55, y: 90, width: 94 },
  { id: 'dc2', text: 'DC 2', x: 545, y: 90, width: 94 },
  { id: 'dcEssential', text: 'DC ESS', x: 300, y: 118, width: 130 },
  { id: 'ac1', text: 'AC 1', x: 73, y: 272, width: 130 },
  { id: 'acEssential', text: 'AC ESS', x: 300, y: 272, width: 130 },
  { id: 'ac2', text: 'AC 2', x: 527, y: 272, width: 130 },
];

/** The path ends behind the source's box, which is drawn over it. */
function getAcSupplyPath(busX: number, source: AcSource): string {
  return `M${busX} 314V${BUS_TIE_Y}H${AC_SOURCE_XS[source]}V384`;
}

function getLinksPath(sources: BusSources): string {
  const { ac1, ac2, acEssential, dc1, dc2, dcBattery, dcEssential } = sources;
  return [
    ac1 && getAcSupplyPath(AC_SOURCE_XS.generator1, ac1),
    ac2 && getAcSupplyPath(AC_SOURCE_XS.generator2, ac2),
    acEssential === 'ac1' && 'M138 285H235',
    acEssential === 'ac2' && 'M365 285H462',
    (dcBattery === 'dc1' || dc1 === 'dcBattery') && 'M102 103H252V58',
    (dcBattery === 'dc2' || dc2 === 'dcBattery') && 'M498 103H348V58',
    dcEssential === 'dcBattery' && 'M252 58V118',
  ]
    .filter(Boolean)
    .join('');
}

export function BusNetwork({ sources }: { sources: BusSources }): ReactElement {
  return (
    <>
      <Stroke path={getLinksPath(sources)} color="green" />
      {sources.ac1 && <Triangle x={AC_SOURCE_XS.generator1} y={311} direction="up" color="green" />}
      {sources.ac2 && <Triangle x={AC_SOURCE_XS.generator2} y={311} direction="up" color="green" />}
      {BUSBARS.map(({ id, ...plateProps }) => (
        <Plate key={id} {...plateProps} isAvailable={sources[id] !== null} />
      ))}
    </>
  );
}
