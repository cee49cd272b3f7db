import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING, type ColorToken } from '../../ui/tokens';

interface TextListProps {
  title: string;
  /** Without an icon the items are numbered. */
  icon?: IconName;
  iconColor?: ColorToken;
  items: { label?: string; text: string }[];
}

export function NumberBadge({ number }: { number: number }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="label" style={{ letterSpacing: 0 }}>
        {number}
      </Text>
    </View>
  );
}

export function TextList({ title, icon, iconColor = 'accent', items }: TextListProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {items.map(({ label, text }, index) => (
          <View key={index} accessible style={styles.item}>
            <View style={styles.marker}>
              {icon ? <Icon name={icon} size={18} color={iconColor} /> : <NumberBadge number={index + 1} />}
            </View>
            <View style={layout.fill}>
              {label && <Text variant="bodyStrong">{label}</Text>}
              <Text color={label ? 'textSecondary' : 'text'}>{text}</Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: { height: typography.body.lineHeight, justifyContent: 'center' },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
