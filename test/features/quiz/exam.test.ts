import { screen } from '@testing-library/react-native';

import { flushAsyncWork, launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import {
  advanceSeconds,
  answerQuestion,
  answerQuestions,
  STUDY_MANIFEST,
  installFakeIntervals,
} from '../../fixtures/studyDriver';

async function startExam() {
  const app = await launchAtHome({ manifest: STUDY_MANIFEST });
  await press('Quiz', 'Systems', /^Exam mode/, 'Start');
  return app;
}

describe('exam mode', () => {
  installFakeIntervals();

  it('holds the feedback back', async () => {
    await startExam();
    await answerQuestion(false);
    expect(screen.queryByText(/^Because of /)).toBeNull();
  });

  it('counts the option that was chosen last', async () => {
    await startExam();
    await answerQuestion(false);
    await answerQuestions([true, true, true]);
    expect(screen.getByLabelText(/^100%, 3 of 3 correct/)).toBeOnTheScreen();
  });

  it('counts the chosen option and misses the rest when the time runs out', async () => {
    await startExam();
    await answerQuestion(true);
    await advanceSeconds(180);
    expect(screen.getByLabelText(/^33%, 1 of 3 correct, Not passed/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Your answer: Not answered')).toHaveLength(2);
  });

  it('stops the clock in the background and resumes with that time after a force-quit', async () => {
    const app = await startExam();
    await advanceSeconds(30);
    await flushAsyncWork(app.services.lifecycle.moveToBackground);
    await advanceSeconds(600);
    await relaunchApp(app);
    await press('Quiz', /^Resume: /);
    expect(screen.getByLabelText('Time left 2:30')).toBeOnTheScreen();
  });

  it('stays on the last question when its answer could not be saved', async () => {
    const { database } = await startExam();
    await answerQuestions([true, true]);
    await answerQuestion(true);
    database.failNextStatement(/"quizSession"/);
    await press('See results', 'See results');
    expect(screen.getByLabelText(/^100%, 3 of 3 correct/)).toBeOnTheScreen();
  });

  it('takes no further answer after the time has run out and the result could not be saved', async () => {
    const { database } = await startExam();
    database.failNextStatement(/"quizAttempts"/);
    await advanceSeconds(180);
    await answerQuestion(true);
    await press('See results');
    expect(screen.getByLabelText(/^0%, 0 of 3 correct/)).toBeOnTheScreen();
  });

  it('keeps the last answer when the user leaves during its save', async () => {
    const { database } = await startExam();
    await answerQuestions([true, true]);
    await answerQuestion(true);
    const unblock = database.blockStatements();
    await press('See results', 'Back');
    await flushAsyncWork(unblock);
    await press(/^Resume: /, 'See results');
    expect(screen.getByLabelText(/^100%, 3 of 3 correct/)).toBeOnTheScreen();
  });
});
