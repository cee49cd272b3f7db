import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface TableRow {
  /** The first cell names the row. */
  cells: string[];
  status?: 'selected' | 'exceeded';
}

interface ResultTableProps {
  title: string;
  headings: string[];
  rows: TableRow[];
  /** The width of the first column, as a multiple of each other one. */
  firstColumnFlex?: number;
  note?: string;
}

const STATUS_COLORS = { selected: 'accent', exceeded: 'warning' } as const;

function describeRow({ cells, status }: TableRow, headings: string[]): string {
  const texts = cells.map((cell, index) => `${headings[index]} ${cell}`.replace(/\s+/g, ' ').trim());
  return [...texts, ...(status ? [status] : [])].join(', ');
}

export function ResultTable({
  title,
  headings,
  rows,
  firstColumnFlex = 1,
  note,
}: ResultTableProps): ReactElement {
  const styles = useStyles();
  const firstCellStyle = { flex: firstColumnFlex };
  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.table}>
        <View aria-hidden style={[styles.row, styles.headingRow]}>
          {headings.map((heading, index) => (
            <Text
              key={index}
              variant="footnote"
              color="textSecondary"
              style={index === 0 ? firstCellStyle : styles.cell}
            >
              {heading}
            </Text>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            aria-label={describeRow(row, headings)}
            style={[styles.row, row.status && styles[row.status]]}
          >
            {row.cells.map((cell, index) => (
              <Text
                key={index}
                variant="control"
                color={row.status && STATUS_COLORS[row.status]}
                style={[
                  index === 0 ? firstCellStyle : styles.cell,
                  styles.text,
                  !row.status && index > 0 && styles.plainText,
                ]}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, typography, isNarrow }) => ({
  table: { padding: SPACING.xs, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: isNarrow ? SPACING.sm : SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  headingRow: { alignItems: 'flex-end' },
  selected: { backgroundColor: colors.accentTint },
  exceeded: { backgroundColor: colors.warningTint },
  cell: { flex: 1, textAlign: 'right' },
  text: { fontVariant: ['tabular-nums'], ...(isNarrow && { fontSize: 14 }) },
  plainText: { fontFamily: typography.body.fontFamily },
}));
