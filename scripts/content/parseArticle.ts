import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { idSchema, literalTextSchema } from './fieldSchemas';
import {
  ARTICLE_GROUPS,
  getSectionId,
  type ArticleBody,
  type ArticleSummary,
} from '../../src/domain/content/article';

export type Article = ArticleSummary & ArticleBody;

const frontMatterSchema = z.strictObject({
  id: idSchema,
  title: literalTextSchema.max(32),
  summary: literalTextSchema.max(80),
  group: z.enum(ARTICLE_GROUPS),
  order: z.int(),
  sourceIds: z.array(idSchema).min(1),
});

/** Parses a Markdown file with YAML front matter. `readDiagram` returns the source of a cited SVG file. */
export function parseArticle(source: string, readDiagram: (fileName: string) => string): Article {
  const [, frontMatter = '', markdown = ''] = /^---\n(.*?)\n---\n+(.*)$/s.exec(source) ?? [];
  const sectionTitles = [...markdown.matchAll(/^## (.+)$/gm)].map(([, title = '']) => title);
  const diagramNames = [...markdown.matchAll(/^!\[.+\]\((.+)\)$/gm)].map(([, fileName = '']) => fileName);
  return {
    ...frontMatterSchema.parse(parseYaml(frontMatter)),
    sections: sectionTitles.map((title) => ({ id: getSectionId(title), title })),
    wordCount: markdown
      .replace(/\]\([^)]*\)/g, '')
      .split(/\s+/)
      .filter((word) => /\w/.test(word)).length,
    markdown,
    diagrams: Object.fromEntries(diagramNames.map((fileName) => [fileName, readDiagram(fileName)])),
  };
}
