import * as fc from 'fast-check';

import { QUIZ_CATEGORIES } from '../../../src/domain/content/question';
import {
  calculateScorePercent,
  createQuizSession,
  getScopeQuestions,
  getShuffledOptions,
} from '../../../src/domain/quiz/quiz';
import { createQuestion, createTopics } from '../../fixtures/studyContent';

const TOPICS = createTopics(Object.fromEntries(QUIZ_CATEGORIES.map((category) => [category, 15])));

function drawQuestionIds(category, maxQuestionCount, seed = 'seed') {
  const questionIds = getScopeQuestions(TOPICS, { category, topicId: null }).map(({ id }) => id);
  return createQuizSession({ category, title: '', questionIds, maxQuestionCount, isExam: false }, seed)
    .questionIds;
}

function getCategories(questionIds) {
  return new Set(questionIds.map((id) => id.split('-')[0]));
}

describe('calculateScorePercent', () => {
  it.each([
    [7, 10, 70],
    [1, 3, 33],
    [2, 3, 67],
    [1, 8, 13],
    [0, 5, 0],
  ])('rounds %i of %i to %i', (correct, total, expectedPercent) => {
    expect(calculateScorePercent({ correct, total })).toBe(expectedPercent);
  });
});

describe('createQuizSession', () => {
  it('draws the requested count without repeats', async () => {
    const property = fc.property(fc.uuid(), fc.constantFrom(10, 20), (seed, count) => {
      expect(new Set(drawQuestionIds('all', count, seed)).size).toBe(count);
    });
    await fc.assert(property, { seed: 320 });
  });

  it('orders the questions differently for another session', () => {
    expect(drawQuestionIds('systems', 15, 'first')).not.toEqual(drawQuestionIds('systems', 15, 'second'));
  });

  it('draws from all five categories for "all"', () => {
    expect(getCategories(drawQuestionIds('all', Infinity))).toEqual(new Set(QUIZ_CATEGORIES));
  });

  it('draws from one category alone', () => {
    expect(getCategories(drawQuestionIds('systems', 10))).toEqual(new Set(['systems']));
  });

  it('uses every question of a category that has fewer than the count', () => {
    expect(drawQuestionIds('systems', 20)).toHaveLength(15);
  });
});

describe('getShuffledOptions', () => {
  it('keeps its order for one seed, so that a resumed question looks the same', () => {
    expect(getShuffledOptions(createQuestion('a'), 'seed')).toEqual(
      getShuffledOptions(createQuestion('a'), 'seed'),
    );
  });

  it('puts the answer at each index about equally often within one quiz', () => {
    const counts = [0, 0, 0, 0];
    for (let index = 0; index < 2000; index++)
      counts[getShuffledOptions(createQuestion(`question-${index}`), 'seed').indexOf('Right')]++;
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThan(120);
  });
});
