import type { Approach } from './approach';
import type { DisplayGuide } from './displayGuide';
import type { Limit } from './limit';
import type { AbnormalProcedure, NormalProcedure, Procedure } from './procedure';
import type { Walkthrough } from './walkthrough';
import type { Panel } from '../flightDeck/panel';
import type { NavigationDatabase } from '../navigation/navigationDatabase';

export interface Phase {
  id: string;
  title: string;
  summary: string;
  flowId: string;
  checklistId: string;
  /** A procedure that is one tap away during this phase. */
  supplementaryId?: string;
}

export interface NormalSummary extends Pick<NormalProcedure, 'id' | 'type' | 'title' | 'isAppOriginal'> {
  /** The number of tasks before any condition is answered. */
  taskCount: number;
}

export interface AbnormalSummary extends Pick<
  AbnormalProcedure,
  'id' | 'type' | 'title' | 'tag' | 'system' | 'ecamTitle' | 'aliases'
> {
  taskCount: number;
  hasMemoryItems: boolean;
}

export type ProcedureSummary = NormalSummary | AbnormalSummary;

/** The data that lists display, and a lazy loader for everything else. */
export interface ContentManifest {
  contentVersion: number;
  phases: Phase[];
  normalSummaries: NormalSummary[];
  abnormalSummaries: AbnormalSummary[];
  procedureLoaders: Record<string, () => Procedure>;
  loadPanels: () => Panel[];
  loadDisplayGuides: () => DisplayGuide[];
  loadWalkthroughs: () => Walkthrough[];
  loadApproaches: () => Approach[];
  loadNavigationDatabase: () => NavigationDatabase;
  loadLimits: () => Limit[];
  loadPronunciations: () => Record<string, string>;
}

/** Returns the index of the phase that owns `procedureId`, or -1. */
export function findPhaseIndex(phases: Phase[], procedureId: string): number {
  return phases.findIndex((phase) => phase.flowId === procedureId || phase.checklistId === procedureId);
}
