import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SIGHT_IMAGE_LOADERS } from './sightImages.generated';
import type { SightVariant } from '../../domain/content/sightPosition';
import { describeFrame } from '../../domain/sightPicture/describeFrame';
import {
  FRAME_ASPECT_RATIO,
  getFrameGeometry,
  getImageName,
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

function SightImage({ name }: { name: string }): ReactElement {
  const loadImage = SIGHT_IMAGE_LOADERS[name];
  if (!loadImage) throw new Error(`No sight image has name "${name}"`);
  return (
    <Image testID="sight-image" aria-hidden source={loadImage()} fadeDuration={0} style={styles.image} />
  );
}

/** Fills its parent's width. Neither the picture without `aids` nor its label names the variant. */
export function SightFramePicture({ positionId, variant, aids = [] }: SightFramePictureProps): ReactElement {
  const geometry = getFrameGeometry(positionId, variant);
  const { camera, inset } = geometry;
  const onProfile = getFrameGeometry(positionId, 'on-profile');
  // A distant runway's outline is legible only in the inset.
  const frameAids = inset ? aids.filter((aid) => aid !== 'outline') : aids;
  return (
    <View accessible role="img" aria-label={describeFrame(geometry)} style={styles.frame}>
      <SightImage name={getImageName(positionId, variant, 'frame')} />
      {frameAids.length > 0 && (
        <AidOverlay size={FRAME_SIZE} camera={camera} onProfileCamera={onProfile.camera} aids={frameAids} />
      )}
      {inset && onProfile.inset && (
        <View style={styles.inset}>
          <SightImage name={getImageName(positionId, variant, 'inset')} />
          {aids.includes('outline') && (
            <AidOverlay
              size={INSET_SIZE}
              camera={inset.camera}
              onProfileCamera={onProfile.inset.camera}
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
  image: { position: 'absolute', width: '100%', height: '100%' },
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
