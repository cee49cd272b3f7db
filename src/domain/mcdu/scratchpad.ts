import type { CharacterKey } from './keys';
import { SCREEN_SYMBOLS } from './screen';
import type { McduState, Scratchpad } from './state';

export const EMPTY_SCRATCHPAD: Scratchpad = { text: '' };
const MAX_TEXT_LENGTH = 22;

function appendKey(text: string, key: CharacterKey): string {
  if (key === 'SP') return `${text} `;
  if (key === 'OVFY') return text + SCREEN_SYMBOLS.overfly;
  if (key !== '+/-') return text + key;
  return text.replace(/[+-]$/, '') + (text.endsWith('-') ? '+' : '-');
}

export function typeCharacter({ text }: Scratchpad, key: CharacterKey): Scratchpad {
  return { text: appendKey(text, key).slice(0, MAX_TEXT_LENGTH) };
}

/** Removes the message, or else the last character. On an empty scratchpad it toggles CLR. */
export function pressClear({ text, isClearArmed, message }: Scratchpad): Scratchpad {
  if (message) return { text, isClearArmed };
  return text === '' && !isClearArmed ? { text, isClearArmed: true } : { text: text.slice(0, -1) };
}

/** What holding the CLR key does. */
export function clearScratchpad(state: McduState): McduState {
  return { ...state, scratchpad: EMPTY_SCRATCHPAD };
}
