import { findDuplicateErrors } from './idErrors';
import type { ContentLibrary } from '../../src/content/createContentLibrary';
import type { Question } from '../../src/domain/content/question';

const MAX_PROMPT_SIMILARITY = 0.8;

export function getAllQuestions(library: ContentLibrary): Question[] {
  return library.getQuestionTopics().flatMap((topic) => topic.questions);
}

/** Returns the percentage of questions whose answer is longer, as displayed, than every distractor. */
export function getLongestOptionCorrectPercent(questions: Question[], library: ContentLibrary): number {
  const longestCount = library
    .resolveLimits(questions, 'kg')
    .filter(({ answer, distractors }) => distractors.every((option) => option.length < answer.length)).length;
  return Math.round((1000 * longestCount) / Math.max(1, questions.length)) / 10;
}

/** Returns the Jaccard index of two sets. */
function calculateSimilarity(firstWords: Set<string>, secondWords: Set<string>): number {
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

/** Reports duplicate ids, and questions that share the picture and nearly all words of the prompt. */
export function findQuestionBankErrors(questions: Question[]): string[] {
  const entries = questions.map(({ id, prompt, picture }) => ({
    id,
    pictureKey: JSON.stringify(picture),
    words: new Set(prompt.toLowerCase().match(/[a-z0-9+]+/g)),
  }));
  const similarityErrors = entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter(
        (second) =>
          first.pictureKey === second.pictureKey &&
          calculateSimilarity(first.words, second.words) >= MAX_PROMPT_SIMILARITY,
      )
      .map((second) => `Near-duplicate prompts in questions "${first.id}" and "${second.id}"`),
  );
  return [
    ...findDuplicateErrors(
      'questionId',
      questions.map(({ id }) => id),
    ),
    ...similarityErrors,
  ];
}
