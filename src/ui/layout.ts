import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  centeredText: { textAlign: 'center' },
  /** The centred column that keeps lines readable on a tablet and in landscape. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
