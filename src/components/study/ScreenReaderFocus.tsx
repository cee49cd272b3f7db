import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface ScreenReaderFocusProps {
  label: string;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** A heading that takes the screen reader's focus when it mounts, which is lost with the button that was pressed. */
export function ScreenReaderFocus({ label, style, children }: ScreenReaderFocusProps): ReactElement {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }, []);
  return (
    <View ref={viewRef} accessible role="heading" aria-label={label} style={style}>
      {children}
    </View>
  );
}
