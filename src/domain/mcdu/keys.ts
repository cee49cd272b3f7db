export const LINE_SELECT_KEYS = [
  'L1',
  'L2',
  'L3',
  'L4',
  'L5',
  'L6',
  'R1',
  'R2',
  'R3',
  'R4',
  'R5',
  'R6',
] as const;
export const PAGE_KEYS = [
  'DIR',
  'PROG',
  'PERF',
  'INIT',
  'DATA',
  'F_PLN',
  'RAD_NAV',
  'FUEL_PRED',
  'SEC_F_PLN',
  'ATC_COMM',
  'MCDU_MENU',
  'AIRPORT',
] as const;
export const ARROW_KEYS = ['LEFT', 'UP', 'RIGHT', 'DOWN'] as const;
// prettier-ignore
export const CHARACTER_KEYS = [
  'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M',
  'N', 'O', 'P', 'Q', 'R', 'S', 'T', 'U', 'V', 'W', 'X', 'Y', 'Z',
  '0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '/', '+/-', 'SP', 'OVFY',
] as const;
export const MCDU_KEYS = [
  ...LINE_SELECT_KEYS,
  ...PAGE_KEYS,
  ...ARROW_KEYS,
  ...CHARACTER_KEYS,
  'CLR',
] as const;

export type LineSelectKey = (typeof LINE_SELECT_KEYS)[number];
export type PageKey = (typeof PAGE_KEYS)[number];
export type ArrowKey = (typeof ARROW_KEYS)[number];
export type CharacterKey = (typeof CHARACTER_KEYS)[number];
export type McduKey = (typeof MCDU_KEYS)[number];

export function isKeyOf<Key extends McduKey>(keys: readonly Key[], key: string): key is Key {
  return (keys as readonly string[]).includes(key);
}
