import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { launchAtHome, openNormal, press, pressCheck } from '../../fixtures/appDriver';
import { createItem, getChallenges, replaceSteps } from '../../fixtures/testContent';

const FLOW_WITH_LINK = replaceSteps('after-start-flow', [
  createItem('alpha'),
  { type: 'link', id: 'read', procedureId: 'after-start-checklist', text: 'Read it now' },
  createItem('bravo'),
]);
const AFTER_START_ITEM_COUNT = getChallenges('after-start-checklist').length;

describe('a sector', () => {
  it('runs through the 12 checklists with Next phase and ends with New flight', async () => {
    const { database } = await launchAtHome();
    await openNormal('Cockpit preparation checklist');
    for (const { title, checklistId } of contentManifest.phases) {
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      await pressCheck(getChallenges(checklistId).length);
      await press(/^(Next phase|New flight)$/);
    }
    await press('Clear and start');
    expect(screen.getByLabelText(/^START: Cockpit preparation/)).toBeOnTheScreen();
    expect(database.query('SELECT * FROM checklistRuns')).toEqual([]);
  });

  it('keeps a separate run for the flow and the checklist of a phase', async () => {
    await launchAtHome();
    await openNormal('After start checklist');
    await press('Check', 'Flow', 'Check', 'Check', 'Back');
    expect(screen.getByLabelText(/^After start checklist, 1 of/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^After start flow, 2 of/)).toBeOnTheScreen();
  });

  it('offers its own checklist after a complete flow', async () => {
    await launchAtHome({ manifest: FLOW_WITH_LINK });
    await openNormal('After start flow');
    await press('Check', 'Check', 'Open checklist');
    expect(screen.getByText('Checklist · 3 of 12')).toBeOnTheScreen();
  });

  it('returns to an unfinished flow from the checklist that it linked to', async () => {
    await launchAtHome({ manifest: FLOW_WITH_LINK });
    await openNormal('After start flow');
    await press('Check', /Read it now$/);
    await pressCheck(AFTER_START_ITEM_COUNT);
    await press('Back to the flow');
    expect(screen.getByText('Why bravo.')).toBeOnTheScreen();
  });

  it('offers the next flow after a flow whose checklist is already complete', async () => {
    await launchAtHome({ manifest: FLOW_WITH_LINK });
    await openNormal('After start checklist');
    await pressCheck(AFTER_START_ITEM_COUNT);
    await press('Flow', 'Check', 'Check', 'Next phase');
    expect(screen.getByText('Flow · 4 of 12')).toBeOnTheScreen();
  });

  it.each(['Approach checklist', 'Landing flow'])(
    'opens the go-around with one tap from the %s',
    async (title) => {
      await launchAtHome();
      await openNormal(title);
      await press('Go-around');
      expect(screen.getByRole('heading', { name: 'Go-around' })).toBeOnTheScreen();
    },
  );
});
