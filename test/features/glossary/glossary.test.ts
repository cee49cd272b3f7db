import { fireEvent, screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { getTickedChallenges, launchAtHome, openNormal, press, typeText } from '../../fixtures/appDriver';
import { openSearchResult } from '../../fixtures/searchDriver';
import { createItem, replaceSteps } from '../../fixtures/testContent';

describe('the glossary', () => {
  beforeEach(() => openSearchResult('ptu', 'PTU, GLOSSARY'));

  it('opens at its term', () => {
    expect(
      screen.getByRole('button', { name: 'PTU, Power transfer unit', expanded: true }),
    ).toBeOnTheScreen();
  });

  it('defines a term that the filter found', async () => {
    await typeText('Filter terms', 'ram air t');
    await press('RAT, Ram air turbine');
    expect(screen.getByRole('heading', { name: 'RAT' })).toBeOnTheScreen();
  });

  it('returns to the first terms after a filter without a match', async () => {
    await typeText('Filter terms', 'qwxz');
    await press('Show all terms');
    expect(screen.getByText('A')).toBeOnTheScreen();
  });
});

describe('an abbreviation in an explanation', () => {
  const loadGlossary = jest.fn(contentManifest.loadGlossary);

  beforeEach(async () => {
    loadGlossary.mockClear();
    const steps = [createItem('alpha', { explanation: 'The PTU barks.' })];
    await launchAtHome({ manifest: { ...replaceSteps('before-start-checklist', steps), loadGlossary } });
    await openNormal('Before start checklist');
  });

  const pressAbbreviation = () => fireEvent.press(screen.getByRole('link', { name: 'PTU' }));

  it('is shown without loading any definition', () => {
    expect(screen.getByRole('link', { name: 'PTU' })).toBeOnTheScreen();
    expect(loadGlossary).not.toHaveBeenCalled();
  });

  it('opens its definition without ticking the item', async () => {
    await pressAbbreviation();
    expect(screen.getByText('Power transfer unit')).toBeOnTheScreen();
    await press('Close');
    expect(getTickedChallenges()).toEqual([]);
  });

  it('leads to the content that teaches it', async () => {
    await pressAbbreviation();
    await press('Hydraulics, Learn more');
    expect(screen.getByTestId('html-view').props.label).toBe('Hydraulics');
  });
});
