import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISPLAY_RECT } from '../../domain/content/displayGuide';
import type { NavigationPicture } from '../../domain/mcdu/navigationPicture';
import { DISPLAY_COLORS } from '../../instruments/displays/displayDrawing';
import { Nd } from '../../instruments/displays/efis/nd/Nd';
import { createNdProps, type NdOptions } from '../../instruments/mcdu/createNdProps';
import { StaticDrawing } from '../../instruments/viewer/DrawingFrame';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/tokens';

const RANGES_NM = [10, 20, 40, 80, 160, 320] as const;

interface RouteDisplayProps {
  picture: NavigationPicture;
  /** The waypoint that the MCDU page is showing, on which PLAN mode centres. */
  centerIdent: string | undefined;
}

function getRouteText({ activePath, temporaryPath }: NavigationPicture): string {
  const path = temporaryPath.length > 0 ? temporaryPath : activePath;
  if (path.length === 0) return 'no route';
  return `${path === temporaryPath ? 'temporary' : 'active'} route ${path.map(({ ident }) => ident).join(', ')}`;
}

/** The ND with its mode and range controls. */
export const RouteDisplay = memo(function RouteDisplay({
  picture,
  centerIdent,
}: RouteDisplayProps): ReactElement {
  const [mode, setMode] = useState<NdOptions['mode']>(picture.groundSpeedKt > 0 ? 'arc' : 'plan');
  const [rangeNm, setRangeNm] = useState<NdOptions['rangeNm']>(160);
  const shorterRangeNm = RANGES_NM[RANGES_NM.indexOf(rangeNm) - 1];
  const longerRangeNm = RANGES_NM[RANGES_NM.indexOf(rangeNm) + 1];
  const { temporaryPath, activePath, missedApproachPath, secondaryPath } = picture;
  const planCenter = [...temporaryPath, ...activePath, ...missedApproachPath, ...secondaryPath].find(
    ({ ident }) => ident === centerIdent,
  );
  const otherMode = mode === 'arc' ? 'plan' : 'arc';

  return (
    <View style={styles.container}>
      <StaticDrawing
        label={`Navigation display: ${getRouteText(picture)}`}
        rect={DISPLAY_RECT}
        render={() => <Nd {...createNdProps(picture, { mode, rangeNm, planCenter })} />}
        style={styles.display}
      />
      <View style={styles.controls}>
        <IconButton
          icon={otherMode === 'plan' ? 'map' : 'radar'}
          label={`${otherMode.toUpperCase()} mode`}
          caption={otherMode.toUpperCase()}
          fill="surfaceRaised"
          onPress={() => setMode(otherMode)}
        />
        <IconButton
          icon="zoom-in"
          label="Shorter range"
          fill="surfaceRaised"
          disabled={!shorterRangeNm}
          onPress={() => setRangeNm(shorterRangeNm ?? rangeNm)}
        />
        <IconButton
          icon="zoom-out"
          label="Longer range"
          fill="surfaceRaised"
          disabled={!longerRangeNm}
          onPress={() => setRangeNm(longerRangeNm ?? rangeNm)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  display: { flex: 1, backgroundColor: DISPLAY_COLORS.background },
  controls: { justifyContent: 'center', gap: SPACING.xs },
});
