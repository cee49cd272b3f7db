import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ContentRef } from '../domain/content/contentRef';
import type { TaxiStart } from '../domain/taxi/taxiState';

// A type alias, because React Navigation's ParamListBase constraint needs an implicit index signature.
export type RouteParams = {
  DisclaimerGate: undefined;
  Home: undefined;
  NormalList: undefined;
  /** From a run, the chosen procedure replaces the list, so that one Back returns to that run. */
  AbnormalList: { isOpenedFromRun: boolean } | undefined;
  /** `itemId` is the step to scroll to, instead of the current one. */
  ProcedureRun: { procedureId: string; itemId?: string; isContinuation?: boolean };
  FlightData: undefined;
  InstrumentList: undefined;
  PanelGuide: { panelId: string; controlId?: string };
  DisplayGuide: { displayId: string; calloutId?: string };
  DeckMap: undefined;
  SceneSetup: undefined;
  Taxi: TaxiStart;
  WalkthroughList: undefined;
  Walkthrough: { walkthroughId: string; stepId?: string };
  McduTryIt: { walkthroughId: string };
  McduFreePractice: undefined;
  ApproachList: undefined;
  Approach: { approachId: string };
  PracticeList: undefined;
  FlowPractice: { procedureId: string };
  SightPicture: { positionId: string; variant?: string } | undefined;
  /** `approachId` selects the visibility and height of that approach's minimums. */
  SightLive: { approachId: string } | undefined;
  SightDrill: undefined;
  Reference: undefined;
  LimitTable: { topicId: string; limitId?: string };
  Article: { articleId: string; sectionId?: string };
  Glossary: { termId: string } | undefined;
  Schematic: { schematicId: string };
  Calculator: { calculatorId: string };
  Search: undefined;
  StartHere: undefined;
  QuizSetup: undefined;
  QuizRun: undefined;
  QuizResult: { attemptId: string };
  QuizHistory: undefined;
  Review: undefined;
  ReviewRound: { isOral: boolean };
  Readiness: undefined;
  Upgrade: undefined;
  Controller: undefined;
  NoteEditor: { contentRef: ContentRef; contentTitle: string; itemTitle: string | null };
  Bookmarks: undefined;
  Settings: undefined;
  Voice: undefined;
  Disclaimer: undefined;
  Backup: undefined;
  About: undefined;
  Sources: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
