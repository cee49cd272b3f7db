import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SightPosition } from '../../../domain/content/sightPosition';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface PositionTabsProps {
  positions: SightPosition[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The carousel's page indicator, and the way through it without a swipe. */
export function PositionTabs({ positions, selectedIndex, onSelect }: PositionTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Position" style={[layout.column, styles.row]}>
      {positions.map(({ id, title }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="footnote" color={isSelected ? 'accent' : 'textSecondary'} style={styles.label}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  row: { flexDirection: 'row', paddingHorizontal: isLandscape ? SPACING.sm : 0 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.accent },
  label: { fontFamily: FONTS.semibold },
}));
