import { startScene } from '../fixtures/sceneDriver';

// `npm run test:gl` checks the pictures of these conditions: the dark sky, the lights, the stop bars and the PAPI.
describe('acceptance check 11: night and low visibility', () => {
  it('builds the scene for a night with 550 m visibility', async () => {
    const { builds } = await startScene(['Night', 'Low visibility']);
    expect(builds[0].options.conditions).toEqual({ timeOfDay: 'night', weather: 'lowVis', visibilityM: 550 });
  });
});
