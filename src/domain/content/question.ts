import type { SightVariant } from './sightPosition';

export const QUIZ_CATEGORIES = ['limitations', 'systems', 'normal', 'abnormal', 'navigation'] as const;
export type QuizCategory = (typeof QUIZ_CATEGORIES)[number];

/** `calloutId` and `controlId` name the part that the picture outlines. */
export type QuestionPicture =
  | { type: 'display'; displayId: string; situationId: string; calloutId?: string }
  | { type: 'panel'; panelId: string; controlId?: string }
  | { type: 'mcdu'; walkthroughId: string; stepId: string }
  | { type: 'sight'; positionId: string; variant: SightVariant };

export interface Question {
  id: string;
  prompt: string;
  answer: string;
  distractors: string[];
  explanation: string;
  /** The content that teaches the answer, as `parseContentLink` reads it. */
  link: string;
  picture?: QuestionPicture;
}

export interface QuestionTopic {
  id: string;
  title: string;
  category: QuizCategory;
  /** The guide to the whole topic, as `parseContentLink` reads it. */
  link: string;
  sourceIds: string[];
  questions: Question[];
}
