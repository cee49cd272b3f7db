import { typeQuery } from './search';
import { fillFields, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

const captureArticle: Scenario = async (page, capture) => {
  await pressControls(page, 'Search');
  await typeQuery(page, 'hydraulics');
  await pressControls(page, 'Hydraulics, ARTICLE');
  await capture('article');
  const article = page.frameLocator('iframe');
  await article.locator('nav').scrollIntoViewIfNeeded();
  await capture('article-table-of-contents');
  await article.locator('blockquote').first().scrollIntoViewIfNeeded();
  await capture('article-tip');
  await article.locator('a.term').first().click();
  await capture('article-term');
  await pressControls(page, 'Close', 'Contents');
  await capture('article-contents-sheet');
  await pressControls(page, 'Key figures');
  await capture('article-key-figures');
  await article.locator('footer').scrollIntoViewIfNeeded();
  await capture('article-sources');
};

const captureGlossary: Scenario = async (page, capture) => {
  await pressControls(page, 'Search');
  await typeQuery(page, 'ptu');
  await pressControls(page, 'PTU, GLOSSARY');
  await capture('glossary-term');
  await fillFields(page, { 'Filter terms': 'speed' });
  await capture('glossary-filtered');
  await fillFields(page, { 'Filter terms': 'qwxz' });
  await capture('glossary-no-match');
  await pressControls(page, 'Show all terms');
  await capture('glossary');
  await pressControls(page, 'Back');
  await typeQuery(page, 'idg 1');
  await pressControls(page, /^IDG 1, PANEL/);
  await capture('control-abbreviations');
};

export const ARTICLE_SCENARIOS: Record<string, Scenario> = {
  article: captureArticle,
  glossary: captureGlossary,
};
