import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';

interface CheckButtonsProps {
  onGiveUp: () => void;
  /** Undefined disables the button. */
  onCheck: (() => void) | undefined;
}

export function CheckButtons({ onGiveUp, onCheck }: CheckButtonsProps): ReactElement {
  return (
    <View style={layout.row}>
      <Button label="Show me" variant="secondary" onPress={onGiveUp} style={layout.fill} />
      <Button
        label="Check"
        icon="check"
        disabled={!onCheck}
        onPress={() => onCheck?.()}
        style={layout.fill}
      />
    </View>
  );
}
