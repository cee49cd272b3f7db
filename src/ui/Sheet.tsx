import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is shown for as long as it is mounted. A new `title` scrolls it back to its top. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onDismiss={onClose}
      style={{ ...styles.overlay, paddingTop: insets.top + SPACING.xl }}
    >
      <View style={styles.sheet}>
        <View style={styles.header}>
          <Text variant="title" role="heading" style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          key={title}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
