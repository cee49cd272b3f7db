import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../ui/layout';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * A row of buttons that takes no touch until `DOUBLE_TAP_TIMEOUT_MS` after it mounts. Each row replaces another at
 * the same position, where the second tap of a double tap would grade a card or skip its answer.
 */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View style={[layout.row, { pointerEvents: isTouchable ? 'auto' : 'none' }]}>{children}</View>;
}
