import type { ContentLibrary } from './createContentLibrary';
import { getContentRefKey, parseContentLink, type ContentRef } from '../domain/content/contentRef';
import { flattenSteps } from '../domain/content/procedure';
import { AREA_TITLES, DECK_AREAS } from '../domain/flightDeck/panel';
import { getItemCardKey, getQuestionCardKey } from '../domain/review/reviewCard';
import type { StudyCatalog, StudyItem, StudyTopic } from '../domain/review/studyItem';

function getItemIds(contentRef: ContentRef): Pick<StudyItem, 'key' | 'link'> {
  return { key: getItemCardKey(contentRef), link: getContentRefKey(contentRef) };
}

function getQuestionTopics(content: ContentLibrary): StudyTopic[] {
  return content.getQuestionTopics().map(({ id, title, category, link, questions }) => ({
    id,
    title,
    category,
    link,
    items: questions.map((question) => ({
      type: 'question',
      key: getQuestionCardKey(question.id),
      link: question.link,
      question,
    })),
  }));
}

function getLimitTopics(content: ContentLibrary): StudyTopic[] {
  return content.getLimitTopics().map(({ id, title, limits }) => ({
    id: `figures-${id}`,
    title: `Figures: ${title}`,
    category: 'limitations',
    link: `limit/${id}`,
    items: limits
      .filter((limit) => !limit.isReferenceOnly)
      .map((limit) => ({
        type: 'limit',
        limit,
        ...getItemIds({ kind: 'limit', id, itemId: limit.id }),
      })),
  }));
}

function getMemoryTopic(content: ContentLibrary): StudyTopic {
  const items = content.abnormalSummaries
    .filter((summary) => summary.hasMemoryItems)
    .map(({ id }): StudyItem => ({
      type: 'memory',
      procedureId: id,
      ...getItemIds({ kind: 'abnormal', id, itemId: null }),
    }));
  return { id: 'memory-drills', title: 'Memory drills', category: 'abnormal', items };
}

function getControlTopics(content: ContentLibrary): StudyTopic[] {
  const panels = content.getPanels();
  return DECK_AREAS.map((area) => ({
    id: `controls-${area}`,
    title: `Controls: ${AREA_TITLES[area]}`,
    category: 'systems',
    items: panels
      .filter((panel) => panel.area === area)
      .flatMap((panel) =>
        panel.controls.map((control): StudyItem => ({
          type: 'control',
          panel,
          control,
          ...getItemIds({ kind: 'panel', id: panel.id, itemId: control.id }),
        })),
      ),
  }));
}

function getSightTopic(content: ContentLibrary): StudyTopic {
  const items = content.getSightPositions().flatMap((position) =>
    position.frames.map((frame): StudyItem => ({
      type: 'sight',
      position,
      frame,
      ...getItemIds({ kind: 'sight', id: position.id, itemId: frame.id }),
    })),
  );
  return { id: 'sight-drill', title: 'Sight picture drill', category: 'navigation', items };
}

/** Returns the procedure or walkthrough step on which a practice error was made. */
function findErrorItem(content: ContentLibrary, cardKey: string): StudyItem | undefined {
  const contentRef = parseContentLink(cardKey);
  if (!contentRef || !content.hasContent(contentRef)) return undefined;
  const { kind, id, itemId } = contentRef;

  if (kind === 'walkthrough') {
    const walkthrough = content.getWalkthroughs().find((candidate) => candidate.id === id);
    const step = walkthrough?.steps.find((candidate) => candidate.id === itemId);
    return walkthrough && step && { type: 'mcduStep', walkthrough, step, ...getItemIds(contentRef) };
  }
  if (kind !== 'normal' && kind !== 'abnormal') return undefined;
  const procedure = content.getProcedure(id);
  const step = flattenSteps(procedure.steps).find((candidate) => candidate.id === itemId);
  return step?.type === 'item'
    ? { type: 'procedureStep', procedure, step, ...getItemIds(contentRef) }
    : undefined;
}

export function createStudyCatalog(content: ContentLibrary): StudyCatalog {
  const topics = [
    ...getQuestionTopics(content),
    ...getLimitTopics(content),
    getMemoryTopic(content),
    ...getControlTopics(content),
    getSightTopic(content),
  ].filter((topic) => topic.items.length > 0);
  const items = topics.flatMap((topic) => topic.items);
  const itemsByKey = new Map(items.map((item) => [item.key, item]));
  return { topics, items, findItem: (cardKey) => itemsByKey.get(cardKey) ?? findErrorItem(content, cardKey) };
}
