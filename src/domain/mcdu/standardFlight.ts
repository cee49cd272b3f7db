import type { KeyToken } from './keySequence';

// prettier-ignore
export const ROUTE_KEYS: KeyToken[] = [
  'INIT', { type: 'AVNBRK1' }, 'L1', { type: 'XCLM' }, 'L2', { type: 'TRN320' }, 'L3',
  { type: '30' }, 'L5', { type: '350' }, 'L6',
  // Runway 09 and TOLKA1A.
  'F_PLN', 'L1', 'L1', 'L2', 'L3', 'R6',
  // ILS27, ORLEN1A and the LUNDA via.
  'L6', 'R1', 'L3', 'L5', 'L2', 'L3', 'R6',
];

// prettier-ignore
export const PERFORMANCE_KEYS: KeyToken[] = [
  'INIT', 'RIGHT', { type: '58.5/29.0' }, 'R1', { type: '7.2' }, 'R2',
  'PERF', { type: '140' }, 'L1', { type: '142' }, 'L2', { type: '145' }, 'L3',
  { type: '1/UP0.5' }, 'R3', { type: '55' }, 'R4',
];

// prettier-ignore
export const APPROACH_DATA_KEYS: KeyToken[] = [
  'PERF', 'R6', 'R6', 'R6', 'R6',
  { type: '1013' }, 'L1', { type: '12' }, 'L2', { type: '270/15' }, 'L3', { type: '520' }, 'R2',
];
