import { useState, type ReactElement } from 'react';

import { DrillDebrief } from './drill/DrillDebrief';
import { DrillQuestionView } from './drill/DrillQuestionView';
import {
  createDrillResult,
  drawDrillQuestions,
  isAnswerCorrect,
  type DrillAnswer,
} from '../../domain/sightPicture/drill';
import { useAppContext, useResolvedContent } from '../../state/hooks';

function Drill({ onRestart }: { onRestart: () => void }): ReactElement {
  const { content, actions, services, playHaptic } = useAppContext();
  const positions = useResolvedContent(content.getSightPositions());
  const [questions] = useState(() => drawDrillQuestions(positions, services.createId()));
  const [startTimeMs] = useState(services.getTimeMs);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [{ answers, durationMs }, setProgress] = useState({ answers: [] as DrillAnswer[], durationMs: 0 });
  const question = questions[questionIndex];

  /** The last answer stores the result, so leaving from its feedback loses nothing. */
  function addAnswer(answer: DrillAnswer): void {
    const progress = {
      answers: [...answers, answer],
      durationMs: Math.max(0, Math.round(services.getTimeMs() - startTimeMs)),
    };
    setProgress(progress);
    playHaptic(isAnswerCorrect(answer) ? 'tick' : 'alert');
    if (progress.answers.length === questions.length) {
      void actions.addPracticeResult(createDrillResult(progress.answers, progress.durationMs));
    }
  }

  if (!question) return <DrillDebrief answers={answers} durationMs={durationMs} onRestart={onRestart} />;
  return (
    <DrillQuestionView
      question={question}
      questionIndex={questionIndex}
      answer={answers[questionIndex]}
      onAnswer={(chosenVariant) => addAnswer({ ...question, chosenVariant })}
      onNext={() => setQuestionIndex(questionIndex + 1)}
    />
  );
}

export function SightDrillScreen(): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <Drill key={attemptIndex} onRestart={() => setAttemptIndex(attemptIndex + 1)} />;
}
