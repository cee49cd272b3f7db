import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { SIGHT_IMAGE_LOADERS } from './sightImages.generated';
import type { SightVariant } from '../../domain/content/sightPosition';
import { getImageName } from '../../domain/sightPicture/frameGeometry';

interface SightImageProps {
  positionId: string;
  variant: SightVariant;
  part: 'frame' | 'inset';
}

/** Covers its parent, which provides the text alternative. */
export function SightImage({ positionId, variant, part }: SightImageProps): ReactElement {
  const name = getImageName(positionId, variant, part);
  const loadImage = SIGHT_IMAGE_LOADERS[name];
  if (!loadImage) throw new Error(`No sight image has name "${name}"`);
  return (
    <Image testID="sight-image" aria-hidden source={loadImage()} fadeDuration={0} style={styles.image} />
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute', width: '100%', height: '100%' } });
