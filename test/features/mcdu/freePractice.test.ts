import { fireEvent, screen } from '@testing-library/react-native';

import { MCDU_KEYS } from '../../../src/domain/mcdu/keys';
import {
  LARGE_KEYPAD,
  LEFT_LINE_KEYS,
  REAL_KEYPAD,
  RIGHT_LINE_KEYS,
} from '../../../src/instruments/mcdu/keyLayouts';
import { getLastAnnouncement } from '../../fixtures/announcements';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';
import { getMcduText, pressMcduKeys } from '../../fixtures/mcduDriver';

async function openFreePractice() {
  await launchAtHome();
  await press('FMGC/MCDU', 'Free practice');
  await layOutDrawings();
}

describe('free practice', () => {
  it('shows the real message for a bad entry', async () => {
    await openFreePractice();
    await pressMcduKeys({ type: 'QQQQ/ZZZZ' }, 'R1');
    expect(getMcduText()).toMatch(/NOT IN DATABASE$/);
  });

  it.each([
    ['the scratchpad', { type: 'AB' }, 'AB'],
    ['the title of a new page', 'RAD_NAV', 'RADIO NAV'],
  ])('announces %s', async (_name, token, expectedText) => {
    await openFreePractice();
    await pressMcduKeys(token);
    expect(getLastAnnouncement()).toBe(expectedText);
  });

  it('empties the scratchpad when CLR is held', async () => {
    await openFreePractice();
    await pressMcduKeys({ type: 'QQQ' });
    await fireEvent(screen.getByLabelText('CLR key'), 'longPress');
    expect(getMcduText()).not.toContain('Q');
  });

  it('moves to the chosen flight phase', async () => {
    await openFreePractice();
    await press('Cruise');
    await pressMcduKeys('PROG');
    expect(getMcduText()).toMatch(/^MCDU screen: CRZ/);
  });

  it('returns to an empty preflight with Reset', async () => {
    await openFreePractice();
    const initialText = getMcduText();
    await press('Cruise', 'Reset', 'Reset unit');
    expect(getMcduText()).toBe(initialText);
  });

  it('types on the large keypad', async () => {
    await openFreePractice();
    await press('Large keypad', 'Letters', 'Q key', 'Numbers', '7 key');
    expect(getMcduText()).toMatch(/Q7$/);
  });

  it('shows the route on the ND as it is edited', async () => {
    await openFreePractice();
    await press('Cruise');
    await pressMcduKeys('DIR');
    await press('Show the navigation display');
    await layOutDrawings();
    expect(screen.getByLabelText(/^Navigation display: active route .*MDW/)).toBeOnTheScreen();
    await pressMcduKeys('L4');
    expect(screen.getByLabelText(/^Navigation display: temporary route T-P, .*DARUN/)).toBeOnTheScreen();
  });
});

describe.each([
  ['real', REAL_KEYPAD],
  ['large', LARGE_KEYPAD],
])('the %s keypad', (_, keypad) => {
  it('has every key', () => {
    const keys = [LEFT_LINE_KEYS, RIGHT_LINE_KEYS, ...Object.values(keypad)].flat(2).filter(Boolean);
    expect(new Set(keys)).toEqual(new Set(MCDU_KEYS));
  });
});
