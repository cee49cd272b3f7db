import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Assumptions } from './Assumptions';
import type { Calculator } from './calculator';
import { FieldSections } from './FieldSections';
import { ResultCard } from './ResultCard';
import { useCalculation, type FieldTexts } from './useCalculation';
import { VerdictSummary } from './VerdictSummary';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getExampleTexts } from '../../domain/calculators/form/calculatorForm';
import type { Tool } from '../../domain/content/tool';
import { BottomBar } from '../../ui/BottomBar';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

/** From this window height the pinned drawing stays legible above the fields and the keyboard. */
const MIN_PINNING_HEIGHT = 780;
/** A field with its label and a two-line error. The pinned drawing shrinks to leave this much. */
const MIN_FORM_HEIGHT = 160;

interface CalculatorViewProps<Input, Result> {
  tool: Tool;
  calculator: Calculator<Input, Result>;
}

export function CalculatorView<Input, Result>({
  tool,
  calculator,
}: CalculatorViewProps<Input, Result>): ReactElement {
  const styles = useStyles();
  const { isLandscape, isNarrow } = useTheme();
  const isPinned = (useWindowDimensions().height >= MIN_PINNING_HEIGHT && !isNarrow) || isLandscape;
  const { control, reset } = useForm<FieldTexts>({ defaultValues: getExampleTexts(calculator.form) });
  const { result, verdict, conflicts } = useCalculation(calculator, control);
  // An invalid field announces its own error.
  useChangeAnnouncement(verdict.status === 'invalid' ? '' : `${verdict.title}. ${verdict.detail}`);
  // The sections below the fields mount in a background render.
  const isFullyMounted = useDeferredValue(true, false);
  const details = useMemo(
    () => isFullyMounted && result && verdict.status !== 'invalid' && calculator.renderDetails(result),
    [calculator, isFullyMounted, result, verdict.status],
  );

  const header = useMemo(() => {
    const actions = (
      <>
        <IconButton icon="rotate-ccw" label="Reset to the example" onPress={() => reset()} />
        <BookmarkButton
          contentRef={{ kind: 'calculator', id: tool.id, itemId: null }}
          contentTitle={tool.title}
        />
      </>
    );
    return <ScreenHeader isCompact title={tool.title} actions={actions} />;
  }, [reset, tool]);
  const resultCard = (
    <ResultCard calculator={calculator} result={result} verdict={verdict} showsVerdict={isPinned} />
  );
  // Where the drawing scrolls away, the verdict alone stays in view, above the keyboard.
  const footer = !isPinned && (
    <BottomBar>
      <VerdictSummary verdict={verdict} isCompact />
    </BottomBar>
  );

  return (
    <Screen avoidsKeyboard header={header} footer={footer}>
      <View style={styles.container}>
        {isPinned && (
          <View style={isLandscape ? styles.sidePane : [layout.column, styles.topPane]}>{resultCard}</View>
        )}
        <View style={styles.form}>
          <ScreenScrollView>
            {!isPinned && resultCard}
            <FieldSections
              form={calculator.form}
              sections={calculator.sections}
              control={control}
              conflicts={conflicts}
            />
            {details}
            {isFullyMounted && (
              <Assumptions assumptions={calculator.assumptions} articleId={calculator.articleId} />
            )}
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isLandscape }) => ({
  container: { flex: 1, flexDirection: isLandscape ? 'row' : 'column' },
  form: { flex: 1, minHeight: isLandscape ? 0 : MIN_FORM_HEIGHT },
  topPane: { flexShrink: 1, paddingBottom: SPACING.sm },
  sidePane: { flex: 1, paddingTop: SPACING.xs, paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
}));
