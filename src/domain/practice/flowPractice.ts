import { EMPTY_PROGRESS, setBranchSelection, setItemTicked, type RunProgress } from '../checklist/run';
import { getRunState } from '../checklist/runState';
import {
  flattenSteps,
  type ControlAction,
  type ItemStep,
  type Procedure,
  type Step,
  type TaskStep,
} from '../content/procedure';
import { applyActions, getPositionId } from '../flightDeck/controlPositions';
import type { FlightDeck } from '../flightDeck/flightDeck';
import type { ControlPositions } from '../flightDeck/panel';

export interface PracticeError {
  kind: 'wrongControl' | 'wrongPosition' | 'hint';
  item: ItemStep;
  expectedAction: ControlAction;
  /** Undefined for a hint. */
  actualAction?: ControlAction;
}

export interface FlowPractice {
  steps: Step[];
  progress: RunProgress;
  /** Undefined when the practice is complete. */
  currentTask: TaskStep | undefined;
  /** The actions of the current item that are still to do. */
  pendingActions: ControlAction[];
  positions: ControlPositions;
  /** The id of each correctly operated control, in order. */
  scanPath: string[];
  errors: PracticeError[];
}

/** A checklist verifies controls and does not operate them. */
export function isPractisable({ type }: Pick<Procedure, 'type'>): boolean {
  return type !== 'checklist';
}

function getTaskFields(
  steps: Step[],
  progress: RunProgress,
): Pick<FlowPractice, 'progress' | 'currentTask' | 'pendingActions'> {
  const { currentTask } = getRunState(steps, progress);
  return { progress, currentTask, pendingActions: currentTask?.type === 'item' ? currentTask.controls : [] };
}

/** Items that involve no control start as done. */
export function startFlowPractice(steps: Step[], positions: ControlPositions): FlowPractice {
  const tickedItemIds = flattenSteps(steps)
    .filter((step) => step.type === 'item' && step.controls.length === 0)
    .map((item) => item.id);
  return {
    steps,
    positions,
    scanPath: [],
    errors: [],
    ...getTaskFields(steps, { ...EMPTY_PROGRESS, tickedItemIds }),
  };
}

export function answerCondition(practice: FlowPractice, branchId: string): FlowPractice {
  const { steps, progress, currentTask } = practice;
  if (currentTask?.type !== 'condition') return practice;
  return { ...practice, ...getTaskFields(steps, setBranchSelection(progress, currentTask.id, branchId)) };
}

function addError(practice: FlowPractice, error: PracticeError): FlowPractice {
  return { ...practice, errors: [...practice.errors, error] };
}

/** A hint counts as an error. */
export function requestHint(practice: FlowPractice): FlowPractice {
  const {
    currentTask: item,
    pendingActions: [expectedAction],
  } = practice;
  return item?.type === 'item' && expectedAction
    ? addError(practice, { kind: 'hint', item, expectedAction })
    : practice;
}

function isAcceptedPosition(
  { positionId, otherPositionIds = [], isUnchanged }: ControlAction,
  actualId: string | undefined,
  currentId: string | undefined,
): boolean {
  if (isUnchanged) return actualId === currentId;
  return positionId === undefined || [positionId, ...otherPositionIds].some((id) => id === actualId);
}

/** The controls of one item can be operated in any order. A wrong action moves nothing. */
export function operateControl(
  deck: FlightDeck,
  practice: FlowPractice,
  actualAction: ControlAction,
): FlowPractice {
  const { steps, progress, currentTask: item, pendingActions } = practice;
  const [firstAction] = pendingActions;
  if (item?.type !== 'item' || !firstAction) return practice;

  const expectedAction = pendingActions.find(({ controlId }) => controlId === actualAction.controlId);
  if (!expectedAction)
    return addError(practice, { kind: 'wrongControl', item, expectedAction: firstAction, actualAction });
  const { control } = deck.getControl(expectedAction.controlId);
  if (
    !isAcceptedPosition(expectedAction, actualAction.positionId, getPositionId(control, practice.positions))
  ) {
    return addError(practice, { kind: 'wrongPosition', item, expectedAction, actualAction });
  }

  const positions = applyActions(deck, practice.positions, [actualAction]);
  const scanPath = [...practice.scanPath, actualAction.controlId];
  const remainingActions = item.isChoice ? [] : pendingActions.filter((action) => action !== expectedAction);
  if (remainingActions.length > 0)
    return { ...practice, positions, scanPath, pendingActions: remainingActions };
  return {
    ...practice,
    positions: { ...positions, ...item.resultingPositions },
    scanPath,
    ...getTaskFields(steps, setItemTicked(progress, item.id, true)),
  };
}

/** Counts the items with a control and the conditions, on the path chosen so far. */
export function countPracticeTasks({ steps, progress }: FlowPractice): {
  doneCount: number;
  totalCount: number;
} {
  const { tasks, doneTaskIds } = getRunState(steps, progress);
  const practisedTasks = tasks.filter((task) => task.type === 'condition' || task.controls.length > 0);
  return {
    doneCount: practisedTasks.filter(({ id }) => doneTaskIds.has(id)).length,
    totalCount: practisedTasks.length,
  };
}
