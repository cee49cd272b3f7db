import { Asset } from 'expo-asset';
import * as Device from 'expo-device';
import { GLView } from 'expo-gl';
import type { ReactElement } from 'react';

import type { GlImage, GlViewProps, GraphicsService } from '../services/graphics';

/** A phone sold with 3 GB reports a little less, and one with 4 GB more than this. */
const LOW_MEMORY_BYTES = 3.2 * 1024 ** 3;

async function loadImage(assetId: number): Promise<GlImage> {
  const { name, type, hash, uri, width, height } = Asset.fromModule(assetId);
  // In an Android release build, fromModule reports a drawable's resource name as its localUri, which
  // expo-gl uploads as black. A new Asset is not marked as downloaded, so it copies the drawable to a file.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri?.startsWith('file://') || !width || !height) {
    throw new Error(`Image "${name}" is not a sized file: localUri "${localUri}", ${width} x ${height}`);
  }
  return { localUri, width, height };
}

function GlView(props: GlViewProps): ReactElement {
  return <GLView {...props} />;
}

export const expoGraphics: GraphicsService = {
  GlView,
  loadImage,
  isLowMemoryDevice: () => Device.totalMemory !== null && Device.totalMemory < LOW_MEMORY_BYTES,
};
