export const ARTICLE_GROUPS = ['systems', 'flight', 'performance'] as const;
export type ArticleGroup = (typeof ARTICLE_GROUPS)[number];

export const ARTICLE_GROUP_TITLES: Record<ArticleGroup, string> = {
  systems: 'Systems',
  flight: 'Flight',
  performance: 'Performance',
};

const READING_WORDS_PER_MINUTE = 200;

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

export function getReadingTimeMin({ wordCount }: ArticleSummary): number {
  return Math.ceil(wordCount / READING_WORDS_PER_MINUTE);
}
