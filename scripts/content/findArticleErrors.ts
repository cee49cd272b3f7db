import { findLinkErrors } from './findLinkErrors';
import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors } from './idErrors';
import type { Article } from './parseArticle';
import type { ContentLibrary } from '../../src/content/createContentLibrary';

const MAX_LINE_LENGTH = 700;

export function findArticleErrors({ markdown, sections }: Article, library: ContentLibrary): string[] {
  const links = [...markdown.matchAll(/(?<!!)\[[^\]]*\]\(([^)]*)\)/g)].map(([, link = '']) => link);
  return [
    ...findDuplicateErrors(
      'sectionId',
      sections.map((section) => section.id),
    ),
    ...findLinkErrors(links, library),
    ...findTextErrors(
      markdown
        .split('\n')
        .map((line): TextField => [line.replace(/\]\([^)]*\)| {2,}/g, ''), MAX_LINE_LENGTH]),
      library.getLimit,
    ),
  ];
}
