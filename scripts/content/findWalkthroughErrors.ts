import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors } from './idErrors';
import type { LimitLookup } from '../../src/domain/content/limit';
import type { Walkthrough } from '../../src/domain/content/walkthrough';
import type { Mcdu } from '../../src/domain/mcdu/createMcdu';
import { parseKeySequence } from '../../src/domain/mcdu/keySequence';
import { createSetupState } from '../../src/domain/mcdu/replay';

/** Replays every key, and reports each message that its step does not expect. */
function findMessageErrors({ setup, steps }: Walkthrough, mcdu: Mcdu): string[] {
  let state = createSetupState(mcdu, setup);
  const errors = state.scratchpad.message
    ? [`The setup ends with message "${state.scratchpad.message}"`]
    : [];

  for (const { id, keys, expectedMessage } of steps) {
    for (const key of parseKeySequence(keys)) {
      state = mcdu.reduceMcdu(state, key);
      const { message } = state.scratchpad;
      if (message && message !== expectedMessage)
        errors.push(`Key "${key}" of stepId "${id}" shows message "${message}"`);
    }
    if (expectedMessage && state.scratchpad.message !== expectedMessage) {
      errors.push(`stepId "${id}" does not end with expectedMessage "${expectedMessage}"`);
    }
  }
  return errors;
}

export function findWalkthroughErrors(walkthrough: Walkthrough, mcdu: Mcdu, getLimit: LimitLookup): string[] {
  const stepIds = walkthrough.steps.map(({ id }) => id);
  const textFields = walkthrough.steps.map(({ explanation }): TextField => [explanation, 220]);
  return [
    ...findDuplicateErrors('stepId', stepIds),
    ...findMessageErrors(walkthrough, mcdu),
    ...findTextErrors(textFields, getLimit),
  ];
}
