const WINDOW_S = 4;
const MIN_FRAMES_PER_SECOND = 24;
/** A longer frame counts as this long, so that one pause does not look like a slow device. */
const MAX_FRAME_S = 0.25;

/** Returns a function that takes each frame's duration, and is true at the end of a slow window of frames. */
export function createSlowFrameDetector(): (elapsedS: number) => boolean {
  let windowS = 0;
  let frameCount = 0;
  return (elapsedS) => {
    windowS += Math.min(elapsedS, MAX_FRAME_S);
    frameCount++;
    if (windowS < WINDOW_S) return false;
    const isSlow = frameCount / windowS < MIN_FRAMES_PER_SECOND;
    windowS = 0;
    frameCount = 0;
    return isSlow;
  };
}
