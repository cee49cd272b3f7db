import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SightImage } from './SightImage';
import type { SightVariant } from '../../domain/content/sightPosition';
import { describeFrame } from '../../domain/sightPicture/describeFrame';
import {
  FRAME_ASPECT_RATIO,
  getFrameGeometry,
  INSET_FRACTION,
} from '../../domain/sightPicture/frameGeometry';
import { AidOverlay } from '../../instruments/sight/AidOverlay';
import type { SightAid } from '../../instruments/sight/sightAids';
import { Text } from '../../ui/Text';
import { COLORS, RADIUS, SPACING } from '../../ui/tokens';

const FRAME_SIZE = { width: 300 * FRAME_ASPECT_RATIO, height: 300 };
const INSET_SIZE = { width: FRAME_SIZE.height * INSET_FRACTION, height: FRAME_SIZE.height * INSET_FRACTION };

interface SightFramePictureProps {
  positionId: string;
  variant: SightVariant;
  aids?: readonly SightAid[];
}

/** Fills its parent's width. Neither the picture without `aids` nor its label names the variant. */
export function SightFramePicture({ positionId, variant, aids = [] }: SightFramePictureProps): ReactElement {
  const geometry = getFrameGeometry(positionId, variant);
  const { camera, inset } = geometry;
  const onProfile = getFrameGeometry(positionId, 'on-profile');
  // A distant runway's outline is legible only in the inset.
  const frameAids = inset ? aids.filter((aid) => aid !== 'outline') : aids;
  // The pitch differs in the flare, and the outline must share the frame's horizon.
  const outlineCamera = { ...onProfile.camera, elevationDeg: camera.elevationDeg };
  return (
    <View accessible role="img" aria-label={describeFrame(geometry)} style={styles.frame}>
      <SightImage positionId={positionId} variant={variant} part="frame" />
      {frameAids.length > 0 && (
        <AidOverlay size={FRAME_SIZE} camera={camera} outlineCamera={outlineCamera} aids={frameAids} />
      )}
      {inset && onProfile.inset && (
        <View style={styles.inset}>
          <SightImage positionId={positionId} variant={variant} part="inset" />
          {aids.includes('outline') && (
            <AidOverlay
              size={INSET_SIZE}
              camera={inset.camera}
              outlineCamera={onProfile.inset.camera}
              aids={['outline']}
            />
          )}
          <Text variant="footnote" style={styles.magnification}>{`×${inset.magnification}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.dark.surface,
  },
  inset: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    width: `${(100 * INSET_FRACTION) / FRAME_ASPECT_RATIO}%`,
    height: `${100 * INSET_FRACTION}%`,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.dark.text,
  },
  magnification: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderTopLeftRadius: RADIUS.sm,
    color: COLORS.dark.text,
    backgroundColor: COLORS.dark.scrim,
  },
});
