import pronunciations from '../../../content/pronunciations.json';
import { createSpokenTextConverter } from '../../../src/domain/speech/spokenText';
import { selectVoice } from '../../../src/domain/speech/voice';

const convertToSpokenText = createSpokenTextConverter(pronunciations);

describe('the spoken text converter', () => {
  it.each([
    ['ADIRS: NAV', 'ay-deers: nav'],
    ['T.O CONFIG', 'takeoff config'],
    ['CONF 1+F', 'config one plus F'],
    ['QNH\u00A029.92 SET', 'Q N H 2 9 9 2 set'],
    ['RWY 09L', 'runway 0 9 left'],
    ['FL100', 'flight level 1 0 0'],
    ['300 KT / M0.77', '300 knots, mahk point 7 7'],
    ['A/SKID & N/W STRG', 'anti-skid and nose wheel steering'],
    ['TA/RA', 'T A, R A'],
    ['OFF 10 MIN BEFORE LANDING', 'off 10 minutes before landing'],
    ['MIN 140 KT', 'minimum 140 knots'],
    ['Still lit after 30 s?', 'Still lit after 30 seconds?'],
    ['12.5°', '12.5 degrees'],
    ['G/S* or G/S', 'glideslope star or glideslope'],
    ['FL350/-54', 'flight level 3 5 0, minus 54'],
    ['750\u00A0ft/min at 200\u00A0kt', '750 feet per minute at 200 knots'],
    ['-43\u00A0°C', 'minus 43 degrees'],
    ['ENG 1 A/THR', 'engine 1 autothrust'],
  ])('says "%s" as "%s"', (text, expectedText) => {
    expect(convertToSpokenText(text)).toBe(expectedText);
  });
});

describe('selectVoice', () => {
  it('falls back to the first voice when the saved one was uninstalled', () => {
    expect(selectVoice([{ id: 'installed' }], 'uninstalled')).toEqual({ id: 'installed' });
  });
});
