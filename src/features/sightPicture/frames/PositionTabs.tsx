import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { SightPosition } from '../../../domain/content/sightPosition';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface PositionTabsProps {
  positions: SightPosition[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The carousel's page indicator, and the way through it without a swipe. It scrolls where it overflows. */
export function PositionTabs({ positions, selectedIndex, onSelect }: PositionTabsProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // In proportion to the selection, which keeps the selected tab and its neighbours in view.
  const scrollX = (Math.max(0, contentWidth - viewportWidth) * selectedIndex) / (positions.length - 1);
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollX, animated: false }), [scrollX]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={[layout.column, styles.scrollView]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Position" style={styles.row}>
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
              <Text
                variant={isNarrow ? 'control' : 'footnote'}
                color={isSelected ? 'accent' : 'textSecondary'}
                style={styles.label}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, isLandscape, isNarrow }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, paddingHorizontal: 0 },
  content: { flexGrow: 1, paddingHorizontal: isLandscape ? SPACING.sm : 0 },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: isNarrow ? SPACING.md : SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.accent },
  label: { fontFamily: FONTS.semibold },
}));
