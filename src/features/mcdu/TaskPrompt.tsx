import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Walkthrough } from '../../domain/content/walkthrough';
import { describeKey, getKeyLegend } from '../../domain/mcdu/keyNames';
import type { McduKey } from '../../domain/mcdu/keys';
import type { McduPractice } from '../../domain/practice/mcduPractice';
import { useAppContext } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface TaskPromptProps {
  walkthrough: Walkthrough;
  practice: McduPractice;
}

export function TaskPrompt({ walkthrough: { steps }, practice }: TaskPromptProps): ReactElement | null {
  const styles = useStyles();
  const mcdu = useAppContext().content.getMcdu();
  const {
    pendingKeys: [expected],
    correction,
    mcduState,
  } = practice;
  if (!expected) return null;

  function renderCorrection(expectedKey: McduKey): ReactElement {
    const screen = mcdu.renderMcduScreen(mcduState);
    const wrongKey = correction?.wrongKey;
    return wrongKey ? (
      <Text variant="control" color="warning" role="alert">
        {`Wrong key: ${describeKey(wrongKey, screen)}. Press ${getKeyLegend(expectedKey)}.`}
      </Text>
    ) : (
      <Text
        variant="control"
        color="accent"
        role="alert"
      >{`Hint: ${describeKey(expectedKey, screen)}.`}</Text>
    );
  }

  return (
    <View style={[layout.column, styles.prompt]}>
      <ProgressBar doneCount={expected.stepIndex} totalCount={steps.length} />
      <ScrollView key={`${expected.stepIndex} ${Boolean(correction)}`} contentContainerStyle={styles.texts}>
        {correction && renderCorrection(expected.key)}
        <Text variant="control" aria-live="polite">
          {steps[expected.stepIndex]?.task}
        </Text>
      </ScrollView>
    </View>
  );
}

// A fixed height, so that the keys do not move when the text changes.
const useStyles = createStylesHook(({ isShort, isLandscape, typography }) => {
  const portraitLineCount = isShort ? 4 : 5;
  return {
    prompt: {
      height: SPACING.lg + typography.control.lineHeight * (isLandscape ? 2 : portraitLineCount),
      gap: SPACING.sm,
    },
    texts: { gap: SPACING.xs },
  };
});
