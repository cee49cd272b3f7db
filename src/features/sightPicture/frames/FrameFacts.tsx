import type { ReactElement, ReactNode } from 'react';

import type { SightPosition, SightVariant } from '../../../domain/content/sightPosition';
import { getFrameGeometry } from '../../../domain/sightPicture/frameGeometry';
import { formatPapiColors, getEyePoint, getPapiColors } from '../../../domain/sightPicture/pilotView';
import { PapiLights } from '../../../instruments/sight/PapiLights';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { Figure, FigureRow } from '../Figure';

interface FrameFactsProps {
  position: SightPosition;
  variant: SightVariant;
  /** Shown first. */
  children?: ReactNode;
}

export function FrameFacts({ position, variant, children }: FrameFactsProps): ReactElement {
  const { state } = getFrameGeometry(position.id, variant).camera;
  const papiColors = getPapiColors(getEyePoint(state));
  return (
    <Card>
      {children}
      <FigureRow>
        <Figure label="Configuration" value={position.configuration} />
        {state.distanceM > 0 && (
          <Figure
            label="PAPI"
            value={formatPapiColors(papiColors)}
            symbol={<PapiLights colors={papiColors} />}
          />
        )}
      </FigureRow>
      <Text>{position.papiNote}</Text>
      <Text variant="caption" color="textSecondary">
        The solid line of the side profile is where this path leads without a correction. Heights are of the
        wheels above the runway, and speeds are illustrative.
      </Text>
    </Card>
  );
}
