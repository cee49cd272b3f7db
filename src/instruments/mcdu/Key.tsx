import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { getKeyLegend, getKeyName } from '../../domain/mcdu/keyNames';
import { isKeyOf, LINE_SELECT_KEYS, type McduKey } from '../../domain/mcdu/keys';
import { COLORS, FONTS } from '../../ui/tokens';
import { PANEL_COLORS } from '../panels/panelColors';

export interface KeyHandlers {
  onPress: (key: McduKey) => void;
  /** Holding CLR. */
  onClear: () => void;
}

/** What every group of keys takes. Without `handlers` the keys are only a picture. */
export interface KeyGroupProps {
  highlightedKeys: readonly McduKey[];
  handlers?: KeyHandlers;
}

interface KeyProps {
  mcduKey: McduKey;
  fontSize: number;
  isRound?: boolean;
  isHighlighted: boolean;
  handlers?: KeyHandlers;
}

/** Fills its cell, so the touch target includes the gap around the key cap. */
export const Key = memo(function Key({
  mcduKey,
  fontSize,
  isRound,
  isHighlighted,
  handlers,
}: KeyProps): ReactElement {
  const legend = isKeyOf(LINE_SELECT_KEYS, mcduKey) ? '—' : getKeyLegend(mcduKey).replace(' ', '\n');
  const legendSize = legend.length > 1 ? fontSize * 0.66 : fontSize;

  function renderCap(isPressed: boolean): ReactElement {
    return (
      <View
        style={[
          styles.cap,
          isRound && styles.roundCap,
          isHighlighted && styles.highlightedCap,
          isPressed && styles.pressedCap,
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[
            styles.legend,
            { fontSize: legendSize, lineHeight: legendSize * 1.15 },
            isHighlighted && styles.highlightedLegend,
          ]}
        >
          {legend}
        </Text>
      </View>
    );
  }

  if (!handlers)
    return (
      <View aria-hidden style={styles.cell}>
        {renderCap(false)}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={isHighlighted ? `${getKeyName(mcduKey)}, next` : getKeyName(mcduKey)}
      onPress={() => handlers.onPress(mcduKey)}
      onLongPress={mcduKey === 'CLR' ? handlers.onClear : undefined}
      style={styles.cell}
    >
      {({ pressed }) => renderCap(pressed)}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: 2 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderBottomWidth: 2,
    borderColor: PANEL_COLORS.black,
    backgroundColor: PANEL_COLORS.blackFace,
  },
  roundCap: { alignSelf: 'center', aspectRatio: 1.15, borderRadius: 99 },
  highlightedCap: { backgroundColor: COLORS.dark.accent },
  pressedCap: { backgroundColor: PANEL_COLORS.metalShade },
  legend: { fontFamily: FONTS.semibold, textAlign: 'center', color: PANEL_COLORS.print },
  highlightedLegend: { color: COLORS.dark.onFill },
});
