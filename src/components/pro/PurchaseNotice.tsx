import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PURCHASE_MESSAGES, type PurchaseMessage, type PurchaseStatus } from './purchaseMessages';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING, type ColorToken } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const TONE_COLORS: Record<PurchaseMessage['tone'], { color: ColorToken; fill: ColorToken }> = {
  neutral: { color: 'text', fill: 'surfaceRaised' },
  progress: { color: 'accent', fill: 'accentTint' },
  success: { color: 'success', fill: 'successTint' },
  error: { color: 'warning', fill: 'warningTint' },
};

interface PurchaseNoticeProps {
  status: PurchaseStatus;
  storeMessage?: string;
}

export function PurchaseNotice({ status, storeMessage }: PurchaseNoticeProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const { icon, tone, title, text: defaultText } = PURCHASE_MESSAGES[status];
  const { color, fill } = TONE_COLORS[tone];
  const text = status === 'unknown' && storeMessage ? storeMessage : defaultText;

  useAnnouncement(`${title}. ${text}`);

  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      {icon ? (
        !isNarrow && <Icon name={icon} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text variant="caption">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
