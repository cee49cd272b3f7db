import { marked, type Token } from 'marked';

import { findDiagramErrors } from './findDiagramErrors';
import { findLinkErrors } from './findLinkErrors';
import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors } from './idErrors';
import type { Article } from './parseArticle';
import type { ContentLibrary } from '../../src/content/createContentLibrary';

const MAX_LINE_LENGTH = 700;
const MIN_WORD_COUNT = 900;
const CLOSING_SECTION_TITLES = ['Key figures', 'When it fails'];

function listTokens(markdown: string): Token[] {
  const tokens: Token[] = [];
  void marked.walkTokens(marked.lexer(markdown), (token) => void tokens.push(token));
  return tokens;
}

function findStructureErrors({ wordCount, diagrams, sections }: Article): string[] {
  const closingTitles = sections.slice(-CLOSING_SECTION_TITLES.length).map(({ title }) => title);
  return [
    ...(wordCount < MIN_WORD_COUNT ? [`wordCount ${wordCount} is below ${MIN_WORD_COUNT}`] : []),
    ...(Object.keys(diagrams).length === 0 ? ['No diagram'] : []),
    ...CLOSING_SECTION_TITLES.filter((title) => !closingTitles.includes(title)).map(
      (title) => `"${title}" is not one of the last two sections`,
    ),
    ...findDuplicateErrors(
      'sectionId',
      sections.map((section) => section.id),
    ),
  ];
}

function findTokenErrors(token: Token, { diagrams }: Article, library: ContentLibrary): string[] {
  switch (token.type) {
    case 'html':
      return [`Raw HTML "${token.raw.trim()}"`];
    case 'heading':
      return token.depth === 2 || token.depth === 3 ? [] : [`Heading "${token.text}" is not of level 2 or 3`];
    case 'image':
      return token.href in diagrams
        ? []
        : [`Diagram "${token.href}" needs its own line and a text alternative`];
    case 'link':
      return findLinkErrors([token.href], library);
    default:
      return [];
  }
}

export function findArticleErrors(article: Article, library: ContentLibrary): string[] {
  const { markdown, diagrams } = article;
  return [
    ...findStructureErrors(article),
    ...listTokens(markdown).flatMap((token) => findTokenErrors(token, article, library)),
    ...Object.entries(diagrams).flatMap(([fileName, source]) => findDiagramErrors(fileName, source)),
    ...findTextErrors(
      markdown
        .split('\n')
        .map((line): TextField => [line.replace(/\]\([^)]*\)| {2,}/g, ''), MAX_LINE_LENGTH]),
      library.getLimit,
    ),
  ];
}
