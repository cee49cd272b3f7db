import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Walkthrough } from '../../domain/content/walkthrough';
import { describeKey, getKeyLegend } from '../../domain/mcdu/keyNames';
import type { McduKey } from '../../domain/mcdu/keys';
import type { McduScreen } from '../../domain/mcdu/screen';
import type { McduPractice } from '../../domain/practice/mcduPractice';
import { useAppContext } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface TaskPromptProps {
  walkthrough: Walkthrough;
  practice: McduPractice;
}

function describeCorrection(expectedKey: McduKey, wrongKey: McduKey | undefined, screen: McduScreen): string {
  return wrongKey
    ? `Wrong key: ${describeKey(wrongKey, screen)}. Press ${getKeyLegend(expectedKey)}.`
    : `Hint: ${describeKey(expectedKey, screen)}.`;
}

export function TaskPrompt({ walkthrough: { steps }, practice }: TaskPromptProps): ReactElement | null {
  const styles = useStyles();
  const { isShort, isLandscape } = useTheme();
  const hasCard = !isShort && !isLandscape;
  const mcdu = useAppContext().content.getMcdu();
  const {
    pendingKeys: [expected],
    correction,
    mcduState,
  } = practice;
  const task = expected && steps[expected.stepIndex]?.task;
  const correctionText =
    expected &&
    correction &&
    describeCorrection(expected.key, correction.wrongKey, mcdu.renderMcduScreen(mcduState));
  useAnnouncement(correctionText ?? task);
  if (!expected) return null;

  return (
    <View style={[layout.column, styles.prompt]}>
      <ProgressBar doneCount={expected.stepIndex} totalCount={steps.length} />
      <ScrollView
        key={`${expected.stepIndex} ${Boolean(correction)}`}
        style={hasCard && styles.card}
        contentContainerStyle={[styles.texts, hasCard && styles.cardTexts]}
      >
        {correction && (
          <Text variant="control" color={correction.wrongKey ? 'warning' : 'accent'} role="alert">
            {correctionText}
          </Text>
        )}
        {!correction && hasCard && (
          <Text variant="label" color="accent">{`STEP ${expected.stepIndex + 1} OF ${steps.length}`}</Text>
        )}
        <Text variant={hasCard ? 'button' : 'control'}>{task}</Text>
      </ScrollView>
    </View>
  );
}

// A fixed height, so that the keys do not move when the text changes.
const useStyles = createStylesHook(({ colors, isShort, isLandscape, typography }) => {
  const portraitLineCount = isShort ? 4 : 6;
  return {
    prompt: {
      height: SPACING.lg + typography.control.lineHeight * (isLandscape ? 2 : portraitLineCount),
      gap: SPACING.sm,
    },
    texts: { gap: SPACING.xs },
    card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface },
    cardTexts: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
  };
});
