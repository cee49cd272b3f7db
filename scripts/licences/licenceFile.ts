import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createLicenceCatalog } from './createLicenceCatalog';

export const LICENCE_FILE_PATH = 'src/features/about/licences.generated.json';

function formatLicenceFile(projectRoot: string, sourcePaths: string[]): string {
  return `${JSON.stringify(createLicenceCatalog(projectRoot, sourcePaths))}\n`;
}

export function writeLicenceFile(projectRoot: string, sourcePaths: string[]): void {
  writeFileSync(path.join(projectRoot, LICENCE_FILE_PATH), formatLicenceFile(projectRoot, sourcePaths));
}

/** `sourcePaths` are the files that ship on either platform. */
export function findLicenceErrors(projectRoot: string, sourcePaths: string[]): string[] {
  const committedText = readFileSync(path.join(projectRoot, LICENCE_FILE_PATH), 'utf8');
  return committedText === formatLicenceFile(projectRoot, sourcePaths)
    ? []
    : [`${LICENCE_FILE_PATH} is stale: run "npm run licences"`];
}
