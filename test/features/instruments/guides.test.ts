import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { createFlightDeck } from '../../../src/domain/flightDeck/flightDeck';
import { getCenter } from '../../../src/domain/geometry/rect';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { layOutDrawings, tapDrawingAt } from '../../fixtures/drawingDriver';

const deck = createFlightDeck(contentManifest.loadPanels());

async function openGuide(...labels) {
  await launchAtHome();
  await press('Instruments', ...labels);
  await layOutDrawings();
}

function expectSelectedCallout(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

describe('a panel guide', () => {
  it('shows the text of a tapped control', async () => {
    await openGuide('Overhead', /^APU,/);
    const { rect, control } = deck.getControl('apu-start');
    await tapDrawingAt(getCenter(rect));
    expect(screen.getByText(control.description)).toBeOnTheScreen();
  });

  it('steps through the callouts with Next and Previous', async () => {
    await openGuide('Overhead', /^APU,/);
    await press('Start the tour', 'Next');
    expectSelectedCallout('APU START');
    await press('Previous');
    expectSelectedCallout('APU MASTER SW');
  });

  it('selects a callout from the list view', async () => {
    await openGuide('Overhead', /^APU,/);
    await press('List view', /^2\. APU START/);
    expectSelectedCallout('APU START');
  });

  it('redraws a control in the position that the user tries', async () => {
    await openGuide('Overhead', /^APU,/);
    await press('Start the tour');
    const getDrawing = () => JSON.stringify(screen.getByRole('img').toJSON());
    const initialDrawing = getDrawing();
    await press(/^ON,/);
    expect(getDrawing()).not.toBe(initialDrawing);
  });

  it('opens a procedure that uses the control', async () => {
    await openGuide('Overhead', /^APU,/);
    await press('Start the tour', /^APU fire,/);
    expectSelectedCallout('APU fire');
  });

  it('reopens from its bookmark', async () => {
    await openGuide('Overhead', /^APU,/);
    await press('Bookmark', 'Back', 'Back', 'Bookmarks', 'Open APU');
    expect(screen.getByLabelText('Start the tour')).toBeOnTheScreen();
  });
});

describe('a display guide', () => {
  const pfdGuide = contentManifest.loadDisplayGuides().find(({ id }) => id === 'pfd');

  it('switches between situations', async () => {
    const { label, description } = pfdGuide.situations.find(({ id }) => id === 'tcas-ra');
    await openGuide(/^Primary flight display/);
    await press(label);
    expect(screen.getByRole('img', { name: `Drawing of the display. ${description}` })).toBeOnTheScreen();
  });

  it('shows the text of a tapped indicator', async () => {
    const { title, targets } = pfdGuide.callouts[0];
    await openGuide(/^Primary flight display/);
    await tapDrawingAt(getCenter(targets.takeoff));
    expectSelectedCallout(title);
  });
});
