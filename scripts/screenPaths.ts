// The presses that open each screen from Home. The end-to-end tests and the benchmark both follow them.

import type { RouteParams } from '../src/navigation/routes';

/** The first option of a quiz question, whose label is not known in advance. */
export const FIRST_OPTION = Symbol('first option');

export type PathStep = string | RegExp | typeof FIRST_OPTION;

export interface ScreenPath {
  steps: PathStep[];
  /** An accessibility label or a text that appears when the screen has its content. */
  expectedLabel: string | RegExp;
  /** Set where the screen first draws a vector picture, builds a document or reads stored history. */
  isHeavy?: boolean;
}

const REFERENCE = 'Limits & Performance';
const QUIZ_STEPS: PathStep[] = [
  'Start',
  ...Array.from({ length: 10 }, (): PathStep[] => [FIRST_OPTION, /^(Next|See results)$/]).flat(),
];

/** Where a screen has several subjects, the path leads to a large one. */
export const SCREEN_PATHS: Record<Exclude<keyof RouteParams, 'DisclaimerGate' | 'Home'>, ScreenPath> = {
  NormalList: { steps: ['Normal'], expectedLabel: /^Phase 1, / },
  ProcedureRun: { steps: ['Normal', /^Cockpit preparation flow/], expectedLabel: /^\d+ of \d+ done$/ },
  NoteEditor: {
    steps: ['Normal', /^Securing checklist/, /^(Add|Edit) note on ADIRS/],
    expectedLabel: 'Note',
  },
  AbnormalList: { steps: ['Abnormal'], expectedLabel: /, WARNING/ },
  FlightData: { steps: ['Flight data'], expectedLabel: 'Save' },
  ApproachList: { steps: ['Approaches'], expectedLabel: /^ILS CAT II, / },
  Approach: { steps: ['Approaches', /^ILS CAT II, /], expectedLabel: 'Section', isHeavy: true },
  WalkthroughList: { steps: ['FMGC/MCDU'], expectedLabel: /^Enter a route/ },
  Walkthrough: { steps: ['FMGC/MCDU', /^Enter a route/], expectedLabel: /^MCDU screen: /, isHeavy: true },
  McduTryIt: { steps: ['FMGC/MCDU', /^Enter a route/, 'Try it'], expectedLabel: /^Hint/, isHeavy: true },
  McduFreePractice: { steps: ['FMGC/MCDU', 'Free practice'], expectedLabel: 'Cruise', isHeavy: true },
  InstrumentList: { steps: ['Instruments'], expectedLabel: 'Flight deck map', isHeavy: true },
  PanelGuide: {
    steps: ['Instruments', 'Pedestal', /^MCDU, /],
    expectedLabel: /^Drawing of the /,
    isHeavy: true,
  },
  DisplayGuide: {
    steps: ['Instruments', /^Primary flight display/],
    expectedLabel: /^Drawing of the /,
    isHeavy: true,
  },
  DeckMap: {
    steps: ['Instruments', 'Flight deck map'],
    expectedLabel: /^The flight deck, unfolded/,
    isHeavy: true,
  },
  PracticeList: { steps: ['Flow practice'], expectedLabel: /^After start,/ },
  FlowPractice: {
    steps: ['Flow practice', /^After start,/],
    expectedLabel: /^The flight deck, unfolded/,
    isHeavy: true,
  },
  SightPicture: { steps: ['Sight Picture'], expectedLabel: /^View of the runway ahead/, isHeavy: true },
  SightDrill: { steps: ['Sight Picture', /^Drill/], expectedLabel: '0 of 10 done', isHeavy: true },
  SightLive: { steps: ['Sight Picture', /^Live view/], expectedLabel: /^PFD/, isHeavy: true },
  Reference: { steps: [REFERENCE], expectedLabel: /^Weights, / },
  LimitTable: { steps: [REFERENCE, /^Systems, /], expectedLabel: 'Aircraft' },
  Article: { steps: [REFERENCE, /^Engines, (?!\d+ limits)/], expectedLabel: 'Contents', isHeavy: true },
  Glossary: { steps: [REFERENCE, 'Glossary'], expectedLabel: 'Filter terms', isHeavy: true },
  Schematic: { steps: [REFERENCE, /^Electrics, Fail/], expectedLabel: /^ECAM \w+ page/, isHeavy: true },
  Calculator: {
    steps: [REFERENCE, /^Weight and balance, Load/],
    expectedLabel: /^The zero fuel, takeoff/,
    isHeavy: true,
  },
  Search: { steps: ['Search'], expectedLabel: 'Search the guide' },
  StartHere: { steps: ['Start here'], expectedLabel: 'Next', isHeavy: true },
  QuizSetup: { steps: ['Quiz'], expectedLabel: 'Start', isHeavy: true },
  QuizRun: { steps: ['Quiz', 'Start'], expectedLabel: 'Answers', isHeavy: true },
  QuizResult: { steps: ['Quiz', ...QUIZ_STEPS], expectedLabel: 'Done', isHeavy: true },
  QuizHistory: {
    steps: [
      'Quiz',
      ...Array.from({ length: 4 }, () => [...QUIZ_STEPS, 'Done']).flat(),
      /^All [\d,]+ attempts/,
    ],
    expectedLabel: 'History',
    isHeavy: true,
  },
  Review: { steps: ['Review'], expectedLabel: 'Start review', isHeavy: true },
  ReviewRound: { steps: ['Review', 'Start review'], expectedLabel: '0 of 20 done', isHeavy: true },
  Readiness: { steps: ['Review', /^Progress/], expectedLabel: /Readiness, /, isHeavy: true },
  SceneSetup: { steps: ['3D Cockpit'], expectedLabel: /^Airport map/, isHeavy: true },
  Taxi: { steps: ['3D Cockpit', 'Reduced', 'Start'], expectedLabel: 'Cancel', isHeavy: true },
  Bookmarks: { steps: ['Bookmarks'], expectedLabel: /^(Nothing saved yet|BOOKMARKED)$/ },
  Settings: { steps: ['Settings'], expectedLabel: 'Theme' },
  Voice: { steps: ['Settings', /^Voice/], expectedLabel: /United States/ },
  Disclaimer: { steps: ['Settings', /^Disclaimer/], expectedLabel: 'For study and simulator use only' },
  Backup: { steps: ['Settings', /^Backup/], expectedLabel: 'Save backup', isHeavy: true },
  About: { steps: ['Settings', /^About this app/], expectedLabel: /^Licences/ },
  Sources: { steps: ['Settings', /^About this app/, /^Sources/], expectedLabel: /^Jon Hurst/ },
  Licences: { steps: ['Settings', /^About this app/, /^Licences/], expectedLabel: /^@babel/ },
  Upgrade: { steps: ['Settings', /^Upgrade to Pro/], expectedLabel: /^Restore$/, isHeavy: true },
  Controller: { steps: ['Settings', /^Controller,/], expectedLabel: 'Checklists', isHeavy: true },
};
