import { screen } from '@testing-library/react-native';

import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';

/** The frames then come in order: on profile, high and low at 10 NM, then at 5 NM, and so on. */
async function startDrill() {
  const app = await launchAtHome();
  await press('Sight Picture');
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  await press(/^Drill/);
  randomSpy.mockRestore();
  return app;
}

async function answerAll(label) {
  await press(label, ...Array(9).fill(['Next', label]).flat());
}

describe('the sight picture drill', () => {
  it('shows the aids only after the answer', async () => {
    await startDrill();
    expect(screen.queryAllByTestId('sight-aids')).toHaveLength(0);
    await press('On profile');
    expect(screen.queryAllByTestId('sight-aids')).not.toHaveLength(0);
  });

  it('names the chosen and the true variant after a wrong answer', async () => {
    await startDrill();
    await press('On profile', 'Next', 'Low');
    expect(screen.getByText('Not quite: you chose Low')).toBeOnTheScreen();
    expect(screen.getByText('High by 1,000 ft')).toBeOnTheScreen();
  });

  it('keeps the result of the last answer across a restart', async () => {
    const app = await startDrill();
    await answerAll('On profile');
    await relaunchApp(app);
    await press('Sight Picture');
    expect(screen.getByLabelText('Drill, Last: 4 of 10')).toBeOnTheScreen();
  });

  it('stores nothing for an abandoned drill', async () => {
    await startDrill();
    await press('Low', 'Back');
    expect(screen.getByLabelText('Drill, Judge 10 frames')).toBeOnTheScreen();
  });

  it('opens a missed frame from the debrief', async () => {
    await startDrill();
    await answerAll('On profile');
    await press('See result', /^3 NM: Low/);
    expect(screen.getByRole('heading', { name: 'Low by 250 ft' })).toBeOnTheScreen();
  });

  it('starts from the first frame again', async () => {
    await startDrill();
    await answerAll('High');
    await press('See result', 'Again');
    expect(screen.getByText('Drill · frame 1 of 10')).toBeOnTheScreen();
  });
});
