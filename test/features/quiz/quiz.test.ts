import { screen } from '@testing-library/react-native';

import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { createStudyManifest } from '../../fixtures/studyContent';
import {
  answerQuestion,
  answerQuestions,
  getShownQuestionId,
  STUDY_MANIFEST,
} from '../../fixtures/studyDriver';

/** Starts a quiz on the three systems questions. */
async function startShortQuiz() {
  const app = await launchAtHome({ manifest: STUDY_MANIFEST });
  await press('Quiz', 'Systems', 'Start');
  return app;
}

describe('the quiz', () => {
  it('says "No attempts yet" before the first attempt', async () => {
    await launchAtHome({ manifest: STUDY_MANIFEST });
    await press('Quiz');
    expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
  });

  it('draws from the chosen topic alone', async () => {
    await launchAtHome({ manifest: STUDY_MANIFEST });
    await press('Quiz', /^Topic,/, /^Topic of systems/, 'Start');
    expect(screen.getByText('Topic of systems · 1 of 3')).toBeOnTheScreen();
  });

  it('marks both options and explains a wrong answer', async () => {
    await startShortQuiz();
    const questionId = await answerQuestion(false);
    expect(screen.getByLabelText('Wrong 1, wrong answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right, correct answer')).toBeOnTheScreen();
    expect(screen.getByText(`Because of ${questionId}.`)).toBeOnTheScreen();
  });

  it('keeps the first answer when another option is pressed', async () => {
    await startShortQuiz();
    await answerQuestion(false);
    await press('Right, correct answer');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  it('opens the content that teaches the answer', async () => {
    await startShortQuiz();
    await answerQuestion(true);
    await press(/^Read: Visual/);
    expect(screen.getByRole('heading', { name: /^Visual/ })).toBeOnTheScreen();
  });

  it('resumes at the first unanswered question after a force-quit', async () => {
    const app = await startShortQuiz();
    await answerQuestions([true]);
    const questionId = getShownQuestionId();
    await relaunchApp(app);
    await press('Quiz', 'Resume: Systems, 1 of 3 answered');
    expect(getShownQuestionId()).toBe(questionId);
  });

  it('resumes without the questions that an update removed', async () => {
    const app = await startShortQuiz();
    await relaunchApp(app, createStudyManifest({ systems: 1 }));
    await press('Quiz', /^Resume: /);
    await answerQuestions([true]);
    expect(screen.getByLabelText(/^100%, 1 of 1 correct/)).toBeOnTheScreen();
  });

  it('leaves the answers to removed questions out of the progress bar', async () => {
    const app = await startShortQuiz();
    await answerQuestions([true, true]);
    await answerQuestion(true);
    await relaunchApp(app, createStudyManifest({ systems: 1 }));
    await press('Quiz', /^Resume: /);
    expect(screen.getByLabelText('1 of 1 done')).toBeOnTheScreen();
  });

  it('asks before a new quiz replaces one that has answers', async () => {
    await startShortQuiz();
    await answerQuestions([true]);
    await press('Back', 'Start', 'Cancel');
    expect(screen.getByLabelText('Resume: Systems, 1 of 3 answered')).toBeOnTheScreen();
  });

  it('reruns only the misses with Retry missed', async () => {
    await startShortQuiz();
    const [, missedId] = await answerQuestions([true, false, true]);
    await press('Retry missed');
    expect(screen.getByText('Missed questions · 1 of 1')).toBeOnTheScreen();
    expect(getShownQuestionId()).toBe(missedId);
  });

  it('draws the trend from the second attempt on', async () => {
    const { services } = await startShortQuiz();
    await answerQuestions([true, false, false]);
    services.advanceClock(1000);
    await press('Done', 'Start');
    await answerQuestions([true, true, true]);
    await press('Done');
    expect(screen.getByLabelText(/Scores from the oldest: 33%, 100%$/)).toBeOnTheScreen();
  });

  it('asks a question again when its answer could not be saved', async () => {
    const { database } = await startShortQuiz();
    database.failNextStatement(/"quizSession"/);
    await answerQuestion(true);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right')).not.toBeChecked();
    expect(database.query('SELECT * FROM reviewCards')).toEqual([]);
  });

  it('offers a retry when the history cannot be read', async () => {
    const { database } = await launchAtHome({ manifest: STUDY_MANIFEST });
    database.failNextStatement(/quizAttempts/);
    await press('Quiz', 'Try again');
    expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
  });
});
