import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { approachSchema } from './approachSchema';
import { displayGuideSchema } from './displayGuideSchema';
import { glossarySchema } from './glossarySchema';
import { limitTopicSchema } from './limitSchema';
import { navigationDatabaseSchema } from './navigationSchema';
import { panelSchema } from './panelSchema';
import { parseArticle, type Article } from './parseArticle';
import { questionTopicSchema } from './questionSchema';
import * as schemas from './schemas';
import { sightPositionSchema } from './sightPositionSchema';
import { walkthroughSchema } from './walkthroughSchema';
import type { Approach } from '../../src/domain/content/approach';
import type { DisplayGuide } from '../../src/domain/content/displayGuide';
import type { GlossaryTerm } from '../../src/domain/content/glossaryTerm';
import type { LimitTopic } from '../../src/domain/content/limit';
import type { Phase, Source } from '../../src/domain/content/manifest';
import type { AbnormalProcedure, NormalProcedure } from '../../src/domain/content/procedure';
import type { QuestionTopic } from '../../src/domain/content/question';
import type { SightPosition } from '../../src/domain/content/sightPosition';
import type { Walkthrough } from '../../src/domain/content/walkthrough';
import type { Panel } from '../../src/domain/flightDeck/panel';
import type { NavigationDatabase } from '../../src/domain/navigation/navigationDatabase';

export interface ContentFile<Data> {
  /** Relative to the content directory, with forward slashes. */
  filePath: string;
  data: Data;
}

export interface ContentFiles {
  contentVersion: number;
  phases: Phase[];
  sources: Source[];
  pronunciations: Record<string, string>;
  limitFiles: ContentFile<LimitTopic>[];
  normalFiles: ContentFile<NormalProcedure>[];
  abnormalFiles: ContentFile<AbnormalProcedure>[];
  panelFiles: ContentFile<Panel>[];
  displayFiles: ContentFile<DisplayGuide>[];
  walkthroughFiles: ContentFile<Walkthrough>[];
  approachFiles: ContentFile<Approach>[];
  sightFiles: ContentFile<SightPosition>[];
  articleFiles: ContentFile<Article>[];
  glossaryFiles: ContentFile<GlossaryTerm[]>[];
  questionFiles: ContentFile<QuestionTopic>[];
  navigationDatabase: NavigationDatabase;
}

/** Reads every content file. Throws at the first one that does not match its schema. */
export function readContent(contentDirectory = 'content'): ContentFiles {
  function readText(filePath: string): string {
    return readFileSync(path.join(contentDirectory, filePath), 'utf8');
  }

  function listFiles(pattern: string): string[] {
    return globSync(pattern, { cwd: contentDirectory })
      .map((filePath) => filePath.replaceAll(path.sep, '/'))
      .sort();
  }

  function parseFile<Data>(filePath: string, parse: (source: string) => Data): Data {
    try {
      return parse(readText(filePath));
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`Invalid content file "${filePath}":\n${reason}`);
    }
  }

  function readFile<Data>(filePath: string, schema: z.ZodType<Data>): Data {
    return parseFile(filePath, (source) => schema.parse(JSON.parse(source)));
  }

  function readDirectory<Data>(directory: string, schema: z.ZodType<Data>): ContentFile<Data>[] {
    return listFiles(`${directory}/*.json`).map((filePath) => ({
      filePath,
      data: readFile(filePath, schema),
    }));
  }

  return {
    contentVersion: readFile('version.json', schemas.versionSchema).contentVersion,
    phases: readFile('phases.json', schemas.phasesSchema),
    sources: readFile('sources.json', schemas.sourcesSchema),
    pronunciations: readFile('pronunciations.json', schemas.pronunciationsSchema),
    limitFiles: readDirectory('limits', limitTopicSchema),
    normalFiles: readDirectory('normal', schemas.normalProcedureSchema),
    abnormalFiles: readDirectory('abnormal', schemas.abnormalProcedureSchema),
    panelFiles: readDirectory('panels', panelSchema),
    displayFiles: readDirectory('displays', displayGuideSchema),
    walkthroughFiles: readDirectory('walkthroughs', walkthroughSchema),
    approachFiles: readDirectory('approaches', approachSchema),
    sightFiles: readDirectory('sight', sightPositionSchema),
    articleFiles: listFiles('articles/*.md').map((filePath) => ({
      filePath,
      data: parseFile(filePath, (source) =>
        parseArticle(source, (fileName) => readText(`articles/${fileName}`)),
      ),
    })),
    glossaryFiles: readDirectory('glossary', glossarySchema),
    questionFiles: readDirectory('questions', questionTopicSchema),
    navigationDatabase: readFile('navigation/database.json', navigationDatabaseSchema),
  };
}
