import type { Approach } from './approach';
import type { ArticleBody, ArticleSummary } from './article';
import type { DisplayGuide } from './displayGuide';
import type { GlossaryTerm } from './glossaryTerm';
import type { LimitTopic } from './limit';
import type { AbnormalProcedure, NormalProcedure, Procedure } from './procedure';
import type { QuestionTopic } from './question';
import type { SightPosition } from './sightPosition';
import type { Walkthrough } from './walkthrough';
import type { Panel } from '../flightDeck/panel';
import type { Abbreviations } from '../glossary/abbreviations';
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

export interface Source {
  id: string;
  title: string;
  location: string;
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
  loadLimitTopics: () => LimitTopic[];
  loadSightPositions: () => SightPosition[];
  loadArticleSummaries: () => ArticleSummary[];
  /** Keyed by article id. */
  loadArticleBodies: () => Record<string, ArticleBody>;
  loadGlossary: () => GlossaryTerm[];
  /** The glossary's spellings without its definitions. */
  loadAbbreviations: () => Abbreviations;
  loadQuestionTopics: () => QuestionTopic[];
  loadSources: () => Source[];
  loadPronunciations: () => Record<string, string>;
}

/** Returns the index of the phase that owns `procedureId`, or -1. */
export function findPhaseIndex(phases: Phase[], procedureId: string): number {
  return phases.findIndex((phase) => phase.flowId === procedureId || phase.checklistId === procedureId);
}
