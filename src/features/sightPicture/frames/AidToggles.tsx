import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AID_COLORS, SIGHT_AIDS, type SightAid } from '../../../instruments/sight/sightAids';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { FONTS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const AID_LABELS: Record<SightAid, string> = {
  horizon: 'Horizon',
  aimingPoint: 'Aiming point',
  outline: 'On-profile outline',
};

interface AidTogglesProps {
  aids: readonly SightAid[];
  onChange: (aids: SightAid[]) => void;
}

/** Each toggle has its overlay's colour, so the row is also the legend. */
export function AidToggles({ aids, onChange }: AidTogglesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SIGHT_AIDS.map((aid) => {
        const isOn = aids.includes(aid);
        return (
          <Touchable
            key={aid}
            role="switch"
            aria-label={AID_LABELS[aid]}
            aria-checked={isOn}
            onPress={() => onChange(isOn ? aids.filter((other) => other !== aid) : [...aids, aid])}
            style={[layout.row, styles.toggle]}
          >
            <View style={[styles.box, isOn && { backgroundColor: AID_COLORS[aid] }]}>
              {isOn && <Icon name="check" size={14} color="onCautionHeader" />}
            </View>
            <Text variant="caption" color={isOn ? 'text' : 'textSecondary'} style={styles.label}>
              {AID_LABELS[aid]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.md,
  },
  toggle: { minHeight: TOUCH_TARGET_SIZE, gap: 6 },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { fontFamily: FONTS.semibold },
}));
