import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const PRO_BANNER_TEXTS = { title: 'Pro feature', text: 'Upgrade to use a controller.' };

/** Shown for a connected controller without Pro. It leads to Upgrade. */
export function ProBanner({ onDismiss }: { onDismiss?: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { title, text } = PRO_BANNER_TEXTS;
  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={`${title}, ${text}`}
        onPress={() => navigation.navigate('Upgrade')}
        style={styles.link}
      >
        <Icon name="gamepad-2" color="accent" />
        <View style={layout.fill}>
          <Text variant="control" color="accent">
            {title}
          </Text>
          <Text variant="footnote">{text}</Text>
        </View>
        {!onDismiss && <Icon name="chevron-right" size={20} color="accent" />}
      </Touchable>
      {onDismiss && <IconButton icon="x" label="Dismiss" color="textSecondary" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: { flexDirection: 'row', borderRadius: RADIUS.lg, backgroundColor: colors.accentTint },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
