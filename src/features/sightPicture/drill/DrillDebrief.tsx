import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DebriefButtons } from '../../../components/DebriefButtons';
import { PracticeStats } from '../../../components/PracticeStats';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SightImage } from '../../../components/sight/SightImage';
import { useOpenContent } from '../../../components/useOpenContent';
import { SIGHT_VARIANT_LABELS } from '../../../domain/content/sightPosition';
import {
  createDrillResult,
  formatDrillScore,
  getFrameRef,
  isAnswerCorrect,
  type DrillAnswer,
} from '../../../domain/sightPicture/drill';
import { getFrameGeometry } from '../../../domain/sightPicture/frameGeometry';
import { BottomBar } from '../../../ui/BottomBar';
import { ListCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/SectionTitle';
import { RADIUS } from '../../../ui/tokens';

interface DrillDebriefProps {
  answers: DrillAnswer[];
  durationMs: number;
  onRestart: () => void;
}

function Thumbnail({ position, frame }: DrillAnswer): ReactElement {
  const part = getFrameGeometry(position.id, frame.id).inset ? 'inset' : 'frame';
  return (
    <View style={styles.thumbnail}>
      <SightImage positionId={position.id} variant={frame.id} part={part} />
    </View>
  );
}

export function DrillDebrief({ answers, durationMs, onRestart }: DrillDebriefProps): ReactElement {
  const openContent = useOpenContent();
  const wrongAnswers = answers.filter((answer) => !isAnswerCorrect(answer));
  const score = formatDrillScore(createDrillResult(answers, durationMs));
  return (
    <Screen
      header={<ScreenHeader title={`${score} correct`} breadcrumb="Sight picture drill" />}
      footer={
        <BottomBar>
          <DebriefButtons onRestart={onRestart} />
        </BottomBar>
      }
    >
      <ScreenScrollView>
        <PracticeStats durationMs={durationMs} stepCount={answers.length} errorCount={wrongAnswers.length} />
        {wrongAnswers.length === 0 ? (
          <EmptyState
            icon="plane-landing"
            title="Every frame right"
            message="Run it again for other frames, or try the live view at night and in haze."
          />
        ) : (
          <>
            <SectionTitle title="To review" />
            <ListCard>
              {wrongAnswers.map((answer, index) => (
                <ListRow
                  key={index}
                  thumbnail={<Thumbnail {...answer} />}
                  title={answer.frame.title}
                  description={`${answer.position.title} · you chose ${SIGHT_VARIANT_LABELS[answer.chosenVariant]}`}
                  onPress={() => openContent(getFrameRef(answer))}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, overflow: 'hidden', borderRadius: RADIUS.sm },
});
