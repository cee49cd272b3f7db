import { createContentLibrary } from '../../src/content/createContentLibrary';
import { contentManifest } from '../../src/content/manifest.generated';
import { formatHeight, formatHeightOffset } from '../../src/domain/sightPicture/formatFlightState';
import { getFrameGeometry, SIGHT_POSITION_IDS } from '../../src/domain/sightPicture/frameGeometry';

const POSITIONS = createContentLibrary(contentManifest).getSightPositions();
const FRAMES = POSITIONS.flatMap(({ id, frames }) => frames.map((frame) => ({ positionId: id, ...frame })));

const getDigits = (text) => text.replace(/\D/g, '');

function formatTitledHeight(positionId, variant) {
  const { path, camera } = getFrameGeometry(positionId, variant);
  if (positionId === 'flare') return formatHeight(path.flareHeightFt);
  return positionId === 'threshold' ? formatHeight(camera.state.heightFt) : formatHeightOffset(camera.state);
}

describe('the sight picture content', () => {
  it('has every rendered position, from far to near', () => {
    expect(POSITIONS.map(({ id }) => id)).toEqual(SIGHT_POSITION_IDS);
  });

  it.each(FRAMES)('titles $positionId $id with the height that is rendered', ({ positionId, id, title }) => {
    expect(getDigits(title)).toBe(getDigits(formatTitledHeight(positionId, id)));
  });

  it('has its own correction for every frame', () => {
    expect(new Set(FRAMES.map(({ correctionText }) => correctionText)).size).toBe(21);
  });
});
