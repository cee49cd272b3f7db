import type { ReactElement } from 'react';

import type { SightVariant } from '../../../domain/content/sightPosition';
import {
  formatDescentRate,
  formatHeight,
  formatRounded,
} from '../../../domain/sightPicture/formatFlightState';
import { getFrameGeometry } from '../../../domain/sightPicture/frameGeometry';
import { SideProfile } from '../../../instruments/sight/SideProfile';
import { Figure, FigureRow } from '../Figure';
import { VARIANT_APPEARANCES } from '../variantAppearance';

export function PathSummary({
  positionId,
  variant,
}: {
  positionId: string;
  variant: SightVariant;
}): ReactElement {
  const { path, camera } = getFrameGeometry(positionId, variant);
  const { state } = camera;
  return (
    <>
      <SideProfile path={path} state={state} color={VARIANT_APPEARANCES[variant].color} />
      <FigureRow>
        <Figure label="Height" value={formatHeight(state.heightFt)} />
        <Figure label="Descent" value={formatDescentRate(state)} />
        <Figure label="Ground speed" value={formatRounded(state.groundSpeedKt, 1, 'kt')} />
      </FigureRow>
    </>
  );
}
