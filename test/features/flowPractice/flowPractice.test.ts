import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { createFlightDeck } from '../../../src/domain/flightDeck/flightDeck';
import { getCenter } from '../../../src/domain/geometry/rect';
import { getLastAnnouncement } from '../../fixtures/announcements';
import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { layOutDrawings, tapDrawingAt } from '../../fixtures/drawingDriver';
import { createCondition, createItem, replaceSteps } from '../../fixtures/testContent';

const deck = createFlightDeck(contentManifest.loadPanels());
const MASTER_ITEM = createItem('master', { controls: [{ controlId: 'apu-master-sw', positionId: 'on' }] });
const START_ITEM = createItem('start', { controls: [{ controlId: 'apu-start', positionId: 'on' }] });

async function startPractice(mode, steps = [MASTER_ITEM, createItem('briefing'), START_ITEM]) {
  const app = await launchAtHome({ manifest: replaceSteps('cockpit-preparation-flow', steps) });
  await press('Flow practice', mode, /^Cockpit preparation,/);
  await layOutDrawings();
  return app;
}

async function operate(controlName, positionLabel) {
  await press('Choose a control from a list', 'Overhead', 'APU', controlName, positionLabel);
}

describe('flow practice', () => {
  it('in guided mode prompts the item and accepts a tap on its control', async () => {
    await startPractice('Guided');
    expect(screen.getByText('Why master.')).toBeOnTheScreen();
    await tapDrawingAt(getCenter(deck.getControl('apu-master-sw').rect));
    await press('ON');
    expect(screen.getByText('Why start.')).toBeOnTheScreen();
  });

  it('in test mode gives no prompt', async () => {
    await startPractice('Test');
    expect(screen.queryByText(/master/i)).not.toBeOnTheScreen();
  });

  it('explains a wrong control', async () => {
    await startPractice('Test');
    await operate('APU START', 'ON');
    expect(
      screen.getByText(/^Next is APU MASTER SW: ON, on the APU panel\. That was APU START\./),
    ).toBeOnTheScreen();
  });

  it.each([
    ['a right action', 'APU MASTER SW', 'APU MASTER SW is right. What comes next?'],
    ['a wrong action', 'APU START', 'Next is APU MASTER SW: ON'],
  ])('announces the result of %s', async (_name, controlName, expectedText) => {
    await startPractice('Test');
    await operate(controlName, 'ON');
    expect(getLastAnnouncement()).toContain(expectedText);
  });

  it('explains a wrong position', async () => {
    await startPractice('Test');
    await operate('APU MASTER SW', 'OFF');
    expect(screen.getByText(/You chose OFF\./)).toBeOnTheScreen();
  });

  it('follows the branch that the user chooses', async () => {
    await startPractice('Guided', [createCondition('fire', [MASTER_ITEM], [START_ITEM])]);
    await press('No to fire');
    expect(screen.getByText('Why start.')).toBeOnTheScreen();
  });

  describe('after an attempt with one error and one hint', () => {
    async function completeAttempt() {
      const app = await startPractice('Test');
      await operate('APU START', 'ON');
      await operate('APU MASTER SW', 'ON');
      await press(/^Hint/);
      app.services.advanceClock(65_000);
      await operate('APU START', 'ON');
      return app;
    }

    it('shows the time, the errors and the scan path', async () => {
      await completeAttempt();
      await layOutDrawings();
      for (const label of ['TIME: 1:05', 'ERRORS: 2', 'Scan path: APU'])
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    });

    it('stores each error as a reference to its item', async () => {
      const { database } = await completeAttempt();
      const [{ errorRefs }] = database.query('SELECT errorRefs FROM practiceResults');
      expect(JSON.parse(errorRefs)).toEqual(
        ['master', 'start'].map((itemId) => ({ kind: 'normal', id: 'cockpit-preparation-flow', itemId })),
      );
    });

    it('lists the result after a restart', async () => {
      await relaunchApp(await completeAttempt());
      await press('Flow practice');
      expect(screen.getByText('Test · 1:05 · 2 errors')).toBeOnTheScreen();
    });

    it('starts from the first item with Again', async () => {
      await completeAttempt();
      await press('Again');
      expect(screen.getByText('What comes first?')).toBeOnTheScreen();
    });

    it('loses the result with Reset all progress', async () => {
      const { database } = await completeAttempt();
      await press('Done', 'Back', 'Settings', /^Reset all progress/, 'Reset all');
      expect(database.query('SELECT * FROM practiceResults')).toEqual([]);
    });
  });
});
