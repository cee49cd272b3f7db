import type { FlightDeck } from './flightDeck';
import type { Control, ControlPosition, ControlPositions } from './panel';
import type { ControlAction, Step } from '../content/procedure';

export function findPosition(control: Control, positionId: string | undefined): ControlPosition | undefined {
  return control.positions.find(({ id }) => id === positionId);
}

/** Returns the positions after `action`. A momentary or unspecified position leaves them unchanged. */
export function applyAction(
  deck: FlightDeck,
  positions: ControlPositions,
  { controlId, positionId }: ControlAction,
): ControlPositions {
  const position = findPosition(deck.getControl(controlId).control, positionId);
  return position && !position.isMomentary ? { ...positions, [controlId]: position.id } : positions;
}

/** Returns the actions of `steps` along the first branch of each condition. */
export function getMainPathActions(steps: Step[]): ControlAction[] {
  return steps.flatMap((step) => {
    if (step.type === 'condition') return getMainPathActions(step.branches[0]?.steps ?? []);
    return step.type === 'item' ? step.controls : [];
  });
}

/** Returns the positions while `action`, one of `actions`, is being done. A momentary position is shown held. */
export function getPositionsAtAction(
  deck: FlightDeck,
  initialPositions: ControlPositions,
  actions: ControlAction[],
  action: ControlAction,
): ControlPositions {
  const positions = actions
    .slice(0, Math.max(0, actions.indexOf(action)))
    .reduce(
      (previousPositions, earlierAction) => applyAction(deck, previousPositions, earlierAction),
      initialPositions,
    );
  return action.positionId === undefined
    ? positions
    : { ...positions, [action.controlId]: action.positionId };
}

/** Returns the control's name, followed by the position if `action` has one: "APU BLEED: ON". */
export function formatAction(deck: FlightDeck, { controlId, positionId }: ControlAction): string {
  const { control } = deck.getControl(controlId);
  const position = findPosition(control, positionId);
  return position ? `${control.name}: ${position.label}` : control.name;
}
