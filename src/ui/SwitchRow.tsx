import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook } from './theme';
import { RADIUS } from './tokens';

interface SwitchRowProps {
  title: string;
  description: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon name="check" size={16} color="accent" />}
      </View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={indicator}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 16,
    height: 16,
    margin: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, margin: 2, backgroundColor: colors.onFill },
}));
