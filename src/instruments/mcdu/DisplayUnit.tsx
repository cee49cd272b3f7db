import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { KeyGroupProps } from './Key';
import { KeyGrid } from './KeyGrid';
import { LEFT_LINE_KEYS, RIGHT_LINE_KEYS } from './keyLayouts';
import { getDisplayHeight, getRowCenterY, McduDisplay } from './McduDisplay';
import { DISPLAY_SIZE } from '../../domain/content/displayGuide';
import { getRowText, SCREEN_SYMBOLS, type McduScreen } from '../../domain/mcdu/screen';
import { PANEL_COLORS } from '../panels/panelColors';

const ROW_HEIGHT = 36;
const DISPLAY_HEIGHT = getDisplayHeight(ROW_HEIGHT);
/** Fractions of the unit's width. */
const DISPLAY_WIDTH_RATIO = 0.77;
const PADDING_RATIO = 0.025;

export const DISPLAY_UNIT_HEIGHT_RATIO =
  (DISPLAY_WIDTH_RATIO * DISPLAY_HEIGHT) / DISPLAY_SIZE + 2 * PADDING_RATIO;

function getScreenText(screen: McduScreen): string {
  const lines = screen.map((row) => getRowText(row).replace(/\s+/g, ' ').trim()).filter(Boolean);
  return lines.join('. ').replace(new RegExp(`${SCREEN_SYMBOLS.box}+`, 'g'), 'boxes');
}

/** The screen between its two columns of line select keys. */
export function DisplayUnit({
  screen,
  width,
  ...keyProps
}: KeyGroupProps & { screen: McduScreen; width: number }): ReactElement {
  const scale = (width * DISPLAY_WIDTH_RATIO) / DISPLAY_SIZE;
  // Key n is centred on row 2n, and its cell is two rows high.
  const keyColumnStyle = {
    flex: 1,
    marginTop: getRowCenterY(1, ROW_HEIGHT) * scale,
    height: 12 * ROW_HEIGHT * scale,
    paddingHorizontal: width * 0.008,
  };

  return (
    <View style={[styles.unit, { width, paddingVertical: width * PADDING_RATIO }]}>
      <View style={keyColumnStyle}>
        <KeyGrid rows={LEFT_LINE_KEYS} fontSize={width * 0.04} {...keyProps} />
      </View>
      <View accessible role="img" aria-label={`MCDU screen: ${getScreenText(screen)}`} style={styles.display}>
        <Svg
          width={DISPLAY_SIZE * scale}
          height={DISPLAY_HEIGHT * scale}
          viewBox={`0 0 ${DISPLAY_SIZE} ${DISPLAY_HEIGHT}`}
        >
          <McduDisplay screen={screen} rowHeight={ROW_HEIGHT} />
        </Svg>
      </View>
      <View style={keyColumnStyle}>
        <KeyGrid rows={RIGHT_LINE_KEYS} fontSize={width * 0.04} {...keyProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row' },
  display: { overflow: 'hidden', borderRadius: 6, boxShadow: `0 0 0 2px ${PANEL_COLORS.plateShade}` },
});
