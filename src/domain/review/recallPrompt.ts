import { getMemoryLines } from './memoryDrill';
import type { StudyItem } from './studyItem';
import { getQualifiedTitle, type Procedure } from '../content/procedure';
import { getKeyLegend } from '../mcdu/keyNames';

/** A study item as a question that needs no options. Its texts contain limit references. */
export interface RecallPrompt {
  /** What the question is about. */
  context?: string;
  question: string;
  answerLines: string[];
  explanation?: string;
}

export type RecallItem = StudyItem<'question' | 'limit' | 'memory' | 'procedureStep' | 'mcduStep'>;

/** True for an item that can be asked and answered without a picture. */
export function isOralItem(item: StudyItem): item is RecallItem {
  return item.type === 'question'
    ? !item.question.picture
    : ['limit', 'memory', 'procedureStep'].includes(item.type);
}

function formatMemoryLines(procedure: Procedure): string[] {
  return getMemoryLines(procedure.steps).flatMap(({ item, branchLabel }, index, lines) => [
    ...(branchLabel === lines[index - 1]?.branchLabel ? [] : [`${branchLabel ?? 'In every case'}:`]),
    `${item.challenge}: ${item.response}`,
  ]);
}

export function getRecallPrompt(
  item: RecallItem,
  getProcedure: (procedureId: string) => Procedure,
): RecallPrompt {
  switch (item.type) {
    case 'question': {
      const { prompt, answer, explanation } = item.question;
      return { question: prompt, answerLines: [answer], explanation };
    }
    case 'limit':
      return {
        question: `${item.limit.label}?`,
        answerLines: [`{{limit:${item.limit.id}}}`],
        explanation: item.limit.note,
      };
    case 'memory': {
      const procedure = getProcedure(item.procedureId);
      return {
        context: procedure.title,
        question: 'What are the memory items?',
        answerLines: formatMemoryLines(procedure),
      };
    }
    case 'procedureStep': {
      const { challenge, response, explanation } = item.step;
      return {
        context: getQualifiedTitle(item.procedure),
        question: `${challenge}: what do you do, and where?`,
        answerLines: [response],
        explanation,
      };
    }
    case 'mcduStep': {
      const { task, keys, explanation } = item.step;
      const keyTexts = keys.map((token) => (typeof token === 'string' ? getKeyLegend(token) : token.type));
      return {
        context: item.walkthrough.title,
        question: `${task} Which keys?`,
        answerLines: [keyTexts.join(' › ')],
        explanation,
      };
    }
  }
}
