import type { Page } from 'playwright-core';

import { captureFlowPractice } from './instruments';
import { captureWalkthrough } from './mcdu';
import { chooseOption, fillFields, getControl, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

const QUESTION_COUNT = 10;
const PICTURE_COUNT = 4;
const SAVE_TIME_MS = 1000;

async function answerQuestions(page: Page, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await chooseOption(page, index % 3);
    await pressControls(page, /^(Next|See results)$/);
  }
  await getControl(page, 'Done').waitFor();
}

const captureQuiz: Scenario = async (page, capture) => {
  await pressControls(page, 'Quiz');
  await capture('quiz-setup-empty');
  await pressControls(page, 'Limitations', /^Topic/);
  await capture('quiz-topics');
  await pressControls(page, /^Speed/, 'Start');
  await capture('quiz-question');
  await chooseOption(page, 0);
  await capture('quiz-answer');
  await pressControls(page, 'Next', 'Back');
  await capture('quiz-setup-resume');
  await pressControls(page, 'Start');
  await capture('quiz-replace-dialog');
  await pressControls(page, 'Cancel', /^Resume: /);
  await answerQuestions(page, QUESTION_COUNT - 1);
  await capture('quiz-results');
  await pressControls(page, 'Done', 'Systems', /^Exam mode/, 'Start');
  await chooseOption(page, 1);
  await capture('quiz-exam');
  await answerQuestions(page, QUESTION_COUNT);
  await capture('quiz-exam-results');
  for (const category of ['Normal procedures', 'All categories']) {
    await pressControls(page, 'Done', category, 'Start');
    await answerQuestions(page, QUESTION_COUNT);
  }
  await pressControls(page, 'Done');
  await getControl(page, 'All 4 attempts').scrollIntoViewIfNeeded();
  await capture('quiz-setup-history');
  await pressControls(page, 'All 4 attempts');
  await capture('quiz-history');
  await pressControls(page, 'Back', 'Back');
  await getControl(page, 'Review').scrollIntoViewIfNeeded();
  await capture('home-due');
  await pressControls(page, 'Review');
  await capture('review-due');
  await pressControls(page, /^Progress/);
  await capture('progress');
  await pressControls(page, /^Limitations, /);
  await getControl(page, /^Figures: Speeds/).scrollIntoViewIfNeeded();
  await capture('progress-topics');
};

const captureQuizPictures: Scenario = async (page, capture) => {
  await pressControls(page, 'Quiz', 'All questions', 'Start');
  for (let capturedCount = 0; capturedCount < PICTURE_COUNT; await pressControls(page, 'Next')) {
    await getControl(page, 'Answers').waitFor();
    if ((await page.getByRole('img').filter({ visible: true }).count()) > 0)
      await capture(`quiz-picture-${++capturedCount}`);
    await chooseOption(page, 0);
  }
};

/** A day's first new cards are one of each type, in a fixed order. */
const captureReview: Scenario = async (page, capture) => {
  await pressControls(page, 'Review');
  await capture('review-new');
  await pressControls(page, /^Progress/);
  await capture('progress-empty');
  await pressControls(page, 'Back', 'Start review');
  await chooseOption(page, 0);
  await pressControls(page, 'Next');
  await fillFields(page, { 'Your figure': 'fast' });
  await pressControls(page, 'Check');
  await capture('review-limit');
  await fillFields(page, { 'Your figure': '251' });
  await pressControls(page, 'Check');
  await capture('review-limit-answer');
  await pressControls(page, 'Next', 'Reveal', 'Reveal');
  await capture('review-memory');
  await pressControls(page, 'Show all');
  await capture('review-memory-answer');
  await pressControls(page, 'Knew it');
  await capture('review-control');
  await pressControls(page, 'Show me');
  await capture('review-control-answer');
  await pressControls(page, 'Next');
  await capture('review-sight');
  await chooseOption(page, 0);
  await capture('review-sight-answer');
  await pressControls(page, 'Back', /^Exam date/, 'A week later');
  await capture('review-exam-date');
  await pressControls(page, 'Save', /^Oral mode/);
  await capture('oral-question');
  await pressControls(page, 'Show answer');
  await capture('oral-answer');
  await pressControls(page, 'Missed');
  const showAnswer = getControl(page, 'Show answer');
  for (
    await showAnswer.waitFor();
    await showAnswer.isVisible();
    await showAnswer.or(getControl(page, 'Done')).waitFor()
  ) {
    await pressControls(page, 'Show answer', 'Knew it');
  }
  await capture('review-summary');
  await pressControls(page, 'Done');
  await capture('review-with-exam');
};

/** Runs `practiceScenario`, which makes an error, then opens that error's card. */
function createErrorScenario(practiceScenario: Scenario, stateName: string): Scenario {
  return async (page, capture) => {
    await practiceScenario(page, () => Promise.resolve());
    await page.waitForTimeout(SAVE_TIME_MS);
    await page.reload();
    await pressControls(page, 'Review', 'Start review');
    await capture(stateName);
    await pressControls(page, 'Show answer');
    await capture(`${stateName}-answer`);
  };
}

export const QUIZ_SCENARIOS: Record<string, Scenario> = {
  quiz: captureQuiz,
  quizPictures: captureQuizPictures,
  review: captureReview,
  reviewFlowError: createErrorScenario(captureFlowPractice, 'review-flow-step'),
  reviewMcduError: createErrorScenario(captureWalkthrough, 'review-mcdu-step'),
};
