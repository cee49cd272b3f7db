import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { COLORS } from '../../../src/ui/tokens';
import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { openSearchResult, typeQuery } from '../../fixtures/searchDriver';

const RESULT_LABEL = 'Hydraulics, ARTICLE';

function getViewProps() {
  return screen.getByTestId('html-view').props;
}

function openArticle(markdown = '## Key figures') {
  const manifest = {
    ...contentManifest,
    loadArticleBodies: () => ({ hydraulics: { markdown, diagrams: {} } }),
  };
  return openSearchResult('hydraulics', RESULT_LABEL, { manifest });
}

/** Taps the link with `text` in the document. */
async function pressLink(text) {
  const [, url] = new RegExp(`href="([^"]+)">${text}</a>`).exec(getViewProps().html);
  await flushAsyncWork(() => getViewProps().onLinkPress(url));
}

describe('an article', () => {
  it('forbids scripts and requests in its content security policy', async () => {
    await openArticle();
    expect(getViewProps().html).toContain(`content="default-src 'none';`);
  });

  it('lists its sections and its sources', async () => {
    await openArticle();
    expect(getViewProps().html).toMatch(/href="#key-figures">Key figures<.*Sources.*Jon Hurst/s);
  });

  it('follows the theme and the text size', async () => {
    await launchAtHome();
    await press('Settings', 'Light', '150%', 'Back', 'Search');
    await typeQuery('hydraulics');
    await press(RESULT_LABEL);
    expect(getViewProps().html).toContain(`background: ${COLORS.light.background}`);
    expect(getViewProps().html).toContain('font: 23px');
  });

  it('shows a cited limit as its figure', async () => {
    await openArticle('At most {{limit:vmo}}.');
    expect(getViewProps().html).toMatch(/At most 350\skt\./);
  });

  it('opens at the section of a search result', async () => {
    await openSearchResult('ram air turbine', 'The ram air turbine, ARTICLE, Hydraulics');
    expect(getViewProps().initialAnchorId).toBe('the-ram-air-turbine');
  });

  it('jumps to a section from its contents', async () => {
    await openArticle();
    await press('Contents', 'When it fails');
    expect(getViewProps().initialAnchorId).toBe('when-it-fails');
  });

  it('opens the content of a link', async () => {
    await openArticle('See [the drill](abnormal/fuel-leak).');
    await pressLink('the drill');
    expect(screen.getByRole('heading', { name: 'Fuel leak' })).toBeOnTheScreen();
  });

  it('defines a tapped abbreviation', async () => {
    await openArticle('The PTU barks.');
    await pressLink('PTU');
    expect(screen.getByText('Power transfer unit')).toBeOnTheScreen();
  });

  it('ignores a link to the web', async () => {
    await openArticle('See [the site](https://example.com).');
    await pressLink('the site');
    expect(screen.getByRole('heading', { name: 'Hydraulics' })).toBeOnTheScreen();
  });

  it('can be bookmarked', async () => {
    await openArticle();
    await press('Bookmark', 'Back', 'Back', 'Bookmarks', 'Open Hydraulics');
    expect(getViewProps().label).toBe('Hydraulics');
  });
});
