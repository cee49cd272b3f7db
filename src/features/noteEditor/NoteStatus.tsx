import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftChip } from '../../components/DraftChip';
import { formatNumber } from '../../domain/units/formatNumber';
import { MAX_NOTE_LENGTH } from '../../domain/userData/note';
import { useStorageProblem } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export function NoteStatus({ length, isDraft }: { length: number; isDraft: boolean }): ReactElement {
  const { isNarrow } = useTheme();
  const isDraftKept = useStorageProblem() === null && isDraft;
  const excessLength = length - MAX_NOTE_LENGTH;
  return (
    <View style={[layout.row, styles.row]}>
      {excessLength > 0 ? (
        <Text variant="caption" color="warning" role="alert" style={layout.fill}>
          {`A note holds ${formatNumber(MAX_NOTE_LENGTH)} characters. Remove ${formatNumber(excessLength)} to save.`}
        </Text>
      ) : (
        <>
          {isDraft && <DraftChip />}
          <Text variant="caption" color="textSecondary" style={layout.fill}>
            {isDraftKept && !isNarrow && 'Kept if you leave'}
          </Text>
          <Text variant="readoutSmall" color="textSecondary">
            {`${length}/${MAX_NOTE_LENGTH}`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip's height at the largest text size, so that the input does not move when it appears.
  row: { minHeight: 30 },
});
