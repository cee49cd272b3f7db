import { screen } from '@testing-library/react-native';

import { flushAsyncWork, launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { createBareManifest } from '../../fixtures/studyContent';
import { answerQuestions } from '../../fixtures/studyDriver';

const MS_PER_DAY = 86_400_000;

function expectHomeDueText(expectedText) {
  expect(screen.getByLabelText('Review').props.accessibilityHint).toBe(expectedText);
}

/** Answers the three questions of a quiz and returns to Home. */
async function takeQuiz(correctFlags) {
  const app = await launchAtHome({ manifest: createBareManifest({ questionCounts: { systems: 3 } }) });
  await press('Quiz', 'Start');
  await answerQuestions(correctFlags);
  await press('Done', 'Back');
  return app;
}

describe('Home', () => {
  it('counts the missed questions as due', async () => {
    await takeQuiz([false, false, true]);
    expectHomeDueText('2 due today');
  });

  it('shows the same count after a restart, without reading the cards', async () => {
    const app = await takeQuiz([false, false, true]);
    app.database.failNextStatement(/stability/);
    await relaunchApp(app);
    expectHomeDueText('2 due today');
  });

  it('counts the cards that fell due while the app was in the background', async () => {
    const { services } = await takeQuiz([true, true, true]);
    services.advanceClock(30 * MS_PER_DAY);
    await flushAsyncWork(services.lifecycle.moveToForeground);
    expectHomeDueText('3 due today');
  });
});

describe('a content update that removes a question', () => {
  async function updateContent(app, questionCount, contentVersion) {
    const manifest = {
      ...createBareManifest({ questionCounts: { systems: questionCount } }),
      contentVersion,
    };
    await relaunchApp(app, manifest);
    await press('Accept');
    await relaunchApp(app, manifest);
  }

  it('takes its card out of the due count', async () => {
    await updateContent(await takeQuiz([false, false, false]), 2, 98);
    expectHomeDueText('2 due today');
  });

  it('keeps the card for when the question returns', async () => {
    const app = await takeQuiz([false, false, false]);
    await updateContent(app, 2, 98);
    await updateContent(app, 3, 99);
    expectHomeDueText('3 due today');
  });

  it('keeps the score of a past attempt', async () => {
    await updateContent(await takeQuiz([false, false, false]), 2, 98);
    await press('Quiz', /^All categories, 0%, 0 of 3/);
    expect(screen.getByText('No longer in the guide: 1 question.')).toBeOnTheScreen();
  });
});

describe('the progress screen', () => {
  it('opens the guide of a weak topic', async () => {
    await takeQuiz([false, false, true]);
    await press('Review', /^Progress/, 'Topic of systems, You recall 33% of the 3 seen');
    expect(screen.getByRole('heading', { name: /^Circling/ })).toBeOnTheScreen();
  });
});

describe('the exam date', () => {
  it('spreads the new cards over the days left', async () => {
    await launchAtHome({ manifest: createBareManifest({ questionCounts: { systems: 63 } }) });
    await press('Review', /^Exam date/, 'A week earlier', 'Save');
    expect(screen.getByLabelText('3 new')).toBeOnTheScreen();
  });
});

describe('Reset all progress', () => {
  it('deletes the attempts, cards and reviews of an earlier launch', async () => {
    const { database } = await relaunchApp(await takeQuiz([false, true, true]));
    await press('Settings', /^Reset all progress/, 'Reset all', 'Back');
    expect(
      ['quizAttempts', 'reviewCards', 'reviewLogs'].flatMap((table) =>
        database.query(`SELECT * FROM ${table}`),
      ),
    ).toEqual([]);
    expectHomeDueText('Nothing due');
  });
});
