import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { GlossaryText } from '../../components/glossary/GlossaryText';
import type { WalkthroughStep } from '../../domain/content/walkthrough';
import { getKeyLegend } from '../../domain/mcdu/keyNames';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface StepCardProps {
  step: WalkthroughStep;
  /** The carousel also mounts the neighbours of the current card, outside the screen. */
  isCurrent: boolean;
}

export function StepCard({ step: { title, explanation, keys }, isCurrent }: StepCardProps): ReactElement {
  const styles = useStyles();
  const keyTexts = keys.map((token) =>
    typeof token === 'string' ? `press ${getKeyLegend(token)}` : `type ${token.type}`,
  );
  return (
    <ScrollView aria-hidden={!isCurrent} contentContainerStyle={[layout.column, styles.card]}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <View accessible aria-label={`Keys: ${keyTexts.join(', ')}`} style={styles.keys}>
        {keys.map((token, index) => (
          <Fragment key={index}>
            {index > 0 && <Icon name="chevron-right" size={14} color="textSecondary" />}
            {typeof token === 'string' ? (
              <Text variant="control" color="accent" style={[styles.chip, styles.keyChip]}>
                {getKeyLegend(token)}
              </Text>
            ) : (
              <Readout text={token.type} variant="readoutSmall" style={styles.chip} />
            )}
          </Fragment>
        ))}
      </View>
      <GlossaryText color="textSecondary">{explanation}</GlossaryText>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  chip: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  keyChip: { backgroundColor: colors.accentTint },
}));
