import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import type { FmaColumn, FmaState } from '../../domain/content/approach';
import { DISPLAY_COLORS } from '../../instruments/displays/displayDrawing';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { FONTS, RADIUS, SPACING } from '../../ui/tokens';

interface Cell {
  flex: number;
  lines: { text: string | undefined; color: string }[];
}

function createModeCell({ engaged, armed }: FmaColumn = {}, flex = 1): Cell {
  return {
    flex,
    lines: [
      { text: engaged, color: DISPLAY_COLORS.green },
      { text: armed, color: DISPLAY_COLORS.cyan },
    ],
  };
}

function getCells({ thrust, vertical, lateral, commonMode, capability = [] }: FmaState): Cell[] {
  return [
    createModeCell(thrust),
    ...(commonMode
      ? [createModeCell({ engaged: commonMode }, 2)]
      : [createModeCell(vertical), createModeCell(lateral)]),
    { flex: 1, lines: capability.map((text) => ({ text, color: DISPLAY_COLORS.white })) },
  ];
}

function describeState({ when, thrust, vertical, lateral, commonMode, capability = [] }: FmaState): string {
  const modes = [thrust, { engaged: commonMode }, vertical, lateral].flatMap((column: FmaColumn = {}) => [
    column.engaged,
    column.armed && `${column.armed} armed`,
  ]);
  return `${when}: ${[...modes, capability.join(' ')].filter(Boolean).join(', ')}`;
}

export function FmaSequence({ states }: { states: FmaState[] }): ReactElement {
  const fontSize = useTheme().isNarrow ? 11 : 13;
  return (
    <>
      <SectionTitle title="FMA sequence" />
      <Card>
        {states.map((state) => (
          <View key={state.when} accessible aria-label={describeState(state)} style={styles.state}>
            <Text variant="caption">{state.when}</Text>
            <View style={styles.strip}>
              {getCells(state).map(({ flex, lines }, cellIndex) => (
                <View key={cellIndex} style={[styles.cell, cellIndex > 0 && styles.separatedCell, { flex }]}>
                  {lines.map(({ text = ' ', color }, lineIndex) => (
                    <NativeText
                      key={lineIndex}
                      allowFontScaling={false}
                      style={[styles.mode, { color, fontSize }]}
                    >
                      {text}
                    </NativeText>
                  ))}
                </View>
              ))}
            </View>
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          The top line is engaged, in green. The line under it is armed, in blue.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  state: { gap: SPACING.xs },
  strip: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: DISPLAY_COLORS.background,
  },
  cell: { alignItems: 'center' },
  separatedCell: { borderLeftWidth: 1, borderLeftColor: DISPLAY_COLORS.grey },
  mode: { fontFamily: FONTS.mono, lineHeight: 18, textAlign: 'center' },
});
