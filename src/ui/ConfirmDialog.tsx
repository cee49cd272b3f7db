import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that removes data. It is shown for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onCancel} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={styles.button} />
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} style={styles.button} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: isNarrow ? SPACING.lg : SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    gap: SPACING.xl,
    padding: isNarrow ? SPACING.lg : SPACING.xl,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { gap: SPACING.sm },
  buttons: { flexDirection: isNarrow ? 'column-reverse' : 'row', gap: SPACING.sm },
  button: isNarrow ? {} : { flex: 1 },
}));
