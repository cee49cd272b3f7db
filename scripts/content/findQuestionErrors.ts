import { findLinkErrors } from './findLinkErrors';
import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors } from './idErrors';
import type { ContentLibrary } from '../../src/content/createContentLibrary';
import type { Question, QuestionPicture, QuestionTopic } from '../../src/domain/content/question';

// Options are shuffled, so none may refer to the others.
const OPTION_REFERENCE_PATTERN = /\b(all|none|both|neither|either) of (the above|these|them)\b/i;

function hasPicture(picture: QuestionPicture, library: ContentLibrary): boolean {
  switch (picture.type) {
    case 'display': {
      const { displayId, situationId, calloutId } = picture;
      const guide = library.getDisplayGuides().find(({ id }) => id === displayId);
      const callout = guide?.callouts.find(({ id }) => id === calloutId);
      if (calloutId) return callout?.targets[situationId] !== undefined;
      return guide?.situations.some(({ id }) => id === situationId) ?? false;
    }
    case 'panel':
      return library.hasContent({ kind: 'panel', id: picture.panelId, itemId: picture.controlId ?? null });
    case 'mcdu':
      return library.hasContent({ kind: 'walkthrough', id: picture.walkthroughId, itemId: picture.stepId });
    case 'sight':
      return library.hasContent({ kind: 'sight', id: picture.positionId, itemId: picture.variant });
  }
}

function findQuestionErrors(question: Question, library: ContentLibrary): string[] {
  const { prompt, answer, distractors, explanation, link, picture } = question;
  const options = [answer, ...distractors];
  const textErrors = findTextErrors(
    [[prompt, 200], [explanation, 360], ...options.map((option): TextField => [option, 100])],
    library.getLimit,
  );
  if (textErrors.length > 0) return textErrors;
  return [
    ...findDuplicateErrors('option', library.resolveLimits(options, 'kg')),
    ...options
      .filter((option) => OPTION_REFERENCE_PATTERN.test(option))
      .map((option) => `Option "${option}" refers to other options`),
    ...findLinkErrors([link], library),
    ...(picture && !hasPicture(picture, library) ? [`Unknown picture ${JSON.stringify(picture)}`] : []),
  ];
}

export function findQuestionTopicErrors(topic: QuestionTopic, library: ContentLibrary): string[] {
  return [
    ...findLinkErrors([topic.link], library),
    ...topic.questions.flatMap((question) =>
      findQuestionErrors(question, library).map((message) => `${question.id}: ${message}`),
    ),
  ];
}
