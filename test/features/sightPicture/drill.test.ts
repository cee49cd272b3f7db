import { screen } from '@testing-library/react-native';

import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { SIGHT_VARIANT_LABELS } from '../../../src/domain/content/sightPosition';
import { drawDrillQuestions } from '../../../src/domain/sightPicture/drill';
import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';

const SEED = 'drill-seed';
const FRAMES = drawDrillQuestions(createContentLibrary(contentManifest).getSightPositions(), SEED).map(
  ({ frame }) => frame,
);
const WRONG_FIRST_ANSWER = FRAMES[0].id === 'low' ? 'High' : 'Low';

async function startDrill() {
  const app = await launchAtHome({ createId: () => SEED });
  await press('Sight Picture', /^Drill/);
  return app;
}

async function answerWithFirstWrong() {
  await press(WRONG_FIRST_ANSWER, ...FRAMES.slice(1).flatMap(({ id }) => ['Next', SIGHT_VARIANT_LABELS[id]]));
}

describe('the sight picture drill', () => {
  it('shows the aids only after the answer', async () => {
    await startDrill();
    expect(screen.queryAllByTestId('sight-aids')).toHaveLength(0);
    await press('On profile');
    expect(screen.queryAllByTestId('sight-aids')).not.toHaveLength(0);
  });

  it('keeps Next in view, disabled until the frame is answered', async () => {
    await startDrill();
    await press('High', 'Next');
    expect(screen.getByLabelText('Next')).toBeDisabled();
  });

  it('names the chosen and the true variant after a wrong answer', async () => {
    await startDrill();
    await press(WRONG_FIRST_ANSWER);
    expect(screen.getByText(`Not quite: you chose ${WRONG_FIRST_ANSWER}`)).toBeOnTheScreen();
    expect(screen.getByText(FRAMES[0].title)).toBeOnTheScreen();
  });

  it('keeps the result of the last answer across a restart', async () => {
    const app = await startDrill();
    await answerWithFirstWrong();
    await relaunchApp(app);
    await press('Sight Picture');
    expect(screen.getByLabelText('Drill, Last: 9 of 10')).toBeOnTheScreen();
  });

  it('stores nothing for an abandoned drill', async () => {
    await startDrill();
    await press('Low', 'Back');
    expect(screen.getByLabelText('Drill, Judge 10 frames')).toBeOnTheScreen();
  });

  it('opens a missed frame from the debrief', async () => {
    await startDrill();
    await answerWithFirstWrong();
    await press('See result', /you chose/);
    expect(screen.getByRole('heading', { name: FRAMES[0].title })).toBeOnTheScreen();
  });

  it('starts from the first frame again', async () => {
    await startDrill();
    await answerWithFirstWrong();
    await press('See result', 'Again');
    expect(screen.getByText('Drill · frame 1 of 10')).toBeOnTheScreen();
  });
});
