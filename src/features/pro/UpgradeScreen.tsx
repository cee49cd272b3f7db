import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProHero } from './ProHero';
import { UpgradeFooter } from './UpgradeFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const BENEFITS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'plane',
    title: 'Taxi with a game controller',
    text: 'Steer with a stick, meter thrust and brakes with the triggers, and look into the turn.',
  },
  {
    icon: 'list-checks',
    title: 'Run checklists by button',
    text: 'Check, skip and untick items with your eyes on the simulator.',
  },
  {
    icon: 'infinity',
    title: 'Pay once',
    text: 'No subscription and no account. Once bought, Pro works offline.',
  },
];

export function UpgradeScreen(): ReactElement {
  const { isNarrow, isLandscape } = useTheme();
  return (
    <Screen header={<ScreenHeader title="Study Guide Pro" breadcrumb="Upgrade" />} footer={<UpgradeFooter />}>
      <ScreenScrollView>
        <View style={[styles.cards, isLandscape && styles.cardRow]}>
          <ProHero />
          <Card style={[styles.benefits, isLandscape && styles.wideCard]}>
            {BENEFITS.map(({ icon, title, text }) => (
              <View key={title} accessible style={styles.benefit}>
                {!isNarrow && <IconBadge icon={icon} color="accent" fill="accentTint" />}
                <View style={layout.fill}>
                  <Text variant="bodyStrong">{title}</Text>
                  <Text variant="caption" color="textSecondary">
                    {text}
                  </Text>
                </View>
              </View>
            ))}
          </Card>
        </View>
        <Text variant="caption" color="textSecondary" style={layout.centeredText}>
          Needs a Bluetooth or USB controller with two sticks.{'\n'}All study content is free without Pro.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  cardRow: { flexDirection: 'row' },
  wideCard: { flex: 1.2 },
  benefits: { gap: SPACING.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
