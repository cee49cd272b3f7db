import type { Walkthrough } from '../content/walkthrough';
import type { Mcdu } from '../mcdu/createMcdu';
import type { McduKey } from '../mcdu/keys';
import { parseKeySequence } from '../mcdu/keySequence';
import { createSetupState } from '../mcdu/replay';
import type { McduState } from '../mcdu/state';

interface ExpectedKey {
  key: McduKey;
  stepIndex: number;
}

export interface McduPractice {
  mcduState: McduState;
  /** Empty when the practice is complete. */
  pendingKeys: ExpectedKey[];
  /** The step of each wrong key and each hint. */
  errorStepIndexes: number[];
  /** Set from a wrong key or a hint until the expected key is pressed. */
  correction?: { wrongKey?: McduKey };
}

export function startMcduPractice(mcdu: Mcdu, { setup, steps }: Walkthrough): McduPractice {
  const pendingKeys = steps.flatMap((step, stepIndex) =>
    parseKeySequence(step.keys).map((key) => ({ key, stepIndex })),
  );
  return { mcduState: createSetupState(mcdu, setup), pendingKeys, errorStepIndexes: [] };
}

/** Each expected key counts one error at most. Without `wrongKey`, this is a hint. */
export function addCorrection(practice: McduPractice, wrongKey?: McduKey): McduPractice {
  const {
    pendingKeys: [expectedKey],
    errorStepIndexes,
    correction,
  } = practice;
  if (!expectedKey) return practice;
  return {
    ...practice,
    correction: { wrongKey },
    errorStepIndexes: correction ? errorStepIndexes : [...errorStepIndexes, expectedKey.stepIndex],
  };
}

/** A wrong key does not reach the unit. */
export function pressPracticeKey(mcdu: Mcdu, practice: McduPractice, key: McduKey): McduPractice {
  const [expectedKey, ...pendingKeys] = practice.pendingKeys;
  if (key !== expectedKey?.key) return addCorrection(practice, key);
  return {
    ...practice,
    mcduState: mcdu.reduceMcdu(practice.mcduState, key),
    pendingKeys,
    correction: undefined,
  };
}
