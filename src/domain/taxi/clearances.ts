export interface TaxiClearance {
  id: string;
  title: string;
  /** As the controller says it. */
  phrase: string;
  start: { kind: 'position'; startId: string } | { kind: 'runway'; thresholdDistanceM: number };
  /** From a node behind the start to the stand, or to a node beyond the end. */
  nodeIds: string[];
  end: 'holdingPoint' | 'lineUp' | 'stand';
}

/** In order of difficulty. */
export const TAXI_CLEARANCES: TaxiClearance[] = [
  {
    id: 'line-up-09',
    title: 'Line up on runway 09',
    phrase: 'Trainer 320, line up and wait runway 09.',
    start: { kind: 'position', startId: 'holding-point-09' },
    nodeIds: ['A/A1', 'RWY/A1', 'RWY/A2'],
    end: 'lineUp',
  },
  {
    id: 'stand-1-to-a1',
    title: 'Stand 1 to holding point A1',
    phrase: 'Trainer 320, taxi to holding point A1 runway 09 via L, B and A.',
    start: { kind: 'position', startId: 'stand-1' },
    nodeIds: ['L/C', 'L/B', 'A/B', 'A/A1', 'RWY/A1'],
    end: 'holdingPoint',
  },
  {
    id: 'a3-to-stand-8',
    title: 'After landing, to stand 8',
    phrase: 'Trainer 320, vacate left via A3, taxi to stand 8 via A, C and L.',
    start: { kind: 'runway', thresholdDistanceM: 1260 },
    nodeIds: ['RWY/A2', 'RWY/A3', 'A/A3', 'A/C', 'L/C', 'L/stand-8', 'stand-8'],
    end: 'stand',
  },
  {
    id: 'stand-9-to-a2',
    title: 'Intersection departure from A2',
    phrase:
      'Trainer 320, taxi to holding point A2 runway 09 via L, C and A. Report when ready for departure.',
    start: { kind: 'position', startId: 'stand-9' },
    nodeIds: ['L/B', 'L/C', 'A/C', 'A/A2', 'RWY/A2', 'RWY/A3'],
    end: 'lineUp',
  },
  {
    id: 'a4-to-stand-3',
    title: 'Rapid exit, to stand 3',
    phrase: 'Trainer 320, vacate left via A4, taxi to stand 3 via A, B and L.',
    start: { kind: 'runway', thresholdDistanceM: 1660 },
    nodeIds: ['RWY/A3', 'RWY/A4', 'A4/bend', 'A/A4', 'A/B', 'L/B', 'L/stand-3', 'stand-3'],
    end: 'stand',
  },
  {
    id: 'return-to-stand-6',
    title: 'Back to stand 6 along the runway',
    phrase: 'Trainer 320, taxi via runway 09, vacate left via A2, then taxi to stand 6 via A, C and L.',
    start: { kind: 'position', startId: 'holding-point-09' },
    nodeIds: ['A/A1', 'RWY/A1', 'RWY/A2', 'A/A2', 'A/C', 'L/C', 'L/stand-6', 'stand-6'],
    end: 'stand',
  },
];

export function getTaxiClearance(clearanceId: string): TaxiClearance {
  const clearance = TAXI_CLEARANCES.find(({ id }) => id === clearanceId);
  if (!clearance) throw new Error(`Unknown clearanceId "${clearanceId}"`);
  return clearance;
}
