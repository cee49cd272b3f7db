import { CHARACTER_KEYS, isKeyOf, MCDU_KEYS, type McduKey } from './keys';

/** A key id, or text to type. */
export type KeyToken = McduKey | { type: string };

const SPECIAL_CHARACTER_KEYS: Record<string, McduKey[]> = { ' ': ['SP'], '-': ['+/-'], '+': ['+/-', '+/-'] };

function getCharacterKeys(character: string): McduKey[] {
  const keys = isKeyOf(CHARACTER_KEYS, character) ? [character] : SPECIAL_CHARACTER_KEYS[character];
  if (!keys) throw new Error(`No MCDU key types the character "${character}"`);
  return keys;
}

/** Expands `tokens`, which may come straight from JSON, to single key presses. Throws on an unknown key. */
export function parseKeySequence(tokens: readonly (string | { type: string })[]): McduKey[] {
  return tokens.flatMap((token) => {
    if (typeof token !== 'string') return [...token.type].flatMap(getCharacterKeys);
    if (!isKeyOf(MCDU_KEYS, token)) throw new Error(`Unknown MCDU key "${token}"`);
    return [token];
  });
}
