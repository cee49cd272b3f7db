import { escapeHtml } from './escapeHtml';
import { getReadingTimeMin, type ArticleSummary } from '../../domain/content/article';
import type { Source } from '../../domain/content/manifest';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";

interface ArticlePage {
  article: ArticleSummary;
  bodyHtml: string;
  sources: Source[];
  css: string;
}

function renderContents({ sections }: ArticleSummary): string {
  const items = sections.map(({ id, title }) => `<li><a href="#${id}">${escapeHtml(title)}</a></li>`);
  return `<nav aria-label="Contents"><p class="label">In this article</p><ol>${items.join('')}</ol></nav>`;
}

function renderSources(sources: Source[]): string {
  const items = sources.map(
    ({ title, location }) => `<li>${escapeHtml(title)}<small>${escapeHtml(location)}</small></li>`,
  );
  return `<footer><h2 class="label">Sources</h2><ul>${items.join('')}</ul>
    <p>For study and simulator use. Not reviewed by a type-rated pilot.</p></footer>`;
}

/** The table of contents goes between the introduction and the first section. */
export function createArticleHtml({ article, bodyHtml, sources, css }: ArticlePage): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(article.title)}</title>
<style>${css}</style>
</head>
<body>
<main>
<p class="summary">${escapeHtml(article.summary)} <span>· ${getReadingTimeMin(article)} min read</span></p>
${bodyHtml.replace('<h2 ', () => `${renderContents(article)}<h2 `)}
</main>
${renderSources(sources)}
</body>
</html>`;
}
