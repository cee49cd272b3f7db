import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Approach } from '../../src/domain/content/approach';
import type { Walkthrough } from '../../src/domain/content/walkthrough';
import type { Flight } from '../../src/domain/mcdu/flight';
import { createSetupState, replaySteps } from '../../src/domain/mcdu/replay';
import { getLineText, mcdu, pressKeys } from '../domain/mcdu/mcduFixture';

interface ExpectedSetup {
  walkthroughId: string;
  approachIdent: string;
  minimum: { baroMinimumFt: number } | { radioMinimum: number | 'NO' };
  manualTunings: Flight['tunings'];
  /** The ILS/FREQ line of RAD NAV. */
  ilsText: string;
}

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');
const TUNED_ILS_TEXT = 'IBRW/109.50';
const EMPTY_ILS_TEXT = '[ ]/[  . ]';
const WKR_TUNING = { ident: 'WKR', frequency: 112.7, courseDeg: 272 };
const BRK_TUNING = { ident: 'BRK', frequency: 114.3, courseDeg: 272 };
const BW_TUNING = { ident: 'BW', frequency: 375 };

const EXPECTED_SETUPS: ExpectedSetup[] = [
  {
    walkthroughId: 'setup-ils-cat-i',
    approachIdent: 'ILS27',
    minimum: { baroMinimumFt: 520 },
    manualTunings: {},
    ilsText: TUNED_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-ils-cat-ii',
    approachIdent: 'ILS27',
    minimum: { radioMinimum: 104 },
    manualTunings: {},
    ilsText: TUNED_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-ils-cat-iii',
    approachIdent: 'ILS27',
    minimum: { radioMinimum: 'NO' },
    manualTunings: {},
    ilsText: TUNED_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-loc',
    approachIdent: 'LOC27',
    minimum: { baroMinimumFt: 620 },
    manualTunings: {},
    ilsText: TUNED_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-vor',
    approachIdent: 'VOR27Y',
    minimum: { baroMinimumFt: 670 },
    manualTunings: { vor1: WKR_TUNING, vor2: WKR_TUNING },
    ilsText: EMPTY_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-vor-dme',
    approachIdent: 'VOR27Z',
    minimum: { baroMinimumFt: 620 },
    manualTunings: { vor1: BRK_TUNING, vor2: BRK_TUNING },
    ilsText: EMPTY_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-ndb',
    approachIdent: 'NDB27',
    minimum: { baroMinimumFt: 720 },
    manualTunings: { adf1: { ...BW_TUNING, isBfoOn: true }, adf2: BW_TUNING },
    ilsText: EMPTY_ILS_TEXT,
  },
  {
    walkthroughId: 'setup-rnav-gps',
    approachIdent: 'RNAV27',
    minimum: { baroMinimumFt: 570 },
    manualTunings: {},
    ilsText: EMPTY_ILS_TEXT,
  },
];

function readContentFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8')) as Content;
}

describe.each(EXPECTED_SETUPS)('$walkthroughId', (expected) => {
  const walkthrough = readContentFile<Walkthrough>(`walkthroughs/${expected.walkthroughId}.json`);
  const finalState = replaySteps(mcdu, walkthrough, walkthrough.steps.length);

  it('starts without its approach in the active plan', () => {
    const { route } = createSetupState(mcdu, walkthrough.setup).flight.active;
    expect(route?.arrival.approachIdent).not.toBe(expected.approachIdent);
  });

  it('ends with its approach in the active plan', () => {
    expect(finalState.flight.active.route?.arrival.approachIdent).toBe(expected.approachIdent);
  });

  it('ends with its minimum as the only minimum', () => {
    const { baroMinimumFt, radioMinimum } = finalState.flight.active;
    expect({ baroMinimumFt, radioMinimum }).toEqual(expected.minimum);
  });

  it('ends with only its own navaids tuned manually', () => {
    expect(finalState.flight.tunings).toEqual(expected.manualTunings);
  });

  it('ends with the ILS tuned only if the approach uses the localiser', () => {
    expect(getLineText(pressKeys(finalState, 'RAD_NAV'), 3)).toBe(expected.ilsText);
  });
});

it('has an expected setup for every instrument approach', () => {
  const setupWalkthroughIds = readdirSync(path.join(CONTENT_DIRECTORY, 'approaches'))
    .map((fileName) => readContentFile<Approach>(`approaches/${fileName}`))
    .filter(({ category }) => category !== 'visual')
    .map(({ setupWalkthroughId }) => setupWalkthroughId);
  const expectedIds = EXPECTED_SETUPS.map(({ walkthroughId }) => walkthroughId);
  expect(setupWalkthroughIds.sort()).toEqual(expectedIds.sort());
});
