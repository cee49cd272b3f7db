import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyGroupProps } from './Key';
import { KeyGrid, type KeyRows } from './KeyGrid';
import { LARGE_KEYPAD } from './keyLayouts';
import type { McduKey } from '../../domain/mcdu/keys';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RADIUS, SPACING } from '../../ui/tokens';
import { PANEL_COLORS } from '../panels/panelColors';

type Tab = keyof typeof LARGE_KEYPAD;

const TABS: Tab[] = ['Pages', 'Letters', 'Numbers'];
const TAB_OPTIONS = TABS.map((tab) => ({ value: tab, label: tab }));
const FONT_SIZE = 18;

function hasKey(rows: KeyRows, key: McduKey | undefined): boolean {
  return rows.some((row) => row.some((rowKey) => rowKey === key));
}

export const LargeKeypad = memo(function LargeKeypad(keyProps: KeyGroupProps): ReactElement {
  const [tab, setTab] = useState<Tab>('Pages');
  const [highlightedKey] = keyProps.highlightedKeys;
  const [shownKey, setShownKey] = useState<McduKey>();

  // A newly highlighted key brings its tab to the front.
  if (highlightedKey !== shownKey) {
    setShownKey(highlightedKey);
    setTab([tab, ...TABS].find((candidate) => hasKey(LARGE_KEYPAD[candidate], highlightedKey)) ?? tab);
  }

  return (
    <View style={styles.keypad}>
      <SegmentedControl label="Key group" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <View style={styles.plate}>
        <KeyGrid rows={LARGE_KEYPAD[tab]} fontSize={FONT_SIZE} {...keyProps} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flex: 1, maxHeight: 360, gap: SPACING.xs },
  plate: { flex: 1, padding: SPACING.xs, borderRadius: RADIUS.md, backgroundColor: PANEL_COLORS.plate },
});
