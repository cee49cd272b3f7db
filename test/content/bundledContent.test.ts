import { readFileSync } from 'node:fs';

import { countContent } from '../../scripts/content/countContent';
import { findContentErrors } from '../../scripts/content/findContentErrors';
import {
  ARTICLES_PATH,
  generateArticlesSource,
  generateManifestSource,
  MANIFEST_PATH,
} from '../../scripts/content/generateManifestSource';
import { readContent } from '../../scripts/content/readContent';
import { QUIZ_CATEGORIES } from '../../src/domain/content/question';
import { getScopeQuestions } from '../../src/domain/quiz/quiz';

const content = readContent();

describe('the bundled content', () => {
  it('has valid ids, cross-references and texts', () => {
    expect(findContentErrors(content)).toEqual([]);
  });

  it('has a manifest that is not stale (run npm run content:manifest)', () => {
    expect(readFileSync(MANIFEST_PATH, 'utf8')).toBe(generateManifestSource(content));
  });

  it('has bundled articles that are not stale (run npm run content:manifest)', () => {
    expect(readFileSync(ARTICLES_PATH, 'utf8')).toBe(generateArticlesSource(content));
  });

  it.each(QUIZ_CATEGORIES)('has at least 100 questions in the %s category', (category) => {
    const topics = content.questionFiles.map(({ data }) => data);
    expect(getScopeQuestions(topics, { category, topicId: null }).length).toBeGreaterThanOrEqual(100);
  });

  it('has the correct option as the single longest in at most 30% of the questions', () => {
    expect(countContent(content).longestOptionCorrectPercent).toBeLessThanOrEqual(30);
  });

  it.each([
    ['checklistItemCount', 60],
    ['flowStepCount', 300],
    ['abnormalProcedureCount', 36],
    ['panelCount', 45],
    ['controlCount', 250],
    ['displayGuideCount', 17],
    ['mcduPageCount', 28],
    ['walkthroughCount', 16],
    ['approachCount', 10],
    ['sightFrameCount', 21],
    ['limitCount', 150],
    ['articleCount', 20],
    ['glossaryTermCount', 300],
    ['questionCount', 750],
    ['pictureQuestionCount', 60],
  ])('has a %s of at least %i', (key, minimumCount) => {
    expect(countContent(content)[key]).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has the ten core emergency procedures', () => {
    expect(content.abnormalFiles.map(({ data }) => data.id)).toEqual(
      expect.arrayContaining([
        'engine-fire-in-flight',
        'dual-engine-failure',
        'emergency-descent',
        'smoke-and-fumes',
        'ditching',
        'evacuation',
        'tcas-resolution-advisory',
        'windshear-escape',
        'unreliable-airspeed',
        'rejected-takeoff',
      ]),
    );
  });
});
