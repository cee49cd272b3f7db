import { screen } from '@testing-library/react-native';

import { launchAtHome, openNormal, press, typeText } from '../../fixtures/appDriver';
import { openSearchResult, typeQuery } from '../../fixtures/searchDriver';

const BEACON_QUERY = 'before start checklist beacon';
const BEACON_LABEL = 'Beacon, ON, NORMAL, Before start checklist';
const BEACON_EXPLANATION = /only warning of a start/;

describe('search', () => {
  it('shows the figure of a limit for a suggestion', async () => {
    await launchAtHome();
    await press('Search', /^VFE flaps 2,/);
    expect(screen.getByLabelText(/^Maximum speed in CONF 2 \(VFE\), 200\skt, LIMIT/)).toBeOnTheScreen();
  });

  it('shows a weight in the chosen unit', async () => {
    await launchAtHome();
    await press('Settings', /^(lb|Pounds)$/, 'Back', 'Search');
    await typeQuery('max landing weight');
    expect(screen.getByLabelText(/^Maximum landing weight, [\d,]+\slb,/)).toBeOnTheScreen();
  });

  it('offers the suggestions when nothing matches', async () => {
    await openSearchResult('qwxz', 'Show suggestions');
    expect(screen.getByLabelText(/^Engine fire,/)).toBeOnTheScreen();
  });

  it('offers the whole guide when a category has no match', async () => {
    await openSearchResult('ptu', 'Notes');
    await press('Search everything');
    expect(screen.getByLabelText('PTU, GLOSSARY')).toBeOnTheScreen();
  });
});

describe('a result in a procedure', () => {
  it('opens with its explanation, although it is not the current item', async () => {
    await openSearchResult(BEACON_QUERY, BEACON_LABEL);
    expect(screen.getByText(BEACON_EXPLANATION)).toBeOnTheScreen();
  });

  it('is shown in glance mode too', async () => {
    await launchAtHome();
    await openNormal('Before start checklist');
    await press('Run options', /^Glance mode/, 'Close', 'Back', 'Back', 'Search');
    await typeQuery(BEACON_QUERY);
    await press(BEACON_LABEL);
    expect(screen.getByText(BEACON_EXPLANATION)).toBeOnTheScreen();
  });

  it('is previewed under its condition, which stays unanswered', async () => {
    await openSearchResult('engine fire in flight agent 2', /^AGENT 2, .*Engine fire in flight$/);
    expect(screen.getByText('AGENT 2')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fire persists' })).not.toBeChecked();
  });
});

describe('a note', () => {
  const NOTE_LABEL = 'Beacon, YOUR NOTE, Before start checklist';

  beforeEach(async () => {
    await openSearchResult(BEACON_QUERY, BEACON_LABEL);
    await press('Add note on Beacon');
    await typeText('Note', 'Learned in Zanzibar');
    await press('Save', 'Back');
    await typeQuery('zanzibar');
  });

  it('is found once it is saved, and opens its item', async () => {
    await press(NOTE_LABEL);
    expect(screen.getByText('Your note: Learned in Zanzibar')).toBeOnTheScreen();
  });

  it('shows its new text after an edit', async () => {
    await press('Edit note on Beacon');
    await typeText('Note', 'Zanzibar, <b>twice</b>');
    await press('Save');
    expect(screen.getByText('Zanzibar, <b>twice</b>')).toBeOnTheScreen();
  });

  it('leaves the results when it is deleted', async () => {
    await press('Edit note on Beacon', 'Delete', 'Delete note');
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});
