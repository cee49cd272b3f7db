import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveSession } from './createLiveSession';
import { SceneSurface } from '../../../components/scene/SceneSurface';
import { useIsForeground } from '../../../components/scene/useIsForeground';
import { useSceneQuality } from '../../../components/scene/useSceneQuality';
import type { Size } from '../../../domain/geometry/rect';
import type { SceneConditions } from '../../../domain/scene/sceneConfig';
import { layout } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

interface LiveSceneProps {
  session: LiveSession;
  size: Size;
  conditions: SceneConditions;
  onError: () => void;
  /** Drawn over the scene. */
  children: ReactNode;
}

export function LiveScene({ session, size, conditions, onError, children }: LiveSceneProps): ReactElement {
  const styles = useStyles();
  const quality = useSceneQuality();
  const isForeground = useIsForeground();
  // Undefined once the scene is drawn.
  const [loadedFraction, setLoadedFraction] = useState<number | undefined>(0);
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label="3D view of the approach" style={layout.fill}>
        <SceneSurface
          key={`${size.width} ${quality}`}
          size={size}
          quality={quality}
          conditions={conditions}
          isRunning={isForeground}
          getFrame={session.advanceFrame}
          onProgress={setLoadedFraction}
          onReady={() => setLoadedFraction(undefined)}
          onError={onError}
        />
      </View>
      {children}
      {loadedFraction !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text variant="control" style={layout.centeredText}>
            Preparing the approach
          </Text>
          <ProgressBar doneCount={Math.round(loadedFraction * 100)} totalCount={100} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.lg },
  cover: { justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl, backgroundColor: colors.surface },
}));
