import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DELAY_MS, useChangeAnnouncement } from '../../src/ui/useChangeAnnouncement';

async function getAnnouncements(initialText, ...nextTexts) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: initialText });
  for (const text of nextTexts) await rerender(text);
  jest.advanceTimersByTime(ANNOUNCEMENT_DELAY_MS);
  return announce.mock.calls.flat();
}

describe('useChangeAnnouncement', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is silent at the first render', async () => {
    expect(await getAnnouncements('VAPP 137 kt')).toEqual([]);
  });

  it('announces only the last of several quick changes', async () => {
    expect(await getAnnouncements('VAPP 137 kt', 'Check your entry', 'VAPP 140 kt')).toEqual(['VAPP 140 kt']);
  });

  it('is silent for an empty text', async () => {
    expect(await getAnnouncements('VAPP 137 kt', '')).toEqual([]);
  });
});
