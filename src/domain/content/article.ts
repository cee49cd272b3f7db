export const ARTICLE_GROUPS = ['systems', 'flight', 'performance'] as const;
export type ArticleGroup = (typeof ARTICLE_GROUPS)[number];

export interface ArticleSection {
  /** The slug of the title. */
  id: string;
  title: string;
}

export interface ArticleSummary {
  id: string;
  title: string;
  summary: string;
  group: ArticleGroup;
  order: number;
  sourceIds: string[];
  /** One for each second-level heading. */
  sections: ArticleSection[];
  wordCount: number;
}

export interface ArticleBody {
  markdown: string;
  /** The SVG source of each diagram, by the file name that the Markdown cites. */
  diagrams: Record<string, string>;
}

export function getSectionId(sectionTitle: string): string {
  return sectionTitle
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}
