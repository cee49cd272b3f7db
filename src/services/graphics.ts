import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GlContext extends WebGL2RenderingContext {
  flushEXP: () => void;
  endFrameEXP: () => void;
}

export interface GlViewProps {
  /** Android calls it again after it has destroyed the context. */
  onContextCreate: (gl: GlContext) => void;
  style: StyleProp<ViewStyle>;
}

/** An image that the GL context can upload. */
export interface GlImage {
  localUri: string;
  width: number;
  height: number;
}

export interface GraphicsService {
  /** Its drawing buffer keeps the size of its first layout. */
  GlView: ComponentType<GlViewProps>;
  /** `assetId` is an imported image. Rejects if the image is not available as a file. */
  loadImage: (assetId: number) => Promise<GlImage>;
  isLowMemoryDevice: () => boolean;
}
