import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LiveSession } from './createLiveSession';
import type { SceneConditions } from '../../../domain/scene/sceneConfig';
import { getGlideslopeDots } from '../../../domain/sightPicture/flightPath';
import {
  formatDescentRate,
  formatGlideslope,
  formatHeight,
  roundToStep,
} from '../../../domain/sightPicture/formatFlightState';
import { getLiveState } from '../../../domain/sightPicture/liveApproach';
import {
  formatPapiColors,
  getEyePoint,
  getPapiColors,
  isPapiInSight,
} from '../../../domain/sightPicture/pilotView';
import { ApproachPfd } from '../../../instruments/sight/ApproachPfd';
import { PapiLights } from '../../../instruments/sight/PapiLights';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Figure } from '../Figure';

interface LiveInstrumentsProps {
  session: LiveSession;
  conditions: SceneConditions;
  decisionHeightFt: number | undefined;
}

export function LiveInstruments({
  session,
  conditions,
  decisionHeightFt,
}: LiveInstrumentsProps): ReactElement {
  const styles = useStyles();
  const state = getLiveState(useStore(session.store));
  const eye = getEyePoint(state);
  const papiColors = isPapiInSight(eye, conditions) ? getPapiColors(eye) : undefined;
  // The beam's origin is on the runway, so past the threshold its angle means nothing.
  const glideslopeDots = state.distanceM >= 0 ? roundToStep(getGlideslopeDots(state), 0.05) : undefined;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={`PFD, pitch ${state.pitchDeg.toFixed(1)}° up`}
        style={styles.pfd}
      >
        <ApproachPfd
          pitchDeg={roundToStep(state.pitchDeg, 0.25)}
          radioHeightFt={roundToStep(state.heightFt, state.heightFt > 50 ? 10 : 1)}
          decisionHeightFt={decisionHeightFt}
          glideslopeDots={glideslopeDots}
        />
      </View>
      <View style={styles.figures}>
        <View style={styles.pair}>
          <Figure label="Height" value={formatHeight(state.heightFt)} style={styles.pairedFigure} />
          <Figure label="Descent" value={formatDescentRate(state)} style={styles.pairedFigure} />
        </View>
        <Figure
          label="Glideslope"
          value={glideslopeDots === undefined ? 'Not used' : formatGlideslope(glideslopeDots)}
        />
        <Figure
          label="PAPI"
          value={
            papiColors ? formatPapiColors(papiColors) : state.distanceM > 0 ? 'Not in sight' : 'Not used'
          }
          symbol={papiColors && <PapiLights colors={papiColors} />}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ isNarrow }) => {
  const pfdSize = isNarrow ? 112 : 136;
  return {
    row: { flexDirection: 'row', gap: SPACING.md },
    pfd: { width: pfdSize, height: pfdSize, overflow: 'hidden', borderRadius: RADIUS.md },
    figures: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
    pair: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.xs },
    pairedFigure: isNarrow ? {} : { flex: 1 },
  };
});
