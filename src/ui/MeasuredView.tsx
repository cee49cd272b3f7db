import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '../domain/geometry/rect';

export interface MeasuredViewProps {
  style?: StyleProp<ViewStyle>;
  renderContent: (size: Size) => ReactNode;
}

/** Measures itself, then renders its content for that size. The size keeps its identity until it changes. */
export function MeasuredView({ style, renderContent }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="measured-view"
      style={style}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        const isUnchanged = width === size?.width && height === size.height;
        if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
      }}
    >
      {size && renderContent(size)}
    </View>
  );
}
