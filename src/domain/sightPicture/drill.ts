import type { ContentRef } from '../content/contentRef';
import type { SightFrame, SightPosition, SightVariant } from '../content/sightPosition';
import type { PracticeResult } from '../practice/practiceResult';
import { shuffle } from '../random/shuffle';

export const DRILL_REF: ContentRef = { kind: 'sight', id: 'drill', itemId: null };
export const DRILL_QUESTION_COUNT = 10;

export interface DrillQuestion {
  position: SightPosition;
  frame: SightFrame;
}

export interface DrillAnswer extends DrillQuestion {
  chosenVariant: SightVariant;
}

/** Draws distinct frames, in an order that `seed` determines. */
export function drawDrillQuestions(positions: SightPosition[], seed: string): DrillQuestion[] {
  const pool = positions.flatMap((position) => position.frames.map((frame) => ({ position, frame })));
  return shuffle(pool, seed, DRILL_QUESTION_COUNT);
}

export function isAnswerCorrect({ frame, chosenVariant }: DrillAnswer): boolean {
  return frame.id === chosenVariant;
}

export function getFrameRef({ position, frame }: DrillQuestion): ContentRef {
  return { kind: 'sight', id: position.id, itemId: frame.id };
}

export function createDrillResult(
  answers: DrillAnswer[],
  durationMs: number,
): Omit<PracticeResult, 'id' | 'finishedAt'> {
  const errorRefs = answers.filter((answer) => !isAnswerCorrect(answer)).map(getFrameRef);
  return { contentRef: DRILL_REF, isGuided: false, durationMs, stepCount: answers.length, errorRefs };
}

/** Returns "8 of 10". */
export function formatDrillScore({
  stepCount,
  errorRefs,
}: Pick<PracticeResult, 'stepCount' | 'errorRefs'>): string {
  return `${stepCount - errorRefs.length} of ${stepCount}`;
}
