import { contentManifest } from '../../src/content/manifest.generated';
import { MIGRATIONS } from '../../src/database/migrations';
import { setItemTicked } from '../../src/domain/checklist/run';
import { createVersionDatabase, openContext, readStoredSnapshot } from '../fixtures/storageDriver';
import { createQuestion } from '../fixtures/studyContent';
import { FULL_BACKUP, FULL_SNAPSHOT } from '../fixtures/testBackup';
import { createItem } from '../fixtures/testContent';

const { session } = FULL_SNAPSHOT.data.quiz;
const [BOOKMARK] = FULL_BACKUP.bookmarks;
const [{ updatedAt, ...NOTE }] = Object.values(FULL_SNAPSHOT.data.noteDrafts);
const [RESULT] = FULL_BACKUP.practiceResults;
const OTHER_REF = { kind: 'normal', id: 'other', itemId: null };
const LATER_BACKUP = {
  ...FULL_BACKUP,
  settings: { weightUnit: 'lb' },
  runs: [{ ...FULL_BACKUP.runs[0], checklistId: 'other' }],
  bookmarks: [{ ...BOOKMARK, contentRef: OTHER_REF }],
  notes: [{ ...NOTE, updatedAt: '2027-01-01T00:00:00.000Z' }],
  practiceResults: [{ ...RESULT, id: 'other' }],
  quizAttempts: [{ ...FULL_BACKUP.quizAttempts[0], id: 'other' }],
  reviewCards: [{ ...FULL_BACKUP.reviewCards[0], key: 'other' }],
  reviewLogs: [{ ...FULL_BACKUP.reviewLogs[0], cardKey: 'other' }],
};
// Without questions, so that accepting the disclaimer also retires their cards.
const MANIFEST = { ...contentManifest, contentVersion: 999, loadQuestionTopics: () => [] };

/** Arguments with which each action changes the populated database. */
const ARGUMENTS_BY_ACTION = {
  acceptDisclaimer: [],
  addBookmark: [{ contentRef: OTHER_REF, contentTitle: 'Other' }],
  addPracticeResult: [RESULT],
  answerQuestion: [createQuestion('other'), 'Right', 50],
  deleteBookmark: [BOOKMARK.contentRef],
  deleteNote: [NOTE.contentRef],
  deleteNoteDraft: [NOTE.contentRef],
  finishQuiz: [session.questionIds],
  gradeCard: [FULL_BACKUP.reviewCards[0].key, 'good'],
  resetAllProgress: [],
  resetRun: ['apu-fire'],
  restoreBackup: [LATER_BACKUP],
  saveEntitlement: [{ pro: false, source: 'store' }],
  saveExamTime: [session.id, 5],
  saveFlightData: [{ v1: '150' }],
  saveNote: [NOTE],
  saveNoteDraft: [{ ...NOTE, text: 'Changed' }],
  startNewFlight: [],
  startQuiz: [{ ...session, maxQuestionCount: 1, isExam: false }],
  updateRun: [{ id: 'other', steps: [createItem('alpha')] }, (run) => setItemTicked(run, 'alpha', true)],
  updateSettings: [{ weightUnit: 'lb' }],
};

async function prepareAction(actionName) {
  const database = createVersionDatabase(MIGRATIONS.length);
  const context = await openContext(database, MANIFEST);
  return {
    database,
    ...context,
    runAction: () => context.actions[actionName](...ARGUMENTS_BY_ACTION[actionName]),
  };
}

async function listStatements(actionName) {
  const { database, runAction } = await prepareAction(actionName);
  const launchStatementCount = database.executedStatements.length;
  await runAction();
  return database.executedStatements.slice(launchStatementCount);
}

it('has arguments for every user action', async () => {
  const { actions } = await prepareAction();
  expect(Object.keys(ARGUMENTS_BY_ACTION).sort()).toEqual(Object.keys(actions).sort());
});

describe.each(Object.keys(ARGUMENTS_BY_ACTION))('%s', (actionName) => {
  it('changes the stored data when no statement fails', async () => {
    const { database, runAction } = await prepareAction(actionName);
    const initialSnapshot = await readStoredSnapshot(database);
    expect(await runAction()).toBe(true);
    expect(await readStoredSnapshot(database)).not.toEqual(initialSnapshot);
  });

  it('changes nothing, reports the failure and can be retried, whichever statement fails', async () => {
    const initialSnapshot = await readStoredSnapshot(createVersionDatabase(MIGRATIONS.length));
    for (const [index, statement] of (await listStatements(actionName)).entries()) {
      const { database, runAction, noticeStore, userDataStore } = await prepareAction(actionName);
      database.failAfterStatements(index);
      const outcome = {
        statement,
        isSaved: await runAction(),
        notice: noticeStore.getState().notice,
        storedSnapshot: await readStoredSnapshot(database),
        shownData: await userDataStore.readSnapshot().then(userDataStore.getState),
        isRetrySaved: await runAction(),
      };
      expect(outcome).toEqual({
        statement,
        isSaved: false,
        notice: 'saveFailed',
        storedSnapshot: initialSnapshot,
        shownData: initialSnapshot.data,
        isRetrySaved: true,
      });
    }
  });
});
