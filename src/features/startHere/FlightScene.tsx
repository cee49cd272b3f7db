import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AircraftSideView } from './AircraftSideView';
import type { Layer } from './sceneLayers';
import type { Scene } from './scenes';
import { RADIUS, SPACING } from '../../ui/tokens';

function renderLayer({ path, fill }: Layer, index: number): ReactElement {
  return <Path key={index} d={path} fill={fill} />;
}

export function FlightScene({ scene, label }: { scene: Scene; label: string }): ReactElement {
  const { skyColors, background, aircraft } = scene;
  // A new id makes the sky's rectangle redraw when the scene changes.
  const skyId = `sky-${skyColors.join('').replaceAll('#', '')}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="24 56 320 176"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} gradientUnits="userSpaceOnUse" x1={0} y1={-40} x2={0} y2={170}>
            <Stop offset={0} stopColor={skyColors[0]} />
            <Stop offset={1} stopColor={skyColors[1]} />
          </LinearGradient>
        </Defs>
        <Rect x={-400} y={-400} width={1160} height={1000} fill={`url(#${skyId})`} />
        {background.map(renderLayer)}
        <AircraftSideView {...aircraft} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.lg },
});
