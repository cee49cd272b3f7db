import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

export interface InfoSection {
  icon: IconName;
  title: string;
  text: string;
}

export function InfoSections({ sections }: { sections: readonly InfoSection[] }): ReactElement {
  return (
    <ListCard>
      {sections.map(({ icon, title, text }) => (
        <View key={title} style={styles.section}>
          <View style={styles.heading}>
            <IconBadge icon={icon} color="accent" fill="accentTint" size={32} />
            <Text variant="bodyStrong" role="heading" style={layout.fill}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
