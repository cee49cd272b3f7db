import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import { expoGraphics } from '../src/platform/expoGraphics';
import type { GlViewProps, GraphicsService } from '../src/services/graphics';

function GlView({ onContextCreate, style }: GlViewProps): ReactElement {
  // The browser's context has no flushEXP.
  return (
    <expoGraphics.GlView
      style={style}
      onContextCreate={(gl) => onContextCreate(Object.assign(gl, { flushEXP: () => gl.flush() }))}
    />
  );
}

export const browserGraphics: GraphicsService = {
  ...expoGraphics,
  GlView,
  async loadImage(assetId) {
    const image = new Image();
    image.src = Asset.fromModule(assetId).uri;
    await image.decode();
    return Object.assign(image, { localUri: image.src });
  },
};
