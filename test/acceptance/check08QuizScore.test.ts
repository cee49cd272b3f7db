import { screen } from '@testing-library/react-native';

import { launchAtHome, press, relaunchApp } from '../fixtures/appDriver';
import { answerQuestions, STUDY_MANIFEST } from '../fixtures/studyDriver';

async function finishQuizWithSevenCorrect() {
  const app = await launchAtHome({ manifest: STUDY_MANIFEST });
  await press('Quiz', 'Limitations', '10 questions', 'Start');
  const questionIds = await answerQuestions([false, false, false, ...Array(7).fill(true)]);
  return { app, missedIds: questionIds.slice(0, 3) };
}

describe('acceptance check 8: a quiz of 10 questions with 7 correct', () => {
  it('shows 70% and lists the 3 missed questions', async () => {
    const { missedIds } = await finishQuizWithSevenCorrect();
    expect(screen.getByLabelText(/^70%, 7 of 10 correct/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Prompt of /).map((text) => text.props.children)).toEqual(
      missedIds.map((id) => `Prompt of ${id}?`),
    );
  });

  it('appears in the history, also after a restart', async () => {
    const { app } = await finishQuizWithSevenCorrect();
    await relaunchApp(app);
    await press('Quiz');
    expect(screen.getByLabelText(/^Limitations, 70%, 7 of 10/)).toBeOnTheScreen();
  });
});
