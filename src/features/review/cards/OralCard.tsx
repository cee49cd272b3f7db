import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardProps } from './cardProps';
import { RecallView } from './RecallView';
import { useRecallPrompt } from './useRecallPrompt';
import { useIsForeground } from '../../../components/scene/useIsForeground';
import { useSecondsInterval } from '../../../components/study/useSecondsInterval';
import type { RecallItem } from '../../../domain/review/recallPrompt';
import { useAppContext, useVoices } from '../../../state/hooks';
import { speakText } from '../../../state/speakText';
import { Card } from '../../../ui/Card';
import { IconBadge } from '../../../ui/IconBadge';
import { layout } from '../../../ui/layout';
import { Meter } from '../../../ui/Meter';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';

const THINKING_SECONDS = 8;
const EXTRA_SECONDS_PER_LINE = 2;

/** Asks aloud, waits, then gives the answer aloud. Without a voice it does the same on screen. */
export function OralCard({ item, ...props }: Omit<CardProps, 'item'> & { item: RecallItem }): ReactElement {
  const appContext = useAppContext();
  const voices = useVoices();
  const hasVoice = voices && voices.length > 0;
  const isForeground = useIsForeground();
  const { context, question, answerLines } = useRecallPrompt(item);
  const waitSeconds = THINKING_SECONDS + EXTRA_SECONDS_PER_LINE * (answerLines.length - 1);
  const [remainingSeconds, setRemainingSeconds] = useState(waitSeconds);
  /** The last text that was spoken to its end. */
  const [spokenText, setSpokenText] = useState<string>();
  const isRevealed = remainingSeconds === 0;
  const currentText = isRevealed ? answerLines.join('. ') : [context, question].filter(Boolean).join('. ');
  const isSpeaking = hasVoice !== false && spokenText !== currentText;

  useSecondsInterval(!isSpeaking && !isRevealed, () =>
    setRemainingSeconds((seconds) => Math.max(0, seconds - 1)),
  );

  useEffect(() => {
    if (!hasVoice || !isSpeaking || !isForeground) return undefined;
    let isCurrent = true;
    void speakText(appContext, currentText)
      .catch(() => appContext.noticeStore.getState().setNotice('speechFailed'))
      .then(() => isCurrent && setSpokenText(currentText));
    return () => {
      isCurrent = false;
      appContext.services.speech.stop();
    };
  }, [appContext, hasVoice, isSpeaking, isForeground, currentText]);

  return (
    <RecallView {...props} item={item} isRevealed={isRevealed} onReveal={() => setRemainingSeconds(0)}>
      <Card style={styles.status}>
        <IconBadge
          icon={isSpeaking ? 'volume-2' : 'message-circle'}
          color="accent"
          fill="accentTint"
          size={72}
          isRound
        />
        <Text variant="heading">{isSpeaking ? 'Listen' : 'Answer aloud'}</Text>
        <View style={styles.meter}>
          <Meter fraction={remainingSeconds / waitSeconds} height={6} />
        </View>
        <Text variant="caption" color="textSecondary" style={layout.centeredText}>
          {hasVoice === false ? 'Text-to-speech unavailable on this device. ' : ''}
          {`The answer follows in ${remainingSeconds} s.`}
        </Text>
      </Card>
    </RecallView>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: SPACING.xl },
  meter: { alignSelf: 'stretch', flexDirection: 'row' },
});
