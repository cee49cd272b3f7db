import type { ContentRef } from './contentRef';
import type { FlightDataField } from '../flightData/flightData';
import type { ControlPositions } from '../flightDeck/panel';

export const SEVERITY_TAGS = ['WARNING', 'CAUTION'] as const;
export type SeverityTag = (typeof SEVERITY_TAGS)[number];

export const CREW_ROLES = ['PF', 'PM', 'CAPT', 'FO', 'BOTH'] as const;
export type CrewRole = (typeof CREW_ROLES)[number];

/** In the order of the abnormal list's sections. */
export const AIRCRAFT_SYSTEMS = [
  'flight-path',
  'engines',
  'fire',
  'air',
  'emergency',
  'electrical',
  'hydraulics',
  'flight-controls',
  'gear',
  'fuel',
  'navigation',
] as const;
export type AircraftSystem = (typeof AIRCRAFT_SYSTEMS)[number];

/** Without `positionId`, the control is read, or set as the situation requires. */
export interface ControlAction {
  controlId: string;
  positionId?: string;
  /** Positions that are as right as `positionId`. */
  otherPositionIds?: string[];
  /** True when the control must stay in the position that it is in. */
  isUnchanged?: boolean;
}

export interface ItemStep {
  type: 'item';
  id: string;
  challenge: string;
  response: string;
  explanation: string;
  /** Empty for an item that involves no control. Actions on one control are in order. */
  controls: ControlAction[];
  /** True when any one of `controls` completes the item. */
  isChoice?: boolean;
  /** Positions that follow from the item without being asked for, such as a light going out. */
  resultingPositions?: ControlPositions;
  role?: CrewRole;
  isMemoryItem?: boolean;
  timerSeconds?: number;
  flightDataFields?: FlightDataField[];
}

export interface Branch {
  id: string;
  label: string;
  steps: Step[];
}

export interface ConditionStep {
  type: 'condition';
  id: string;
  question: string;
  branches: Branch[];
  timerSeconds?: number;
}

export interface TextStep {
  type: 'heading' | 'note' | 'caution';
  id: string;
  text: string;
}

export interface LinkStep {
  type: 'link';
  id: string;
  procedureId: string;
  text: string;
}

/** A step that the user must complete: an item to tick or a condition to answer. */
export type TaskStep = ItemStep | ConditionStep;
export type Step = TaskStep | TextStep | LinkStep;

interface ProcedureBase {
  id: string;
  title: string;
  sourceIds: string[];
  steps: Step[];
}

export interface NormalProcedure extends ProcedureBase {
  type: 'checklist' | 'flow' | 'supplementary';
  summary: string;
  isAppOriginal?: boolean;
}

export interface AbnormalProcedure extends ProcedureBase {
  type: 'abnormal';
  tag: SeverityTag;
  system: AircraftSystem;
  ecamTitle?: string;
  aliases: string[];
  condition: string;
  objective: string;
  /** Practice starts with the controls as this flow leaves them. */
  precedingFlowId: string;
  /** The positions that differ from the end of that flow when the failure occurs. */
  initialPositions?: ControlPositions;
  /** Names the side or unit that the control actions take as the failed one. */
  panelAssumption?: string;
}

export type Procedure = NormalProcedure | AbnormalProcedure;

export function isTaskStep(step: Step): step is TaskStep {
  return step.type === 'item' || step.type === 'condition';
}

export function getTaskLabel(task: TaskStep): string {
  return task.type === 'item' ? task.challenge : task.question;
}

/** Returns every step in document order, with the steps of all branches. */
export function flattenSteps(steps: Step[]): Step[] {
  return steps.flatMap((step) =>
    step.type === 'condition'
      ? [step, ...step.branches.flatMap((branch) => flattenSteps(branch.steps))]
      : [step],
  );
}

export function getProcedureRef(
  procedure: Pick<Procedure, 'id' | 'type'>,
  itemId: string | null = null,
): ContentRef {
  return { kind: procedure.type === 'abnormal' ? 'abnormal' : 'normal', id: procedure.id, itemId };
}

/** A phase's flow and checklist share a title, so this appends the procedure type to both. */
export function getQualifiedTitle({ title, type }: Pick<Procedure, 'title' | 'type'>): string {
  return type === 'checklist' || type === 'flow' ? `${title} ${type}` : title;
}
