import type { FlightDeck } from './flightDeck';
import type { Control, ControlPosition, ControlPositions } from './panel';
import type { ControlAction, ItemStep, Step } from '../content/procedure';

export function findPosition(control: Control, positionId: string | undefined): ControlPosition | undefined {
  return control.positions.find(({ id }) => id === positionId);
}

export function getPositionId(control: Control, positions: ControlPositions): string | undefined {
  return positions[control.id] ?? control.defaultPositionId;
}

/** Returns the positions after `actions`. A momentary or unspecified position changes nothing. */
export function applyActions(
  deck: FlightDeck,
  initialPositions: ControlPositions,
  actions: ControlAction[],
): ControlPositions {
  const positions = { ...initialPositions };
  for (const { controlId, positionId } of actions) {
    const position = findPosition(deck.getControl(controlId).control, positionId);
    if (position && !position.isMomentary) positions[controlId] = position.id;
  }
  return positions;
}

/** Returns the positions after `items`, taking the first control of an item that offers a choice. */
export function applyItems(
  deck: FlightDeck,
  initialPositions: ControlPositions,
  items: ItemStep[],
): ControlPositions {
  return items.reduce(
    (positions, { controls, isChoice, resultingPositions }) =>
      Object.assign(
        applyActions(deck, positions, isChoice ? controls.slice(0, 1) : controls),
        resultingPositions,
      ),
    initialPositions,
  );
}

/** Returns the items of `steps` along the first branch of each condition. */
export function getMainPathItems(steps: Step[]): ItemStep[] {
  return steps.flatMap((step) => {
    if (step.type === 'condition') return getMainPathItems(step.branches[0]?.steps ?? []);
    return step.type === 'item' ? step : [];
  });
}

/** Returns the positions while `action` of `item` is being done. A momentary position is shown held. */
export function getPositionsAtAction(
  deck: FlightDeck,
  positionsBeforeItem: ControlPositions,
  item: ItemStep,
  action: ControlAction,
): ControlPositions {
  const earlierActions = item.isChoice ? [] : item.controls.slice(0, item.controls.indexOf(action));
  const positions = applyActions(deck, positionsBeforeItem, earlierActions);
  const positionId = action.positionId ?? item.resultingPositions?.[action.controlId];
  return positionId === undefined ? positions : { ...positions, [action.controlId]: positionId };
}

/** Returns the positions that `action` calls for, as "FLX/MCT or TOGA". Empty when it leaves them open. */
export function formatPositions(
  control: Control,
  { positionId, otherPositionIds = [], isUnchanged }: ControlAction,
): string {
  if (isUnchanged) return 'UNCHANGED';
  return [positionId, ...otherPositionIds]
    .flatMap((id) => findPosition(control, id)?.label ?? [])
    .join(' or ');
}

/** Returns the control's name, followed by the position if `action` has one: "APU BLEED: ON". */
export function formatAction(deck: FlightDeck, action: ControlAction): string {
  const { control } = deck.getControl(action.controlId);
  const positionText = formatPositions(control, action);
  return positionText ? `${control.name}: ${positionText}` : control.name;
}
