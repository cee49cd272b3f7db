import type { Mcdu } from './createMcdu';
import { parseKeySequence, type KeyToken } from './keySequence';
import type { McduState } from './state';
import type { McduSetup, Walkthrough } from '../content/walkthrough';

function pressTokens(mcdu: Mcdu, state: McduState, tokens: KeyToken[]): McduState {
  return parseKeySequence(tokens).reduce(mcdu.reduceMcdu, state);
}

export function createSetupState(mcdu: Mcdu, { scenario, keys }: McduSetup): McduState {
  return pressTokens(mcdu, mcdu.createMcduState(scenario), keys);
}

/** Returns the state after the first `stepCount` steps of `walkthrough`. */
export function replaySteps(mcdu: Mcdu, { setup, steps }: Walkthrough, stepCount: number): McduState {
  const tokens = steps.slice(0, stepCount).flatMap((step) => step.keys);
  return pressTokens(mcdu, createSetupState(mcdu, setup), tokens);
}
