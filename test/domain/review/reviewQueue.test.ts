import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import {
  getReadinessPercent,
  getTopicReadiness,
  getWeakestTopics,
} from '../../../src/domain/review/readiness';
import { getNewItemsPerDay, getReviewQueue } from '../../../src/domain/review/reviewQueue';
import { scheduleCard } from '../../../src/domain/review/scheduler';
import { createBareManifest } from '../../fixtures/studyContent';

const TODAY = 20_800;
const catalog = createContentLibrary(
  createBareManifest({ questionCounts: { systems: 40, normal: 4 } }),
).getStudyCatalog();

/** Each entry is [questionId, grade, day]. */
function createCards(...entries) {
  return Object.fromEntries(
    entries.map(([id, grade, day = TODAY]) => [
      `question/${id}`,
      scheduleCard(`question/${id}`, undefined, grade, day),
    ]),
  );
}

function getDueKeys(cards) {
  return getReviewQueue(catalog, cards, TODAY, null).dueItems.map((item) => item.key);
}

describe('getReviewQueue', () => {
  it('puts the longest overdue card first', () => {
    const cards = createCards(
      ['systems-0', 'again'],
      ['systems-1', 'good', TODAY - 9],
      ['systems-2', 'good'],
    );
    expect(getDueKeys(cards)).toEqual(['question/systems-1', 'question/systems-0']);
  });

  it('leaves out the card of a removed question', () => {
    expect(getDueKeys(createCards(['removed', 'again']))).toEqual([]);
  });

  it("takes the items met today off the day's new ones", () => {
    const cards = createCards(['systems-0', 'good'], ['systems-1', 'good'], ['systems-2', 'good', TODAY - 1]);
    expect(getReviewQueue(catalog, cards, TODAY, null).newItems).toHaveLength(18);
  });

  it('starts a day with one new item of each type', () => {
    const { newItems } = getReviewQueue(
      createContentLibrary(contentManifest).getStudyCatalog(),
      {},
      TODAY,
      null,
    );
    expect(newItems.slice(0, 5).map((item) => item.type)).toEqual([
      'question',
      'limit',
      'memory',
      'control',
      'sight',
    ]);
  });

  it('has introduced every item by the day before the exam', () => {
    const cards = {};
    for (let day = TODAY; day < TODAY + 7; day++) {
      for (const { key } of getReviewQueue(catalog, cards, day, TODAY + 7).newItems)
        cards[key] = scheduleCard(key, undefined, 'good', day);
    }
    expect(Object.keys(cards)).toHaveLength(44);
  });
});

describe('getNewItemsPerDay', () => {
  it.each([
    ['no exam', null, 20],
    ['an exam in 30 days', TODAY + 30, 4],
    ['an exam today', TODAY, 100],
    ['an exam that has passed', TODAY - 1, 20],
  ])('spreads 100 items for %s', (_, examDay, expectedCount) => {
    expect(getNewItemsPerDay(100, TODAY, examDay)).toBe(expectedCount);
  });
});

describe('readiness', () => {
  const getReadinessList = (cards, day = TODAY) =>
    catalog.topics.map((topic) => getTopicReadiness(topic, cards, day));

  it('counts unseen and missed items as 0', () => {
    const [, normalReadiness] = getReadinessList(createCards(['normal-0', 'good'], ['normal-1', 'again']));
    expect(getReadinessPercent(normalReadiness)).toBe(25);
  });

  it('falls as the days pass', () => {
    const [, normalReadiness] = getReadinessList(createCards(['normal-0', 'good']), TODAY + 30);
    expect(getReadinessPercent(normalReadiness)).toBeLessThan(20);
  });

  it('does not call a topic weak because most of it is unseen', () => {
    const cards = createCards(
      ['systems-0', 'good'],
      ['systems-1', 'good'],
      ['normal-0', 'good'],
      ['normal-1', 'again'],
    );
    expect(getWeakestTopics(getReadinessList(cards)).map(({ topic }) => topic.id)).toEqual(['normal-topic']);
  });
});
