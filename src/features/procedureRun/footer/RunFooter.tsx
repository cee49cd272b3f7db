import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { FirstItemPreview } from './FirstItemPreview';
import { SHORT_DISCLAIMER } from '../../../components/disclaimerText';
import { SPEECH_UNAVAILABLE_MESSAGE } from '../../../components/ReadAloudSettings';
import { useVoices } from '../../../state/hooks';
import { BottomBar } from '../../../ui/BottomBar';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useRun, useRunView } from '../runContext';
import { CheckButton } from './CheckButton';
import { ContinueButton } from './ContinueButton';
import { ControllerBar } from './ControllerBar';
import { RunOptionsSheet } from './RunOptionsSheet';
import { ShortcutStrip } from './ShortcutStrip';
import { useActivationDelay } from './useActivationDelay';

function PlayButton({ disabled, style }: { disabled: boolean; style: ViewStyle }): ReactElement {
  const { store, play, pause } = useRun().readAloud;
  return useStore(store, (state) => state.isPlaying) ? (
    <IconButton
      icon="pause"
      label="Pause"
      caption="Pause"
      color="accent"
      fill="accentTint"
      onPress={pause}
      style={style}
    />
  ) : (
    <IconButton
      icon="play"
      label="Read aloud"
      caption="Read"
      fill="surfaceRaised"
      disabled={disabled}
      onPress={play}
      style={style}
    />
  );
}

/** `isContinuation` is true if the primary button of the previous run opened this one. */
export function RunFooter({ isContinuation }: { isContinuation: boolean }): ReactElement {
  const { procedure, store, skipCurrentTask } = useRun();
  const { isNarrow, isShort } = useTheme();
  const voices = useVoices();
  const isComplete = useRunView((view) => view.status === 'complete');
  const [initialProgress] = useState(store.getState().progress);
  const isJustCompleted = useRunView(
    (view) => view.status === 'complete' && view.progress !== initialProgress,
  );
  const isFocused = useIsFocused();
  // The primary button can appear under a finger that is still tapping: in place of its counterpart, or of the
  // primary button of another screen. It ignores those surplus taps.
  const isWaiting = useActivationDelay(`${isComplete} ${isFocused}`, isContinuation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSpeechUnavailable = voices?.length === 0;
  const buttonStyle = { width: isNarrow ? 50 : 56 };
  const footnotes = [
    isSpeechUnavailable && SPEECH_UNAVAILABLE_MESSAGE,
    procedure.type === 'abnormal' && SHORT_DISCLAIMER,
  ].filter((footnote) => footnote !== false);

  return (
    <BottomBar>
      <ControllerBar />
      <ShortcutStrip />
      {isShort && procedure.type === 'abnormal' && <FirstItemPreview />}
      <View style={styles.buttons}>
        {/* Disabled until the engine has listed its voices: speech queued earlier cannot be stopped. */}
        {!isSpeechUnavailable && <PlayButton disabled={!voices || isComplete} style={buttonStyle} />}
        <IconButton
          icon="sliders-horizontal"
          label="Run options"
          caption="Options"
          fill="surfaceRaised"
          onPress={() => setIsSheetOpen(true)}
          style={buttonStyle}
        />
        {isComplete ? (
          <ContinueButton isJustCompleted={isJustCompleted} disabled={isWaiting} />
        ) : (
          <>
            <IconButton
              icon="chevrons-right"
              label="Skip"
              caption="Skip"
              fill="surfaceRaised"
              onPress={skipCurrentTask}
              style={buttonStyle}
            />
            <CheckButton disabled={isWaiting} />
          </>
        )}
      </View>
      {footnotes.length > 0 && (
        <View style={styles.footnotes}>
          {footnotes.map((footnote) => (
            <Text key={footnote} variant="footnote" color="textSecondary" style={styles.footnote}>
              {footnote}
            </Text>
          ))}
        </View>
      )}
      {isSheetOpen && <RunOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  footnotes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
  footnote: { flexShrink: 1, textAlign: 'center', letterSpacing: -0.15 },
});
