import type { ContentLibrary } from '../../src/content/createContentLibrary';
import type { ContentRef } from '../../src/domain/content/contentRef';
import {
  flattenSteps,
  getProcedureRef,
  getQualifiedTitle,
  type Procedure,
  type Step,
} from '../../src/domain/content/procedure';
import { CALCULATORS, SCHEMATICS } from '../../src/domain/content/tool';

/** One thing that search can find. */
export interface SearchItem {
  contentRef: ContentRef;
  title: string;
  aliases?: readonly string[];
  parentTitle?: string;
  figure?: string;
  summary?: string;
  /** Searched, and not shown. */
  texts?: (string | undefined)[];
}

type Part = Omit<SearchItem, 'contentRef' | 'parentTitle'> & { id: string };

/** Returns a screen's item, followed by those of its parts. */
function listWithParts(kind: ContentRef['kind'], { id, ...screen }: Part, parts: Part[] = []): SearchItem[] {
  const { title, aliases, summary, texts } = screen;
  return [
    { contentRef: { kind, id, itemId: null }, title, aliases, summary, texts },
    ...parts.map((part) => ({ ...part, contentRef: { kind, id, itemId: part.id }, parentTitle: title })),
  ];
}

function getStepParts(step: Step): Part[] {
  const { id } = step;
  switch (step.type) {
    case 'item':
      return [{ id, title: step.challenge, figure: step.response, texts: [step.explanation] }];
    case 'condition':
      return [{ id, title: step.question, texts: step.branches.map(({ label }) => label) }];
    case 'note':
    case 'caution':
      return [{ id, title: step.type === 'note' ? 'Note' : 'Caution', summary: step.text }];
    default:
      return [];
  }
}

function listProcedureItems(procedure: Procedure): SearchItem[] {
  const details =
    procedure.type === 'abnormal'
      ? {
          aliases: [...(procedure.ecamTitle ? [procedure.ecamTitle] : []), ...procedure.aliases],
          summary: procedure.condition,
          texts: [procedure.objective],
        }
      : { summary: procedure.summary };
  return listWithParts(
    getProcedureRef(procedure).kind,
    { id: procedure.id, title: getQualifiedTitle(procedure), ...details },
    flattenSteps(procedure.steps).flatMap(getStepParts),
  );
}

function listFlightDeckItems(library: ContentLibrary): SearchItem[] {
  const panels = library.getFlightDeck().panels.filter(({ controls }) => controls.length > 0);
  return [
    ...panels.flatMap((panel) =>
      listWithParts(
        'panel',
        panel,
        panel.controls.map(({ id, name, description, usage, positions, lights }) => ({
          id,
          title: name,
          summary: description,
          texts: [usage, ...positions.map(({ label }) => label), ...lights.map(({ legend }) => legend)],
        })),
      ),
    ),
    ...library.getDisplayGuides().flatMap((guide) =>
      listWithParts(
        'display',
        guide,
        guide.callouts.map(({ id, title, text }) => ({ id, title, summary: text })),
      ),
    ),
    ...library.getWalkthroughs().flatMap((walkthrough) =>
      listWithParts(
        'walkthrough',
        walkthrough,
        walkthrough.steps.map(({ id, title, task, explanation }) => ({
          id,
          title,
          texts: [task, explanation],
        })),
      ),
    ),
  ];
}

function listApproachItems(library: ContentLibrary): SearchItem[] {
  return [
    ...library.getApproaches().flatMap((approach) => {
      const { title, description, minimumsNote, equipment, goAroundCriteria } = approach;
      return listWithParts('approach', {
        ...approach,
        aliases: [`${title} approach`, `${title} minimums`],
        texts: [...description, minimumsNote, ...equipment, ...goAroundCriteria],
      });
    }),
    ...library.getSightPositions().flatMap(({ id, title, frames }) =>
      frames.map((frame): SearchItem => ({
        contentRef: { kind: 'sight', id, itemId: frame.id },
        title: `${title}, ${frame.id.replace('-', ' ')}`,
        summary: frame.correctionText,
      })),
    ),
  ];
}

/** Returns the prose of an article's introduction, then that of each section. */
function splitSections(markdown: string): string[] {
  return markdown.replace(/^!\[.*$|\]\([^)]*\)/gm, '').split(/^## .*$/m);
}

function listReferenceItems(library: ContentLibrary): SearchItem[] {
  return [
    ...library.getLimitTopics().flatMap(({ id, title, limits }) =>
      listWithParts(
        'limit',
        { id, title },
        // An id is the figure's short name: "max-crosswind" for "Demonstrated crosswind, gusts included".
        limits.map(({ id, label, note }) => ({
          id,
          title: label,
          aliases: [id],
          figure: `{{limit:${id}}}`,
          texts: [note],
        })),
      ),
    ),
    ...library.getArticleSummaries().flatMap((article) => {
      const [introduction, ...sectionTexts] = splitSections(
        library.loadArticleBodies()[article.id]?.markdown ?? '',
      );
      return listWithParts(
        'article',
        { ...article, texts: [introduction] },
        article.sections.map((section, index) => ({ ...section, texts: [sectionTexts[index]] })),
      );
    }),
    ...library.getGlossary().flatMap(({ id, term, expansion, aliases = [], definition }) =>
      listWithParts('glossary', {
        id,
        title: term,
        aliases: expansion ? [expansion, ...aliases] : aliases,
        summary: expansion ? `${expansion}. ${definition}` : definition,
      }),
    ),
    ...SCHEMATICS.flatMap((schematic) => listWithParts('schematic', schematic)),
    ...CALCULATORS.flatMap((calculator) => listWithParts('calculator', calculator)),
  ];
}

export function listSearchItems(library: ContentLibrary): SearchItem[] {
  return [
    ...[...library.normalSummaries, ...library.abnormalSummaries].flatMap(({ id }) =>
      listProcedureItems(library.getProcedure(id)),
    ),
    ...listFlightDeckItems(library),
    ...listApproachItems(library),
    ...listReferenceItems(library),
  ];
}
