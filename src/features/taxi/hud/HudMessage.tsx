import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HUD_PLATE } from './hudStyles';
import { Icon, type IconName } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING, type ColorToken } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';

interface HudMessageProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  text?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function HudMessage({ icon, color, title, text, children }: HudMessageProps): ReactElement {
  useAnnouncement(text ? `${title}. ${text}` : title);
  return (
    <View style={styles.message}>
      <View accessible role="alert" style={styles.texts}>
        <View style={layout.row}>
          <Icon name={icon} size={18} color={color} />
          <Text variant="control" color={color} style={layout.shrink}>
            {title}
          </Text>
        </View>
        {text && <Text variant="footnote">{text}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    ...HUD_PLATE,
    width: '100%',
    maxWidth: 400,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: 'rgba(11,17,25,0.92)',
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: SPACING.xs },
});
