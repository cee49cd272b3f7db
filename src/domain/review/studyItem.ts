import type { Limit } from '../content/limit';
import type { ItemStep, Procedure } from '../content/procedure';
import type { Question, QuizCategory } from '../content/question';
import type { SightFrame, SightPosition } from '../content/sightPosition';
import type { Walkthrough, WalkthroughStep } from '../content/walkthrough';
import type { Control, Panel } from '../flightDeck/panel';

interface StudyItemContents {
  question: { question: Question };
  limit: { limit: Limit };
  memory: { procedureId: string };
  control: { panel: Panel; control: Control };
  sight: { position: SightPosition; frame: SightFrame };
  /** These two enter the queue only through a practice error. */
  procedureStep: { procedure: Procedure; step: ItemStep };
  mcduStep: { walkthrough: Walkthrough; step: WalkthroughStep };
}

export type StudyItemType = keyof StudyItemContents;

/** One thing to remember. `link` is the content that teaches it, as `parseContentLink` reads it. */
export type StudyItem<Type extends StudyItemType = StudyItemType> = {
  [Name in Type]: { type: Name; key: string; link: string } & StudyItemContents[Name];
}[Type];

export interface StudyTopic {
  id: string;
  title: string;
  category: QuizCategory;
  /** Undefined for a topic without one guide. */
  link?: string;
  items: StudyItem[];
}

export interface StudyCatalog {
  topics: StudyTopic[];
  /** The items of all topics. */
  items: StudyItem[];
  /** Returns undefined for an item that a content update removed. */
  findItem: (cardKey: string) => StudyItem | undefined;
}
