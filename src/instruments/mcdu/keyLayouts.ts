import type { KeyRows } from './KeyGrid';

export const LEFT_LINE_KEYS: KeyRows = [['L1'], ['L2'], ['L3'], ['L4'], ['L5'], ['L6']];
export const RIGHT_LINE_KEYS: KeyRows = [['R1'], ['R2'], ['R3'], ['R4'], ['R5'], ['R6']];

/** The four blocks of the real keypad. */
export const REAL_KEYPAD = {
  pages: [
    ['DIR', 'PROG', 'PERF', 'INIT', 'DATA', null],
    ['F_PLN', 'RAD_NAV', 'FUEL_PRED', 'SEC_F_PLN', 'ATC_COMM', 'MCDU_MENU'],
  ],
  slew: [
    ['AIRPORT', null],
    ['LEFT', 'UP'],
    ['RIGHT', 'DOWN'],
  ],
  numbers: [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['.', '0', '+/-'],
  ],
  letters: [
    ['A', 'B', 'C', 'D', 'E'],
    ['F', 'G', 'H', 'I', 'J'],
    ['K', 'L', 'M', 'N', 'O'],
    ['P', 'Q', 'R', 'S', 'T'],
    ['U', 'V', 'W', 'X', 'Y'],
    ['Z', '/', 'SP', 'OVFY', 'CLR'],
  ],
} satisfies Record<string, KeyRows>;

/** The same keys in three tabs of four rows. */
export const LARGE_KEYPAD = {
  Pages: [
    ['DIR', 'PROG', 'PERF', 'INIT', 'DATA'],
    ['F_PLN', 'RAD_NAV', 'FUEL_PRED', 'SEC_F_PLN', 'MCDU_MENU'],
    ['AIRPORT', null, 'UP', null, 'ATC_COMM'],
    [null, 'LEFT', 'DOWN', 'RIGHT', 'CLR'],
  ],
  Letters: [
    ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
    ['H', 'I', 'J', 'K', 'L', 'M', 'N'],
    ['O', 'P', 'Q', 'R', 'S', 'T', 'U'],
    ['V', 'W', 'X', 'Y', 'Z', '/', 'CLR'],
  ],
  Numbers: [
    ['1', '2', '3', 'OVFY'],
    ['4', '5', '6', 'SP'],
    ['7', '8', '9', '/'],
    ['.', '0', '+/-', 'CLR'],
  ],
} satisfies Record<string, KeyRows>;
