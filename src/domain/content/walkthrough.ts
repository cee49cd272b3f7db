import type { McduScenario } from '../mcdu/createMcdu';
import type { KeyToken } from '../mcdu/keySequence';
import type { McduMessage } from '../mcdu/messages';

/** In the order of the list's sections. */
export const WALKTHROUGH_GROUPS = ['basics', 'preflight', 'lateral', 'vertical', 'approach'] as const;
export type WalkthroughGroup = (typeof WALKTHROUGH_GROUPS)[number];

/** An MCDU state: a scenario, then keys that are pressed out of the user's sight. */
export interface McduSetup {
  scenario: McduScenario;
  keys: KeyToken[];
}

export interface WalkthroughStep {
  id: string;
  title: string;
  /** The instruction in "Try it". It gives every value to type, and names no key. */
  task: string;
  keys: KeyToken[];
  /** Describes the page as it is after `keys`. */
  explanation: string;
  /** The scratchpad message that this step provokes on purpose. */
  expectedMessage?: McduMessage;
}

export interface Walkthrough {
  id: string;
  title: string;
  group: WalkthroughGroup;
  /** The position within its group. */
  order: number;
  summary: string;
  setup: McduSetup;
  steps: [WalkthroughStep, ...WalkthroughStep[]];
  sourceIds: string[];
}
