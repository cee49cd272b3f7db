import { findQuestionTopicErrors } from '../../../scripts/content/findQuestionErrors';
import {
  findQuestionBankErrors,
  getLongestOptionCorrectPercent,
} from '../../../scripts/content/questionBank';
import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { createQuestion } from '../../fixtures/studyContent';

const library = createContentLibrary(contentManifest);

describe('findQuestionTopicErrors', () => {
  it.each([
    ['Unknown link', { link: 'limit/speeds/absent' }],
    ['refers to other options', { answer: 'All of the above' }],
    [
      'Duplicate option',
      { answer: '{{limit:vfe-2}}', distractors: ['{{limit:window-open-speed}}', 'Other'] },
    ],
    ['Unknown picture', { picture: { type: 'display', displayId: 'pfd', situationId: 'absent' } }],
  ])('reports "%s"', (expectedMessage, fields) => {
    const topic = { link: 'approach/visual', questions: [{ ...createQuestion('alpha'), ...fields }] };
    expect(findQuestionTopicErrors(topic, library)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});

describe('findQuestionBankErrors', () => {
  const questions = [
    { id: 'alpha', prompt: 'What is the maximum speed with the landing gear extended?' },
    { id: 'bravo', prompt: 'With the landing gear extended, what is the maximum permitted speed?' },
  ];

  it('reports prompts that differ only in order and one word', () => {
    expect(findQuestionBankErrors(questions)).toEqual([expect.stringContaining('Near-duplicate')]);
  });

  it('accepts similar prompts on different pictures', () => {
    expect(
      findQuestionBankErrors(
        questions.map((question) => ({ ...question, picture: { panelId: question.id } })),
      ),
    ).toEqual([]);
  });
});

describe('getLongestOptionCorrectPercent', () => {
  it('counts an answer only where it is longer than every distractor as displayed', () => {
    const questions = [
      { answer: 'Longest one', distractors: ['Short', 'Shorter'] },
      { answer: '{{limit:vfe-2}}', distractors: ['210 kt', '220 kt'] },
    ];
    expect(getLongestOptionCorrectPercent(questions, library)).toBe(50);
  });
});
