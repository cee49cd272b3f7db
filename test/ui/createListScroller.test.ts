import { getRevealOffset } from '../../src/ui/createListScroller';

const VIEWPORT = { top: 300, height: 600 };

describe('getRevealOffset', () => {
  it('does not scroll to a row that is in view', () => {
    expect(getRevealOffset({ top: 500, height: 150 }, VIEWPORT)).toBeUndefined();
  });

  it('puts a row near the bottom edge one third down the viewport', () => {
    expect(getRevealOffset({ top: 740, height: 150 }, VIEWPORT)).toBe(540);
  });

  it('aligns a row that is taller than the viewport with its top', () => {
    expect(getRevealOffset({ top: 1000, height: 700 }, VIEWPORT)).toBe(1000);
  });
});
