import { Marked, Parser } from 'marked';

import { getContentUrl } from './contentUrl';
import { escapeHtml } from './escapeHtml';
import { getSectionId, type ArticleBody } from '../../domain/content/article';
import type { AbbreviationSplitter, TextSegment } from '../../domain/glossary/abbreviations';

function renderSegment({ text, termId }: TextSegment): string {
  if (termId === undefined) return escapeHtml(text);
  return `<a class="term" href="${getContentUrl(`glossary/${termId}`)}">${escapeHtml(text)}</a>`;
}

/** Inlines the diagrams, and links the first use of each abbreviation in a section to its definition. */
export function renderMarkdown(
  { markdown, diagrams }: ArticleBody,
  splitAbbreviations: AbbreviationSplitter,
): string {
  const seenTermIds = new Set<string>();
  // A renderer that returns false leaves its token to marked. `Parser.parseInline` marks no abbreviation.
  const parser = new Marked({
    renderer: {
      heading({ depth, text, tokens }) {
        if (depth > 2) return `<h3>${Parser.parseInline(tokens)}</h3>`;
        seenTermIds.clear();
        return `<h2 id="${getSectionId(text)}">${Parser.parseInline(tokens)}</h2>`;
      },
      text(token) {
        if ('tokens' in token && token.tokens) return false;
        return splitAbbreviations(token.text, seenTermIds).map(renderSegment).join('');
      },
      link: ({ href, tokens }) =>
        `<a href="${escapeHtml(getContentUrl(href))}">${Parser.parseInline(tokens)}</a>`,
      image: ({ href, text }) =>
        `<span class="diagram" role="img" aria-label="${escapeHtml(text)}">${diagrams[href] ?? ''}</span>`,
      html: ({ text }) => escapeHtml(text),
    },
  });
  return parser
    .parse(markdown, { async: false })
    .replaceAll('<table>', '<div class="table"><table>')
    .replaceAll('</table>', '</table></div>');
}
