import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

export function DebriefButtons({ onRestart }: { onRestart: () => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={layout.row}>
      <Button label="Again" icon="rotate-ccw" variant="secondary" onPress={onRestart} style={layout.fill} />
      <Button label="Done" icon="check" onPress={() => navigation.goBack()} style={layout.fill} />
    </View>
  );
}
