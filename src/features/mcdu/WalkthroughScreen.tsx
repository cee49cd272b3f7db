import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IllustrativeNote } from './IllustrativeNote';
import { StepCard } from './StepCard';
import { useCompanion } from './useCompanion';
import { useStepReplay } from './useStepReplay';
import { useWalkthrough } from './useWalkthrough';
import { BookmarkButton } from '../../components/BookmarkButton';
import { McduPanel } from '../../components/mcdu/McduPanel';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { MeasuredView } from '../../ui/MeasuredView';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Leaves a vertical drag to the step's scrolling text. */
const SWIPE_THRESHOLD_PX = 12;

export function WalkthroughScreen({
  navigation,
  route: { params },
}: ScreenProps<'Walkthrough'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const walkthrough = useWalkthrough(params.walkthroughId);
  const { id, title, steps } = walkthrough;
  const [stepIndex, setStepIndex] = useState(
    Math.max(
      0,
      steps.findIndex((step) => step.id === params.stepId),
    ),
  );
  const { state, highlightedKeys, startReplay } = useStepReplay(walkthrough, stepIndex);
  const { companion, companionButtons } = useCompanion(false);
  const carousel = useRef<CarouselRef>(null);
  const isLastStep = stepIndex === steps.length - 1;
  useAnnouncement(`Step ${stepIndex + 1} of ${steps.length}. ${steps[stepIndex]?.title}`);
  const openTryIt = (): void => navigation.navigate('McduTryIt', { walkthroughId: id });

  function showStep(index: number): void {
    setStepIndex(index);
    carousel.current?.scrollTo({ index, animated: true });
  }

  const headerActions = (
    <>
      {companionButtons}
      <BookmarkButton contentRef={{ kind: 'walkthrough', id, itemId: null }} contentTitle={title} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} isCompact actions={headerActions} />}>
      <GestureHandlerRootView style={[styles.container, { paddingBottom: insets.bottom + SPACING.xs }]}>
        <View style={styles.unit}>
          <McduPanel state={state} companion={companion} highlightedKeys={highlightedKeys} />
        </View>
        <View style={styles.lesson}>
          <View style={[layout.column, layout.row]}>
            <Text variant="label" color="textSecondary">{`STEP ${stepIndex + 1} OF ${steps.length}`}</Text>
            <View style={layout.fill}>
              <ProgressBar doneCount={stepIndex + 1} totalCount={steps.length} />
            </View>
          </View>
          <MeasuredView
            style={styles.carousel}
            renderContent={(size) => (
              <Carousel
                key={size.width}
                ref={carousel}
                data={steps}
                defaultIndex={stepIndex}
                loop={false}
                itemSize={size.width}
                renderWindowSize={3}
                style={size}
                onConfigurePanGesture={(gesture) =>
                  gesture.activeOffsetX([-SWIPE_THRESHOLD_PX, SWIPE_THRESHOLD_PX])
                }
                onSnapToItem={setStepIndex}
                renderItem={({ item, index }) => <StepCard step={item} isCurrent={index === stepIndex} />}
              />
            )}
          />
          <View style={[layout.column, styles.buttons]}>
            <IconButton
              icon="arrow-left"
              label="Previous"
              caption="Prev"
              fill="surfaceRaised"
              disabled={stepIndex === 0}
              onPress={() => showStep(stepIndex - 1)}
              style={styles.iconButton}
            />
            <IconButton
              icon="play"
              label="Replay this step"
              caption="Replay"
              fill="surfaceRaised"
              onPress={startReplay}
              style={styles.iconButton}
            />
            {!isLastStep && (
              <IconButton
                icon="pointer"
                label="Try it"
                caption="Try it"
                fill="surfaceRaised"
                onPress={openTryIt}
                style={styles.iconButton}
              />
            )}
            {isLastStep ? (
              <Button
                label="Try it"
                icon="pointer"
                variant="success"
                onPress={openTryIt}
                style={layout.fill}
              />
            ) : (
              <Button
                label="Next"
                icon="arrow-right"
                onPress={() => showStep(stepIndex + 1)}
                style={layout.fill}
              />
            )}
          </View>
          <IllustrativeNote />
        </View>
      </GestureHandlerRootView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isLandscape, isShort, isNarrow }) => {
  const portraitFlex = isShort ? 0.75 : 1.65;
  return {
    container: { flex: 1, flexDirection: isLandscape ? 'row' : 'column', gap: SPACING.sm },
    unit: { flex: isLandscape ? 1.1 : portraitFlex },
    lesson: { flex: 1, gap: SPACING.xs },
    carousel: { flex: 1, overflow: 'hidden' },
    buttons: { flexDirection: 'row', gap: SPACING.sm },
    iconButton: { width: isNarrow ? 50 : 56 },
  };
});
