import type { Walkthrough } from '../../domain/content/walkthrough';
import { useAppContext, useResolvedContent } from '../../state/hooks';

export function useWalkthrough(walkthroughId: string): Walkthrough {
  const walkthrough = useAppContext()
    .content.getWalkthroughs()
    .find(({ id }) => id === walkthroughId);
  if (!walkthrough) throw new Error(`Unknown walkthroughId "${walkthroughId}"`);
  return useResolvedContent(walkthrough);
}
