import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyGroupProps } from './Key';
import { KeyGrid } from './KeyGrid';
import { REAL_KEYPAD } from './keyLayouts';

/** The keypad's height as a fraction of the unit's width. */
export const REAL_KEYPAD_HEIGHT_RATIO = 0.76;

export const RealKeypad = memo(function RealKeypad({
  width,
  ...keyProps
}: KeyGroupProps & { width: number }): ReactElement {
  const fontSize = width * 0.042;
  return (
    <View
      style={{
        width,
        height: width * REAL_KEYPAD_HEIGHT_RATIO,
        paddingHorizontal: width * 0.07,
        paddingBottom: width * 0.025,
      }}
    >
      <KeyGrid rows={REAL_KEYPAD.pages} fontSize={fontSize} flex={2.3} {...keyProps} />
      <View style={styles.lowerBlocks}>
        <View style={styles.leftBlocks}>
          <KeyGrid rows={REAL_KEYPAD.slew} fontSize={fontSize} flex={3} {...keyProps} />
          <KeyGrid rows={REAL_KEYPAD.numbers} fontSize={fontSize} flex={4} isRound {...keyProps} />
        </View>
        <KeyGrid rows={REAL_KEYPAD.letters} fontSize={fontSize} flex={1.9} {...keyProps} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lowerBlocks: { flex: 7, flexDirection: 'row', gap: 8 },
  leftBlocks: { flex: 1 },
});
