import { screen } from '@testing-library/react-native';

import { getTickedChallenges, launchAtHome, openNormal, press, relaunchApp } from '../fixtures/appDriver';
import { getChallenges } from '../fixtures/testContent';

describe('acceptance check 2: progress survives a force-quit', () => {
  it('shows the checklist on the Resume card with its three ticked items', async () => {
    const challenges = getChallenges('before-start-checklist');
    const app = await launchAtHome();
    await openNormal('Before start checklist');
    await press(...challenges.slice(0, 3).map((challenge) => new RegExp(`^${challenge},`)));

    await relaunchApp(app);

    expect(screen.getByText(`3 of ${challenges.length} items · next: ${challenges[3]}`)).toBeOnTheScreen();
    await press(/^RESUME: Before start/);
    expect(getTickedChallenges()).toEqual(challenges.slice(0, 3));
  });
});
