import { findPosition, formatAction } from '../../domain/flightDeck/controlPositions';
import type { FlightDeck } from '../../domain/flightDeck/flightDeck';
import type { PracticeError } from '../../domain/practice/flowPractice';

const ERROR_TITLES = { wrongControl: 'Wrong control', wrongPosition: 'Wrong position', hint: 'Hint' };

export interface ErrorDescription {
  title: string;
  /** What the user did and what that does. Empty for a hint. Contains limit references. */
  cause: string;
  correction: string;
}

export function describeError(
  deck: FlightDeck,
  { kind, expectedAction, actualAction }: PracticeError,
): ErrorDescription {
  const { panel } = deck.getControl(expectedAction.controlId);
  const correction = `Next is ${formatAction(deck, expectedAction)}, on the ${panel.title} panel.`;
  if (!actualAction) return { title: ERROR_TITLES[kind], cause: '', correction };

  const { control } = deck.getControl(actualAction.controlId);
  const position = kind === 'wrongPosition' ? findPosition(control, actualAction.positionId) : undefined;
  const cause = position
    ? `You chose ${position.label}. ${position.meaning}`
    : `That was ${control.name}. ${control.description}`;
  return { title: ERROR_TITLES[kind], cause, correction };
}
