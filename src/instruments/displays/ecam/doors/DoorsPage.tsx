import type { ReactElement } from 'react';

import { getLabelColor, getStatusColor } from '../colorRules';
import { Heading, Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X, getSideX, SIDES } from '../sides';
import { DOOR_IDS, DOOR_LAYOUTS, type DoorId } from './doorLayout';
import { createRectPath } from '../../../paths';

const FUSELAGE_PATH =
  'M268 508L262 488V128Q262 82 292 52Q300 45 308 52Q338 82 338 128V488L332 508M262 262L156 298M338 262L444 298';
const MIN_OXYGEN_PSI = 300;
const LEGEND_OFFSET_X = 130;
const CABIN_DOOR_YS = [DOOR_LAYOUTS.forwardLeftCabin.y, DOOR_LAYOUTS.aftLeftCabin.y];
const OVERWING_SLIDE_Y = 320;

export interface DoorsPageProps {
  openDoorIds: DoorId[];
  /** The overwing slides are always armed. */
  areCabinSlidesArmed: boolean;
  oxygenPressurePsi: number;
}

function Door({ id, isOpen }: { id: DoorId; isOpen: boolean }): ReactElement {
  const { x, y, width, height, legend, legendSide } = DOOR_LAYOUTS[id];
  const path = createRectPath({ x: x - width / 2, y: y - height / 2, width, height });
  if (!isOpen) return <Stroke path={path} color="green" />;
  return (
    <>
      <Stroke
        path={`${path}M${x} ${y}H${getSideX(legendSide, LEGEND_OFFSET_X - 8)}`}
        color="amber"
        fill="amber"
      />
      <Label
        text={legend}
        x={getSideX(legendSide, LEGEND_OFFSET_X)}
        y={y + 7}
        color="amber"
        anchor={legendSide === 0 ? 'end' : 'start'}
      />
    </>
  );
}

export function DoorsPage({
  openDoorIds,
  areCabinSlidesArmed,
  oxygenPressurePsi,
}: DoorsPageProps): ReactElement {
  const isOxygenNormal = oxygenPressurePsi >= MIN_OXYGEN_PSI;
  const slideYs = areCabinSlidesArmed ? [OVERWING_SLIDE_Y, ...CABIN_DOOR_YS] : [OVERWING_SLIDE_Y];
  return (
    <>
      <Heading text="DOOR/OXY" x={CENTER_X} y={28} />
      <Label text="CKPT OXY" x={516} y={30} color={getLabelColor(isOxygenNormal)} />
      <Readout value={oxygenPressurePsi} unit="PSI" x={526} y={58} color={getStatusColor(isOxygenNormal)} />
      <Stroke path={FUSELAGE_PATH} color="grey" width={3} />
      {DOOR_IDS.map((id) => (
        <Door key={id} id={id} isOpen={openDoorIds.includes(id)} />
      ))}
      {SIDES.flatMap((side) =>
        slideYs.map((y) => (
          <Label key={`${side}-${y}`} text="SLIDE" x={getSideX(side, 80)} y={y + 7} size={19} />
        )),
      )}
    </>
  );
}
