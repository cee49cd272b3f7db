import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { approachSchema } from './approachSchema';
import { displayGuideSchema } from './displayGuideSchema';
import { navigationDatabaseSchema } from './navigationSchema';
import { panelSchema } from './panelSchema';
import * as schemas from './schemas';
import { walkthroughSchema } from './walkthroughSchema';
import type { Approach } from '../../src/domain/content/approach';
import type { DisplayGuide } from '../../src/domain/content/displayGuide';
import type { Limit } from '../../src/domain/content/limit';
import type { Phase } from '../../src/domain/content/manifest';
import type { AbnormalProcedure, NormalProcedure } from '../../src/domain/content/procedure';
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
  sourceIds: string[];
  pronunciations: Record<string, string>;
  limitFiles: ContentFile<Limit[]>[];
  normalFiles: ContentFile<NormalProcedure>[];
  abnormalFiles: ContentFile<AbnormalProcedure>[];
  panelFiles: ContentFile<Panel>[];
  displayFiles: ContentFile<DisplayGuide>[];
  walkthroughFiles: ContentFile<Walkthrough>[];
  approachFiles: ContentFile<Approach>[];
  navigationDatabase: NavigationDatabase;
}

/** Reads every content file. Throws at the first one that does not match its schema. */
export function readContent(contentDirectory = 'content'): ContentFiles {
  function readFile<Data>(filePath: string, schema: z.ZodType<Data>): Data {
    try {
      return schema.parse(JSON.parse(readFileSync(path.join(contentDirectory, filePath), 'utf8')));
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`Invalid content file "${filePath}":\n${reason}`);
    }
  }

  function readDirectory<Data>(directory: string, schema: z.ZodType<Data>): ContentFile<Data>[] {
    return readdirSync(path.join(contentDirectory, directory))
      .filter((fileName) => fileName.endsWith('.json'))
      .sort()
      .map((fileName) => `${directory}/${fileName}`)
      .map((filePath) => ({ filePath, data: readFile(filePath, schema) }));
  }

  return {
    contentVersion: readFile('version.json', schemas.versionSchema).contentVersion,
    phases: readFile('phases.json', schemas.phasesSchema),
    sourceIds: readFile('sources.json', schemas.sourcesSchema).map((source) => source.id),
    pronunciations: readFile('pronunciations.json', schemas.pronunciationsSchema),
    limitFiles: readDirectory('limits', schemas.limitsSchema),
    normalFiles: readDirectory('normal', schemas.normalProcedureSchema),
    abnormalFiles: readDirectory('abnormal', schemas.abnormalProcedureSchema),
    panelFiles: readDirectory('panels', panelSchema),
    displayFiles: readDirectory('displays', displayGuideSchema),
    walkthroughFiles: readDirectory('walkthroughs', walkthroughSchema),
    approachFiles: readDirectory('approaches', approachSchema),
    navigationDatabase: readFile('navigation/database.json', navigationDatabaseSchema),
  };
}
