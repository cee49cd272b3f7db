import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a screen that has no content or has failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { isShort, isLandscape } = useTheme();
  const isCompact = isShort && isLandscape;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconBadge icon={icon} color="accent" fill="accentTint" size={isCompact ? 48 : 72} isRound />
      <Text variant="title" role="heading" style={layout.centeredText}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  compactContainer: { gap: SPACING.sm, paddingVertical: 0 },
  message: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
