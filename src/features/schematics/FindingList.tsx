import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING, type ColorToken } from '../../ui/tokens';

interface FindingListProps {
  title: string;
  icon: IconName;
  color: ColorToken;
  findings: { label?: string; text: string }[];
}

export function FindingList({ title, icon, color, findings }: FindingListProps): ReactElement | null {
  const styles = useStyles();
  if (findings.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text variant="label" color="textSecondary" role="heading">
        {title.toUpperCase()}
      </Text>
      {findings.map(({ label, text }) => (
        <View key={label ?? text} accessible style={styles.finding}>
          <View style={styles.marker}>
            <Icon name={icon} size={16} color={color} />
          </View>
          <Text style={layout.fill}>
            {label && <Text variant="bodyStrong">{`${label}: `}</Text>}
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ typography }) => ({
  list: { gap: SPACING.xs },
  finding: { flexDirection: 'row', gap: SPACING.sm },
  marker: { height: typography.body.lineHeight, justifyContent: 'center' },
}));
