import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  parseAndroidManifest,
  parseDataExtractionRules,
  type AndroidManifest,
  type DataExtractionRules,
} from './androidXml';
import { getAndroidLibraryDirectories } from './autolinking';

export interface AndroidProject {
  mainManifest: AndroidManifest;
  releaseManifest: AndroidManifest | undefined;
  libraryManifests: AndroidManifest[];
  /** The text of MainApplication.kt. */
  mainApplication: string;
  /** The resource that the main manifest's `android:dataExtractionRules` refers to. */
  dataExtractionRules: DataExtractionRules | undefined;
}

function readManifests(directory: string, pattern: string): Promise<AndroidManifest[]> {
  const filePaths = globSync(pattern, { cwd: directory }).map((filePath) => path.join(directory, filePath));
  return Promise.all(filePaths.map((filePath) => parseAndroidManifest(readFileSync(filePath, 'utf8'))));
}

async function readDataExtractionRules(
  appDirectory: string,
  manifest: AndroidManifest,
): Promise<DataExtractionRules | undefined> {
  const resourceName = manifest.application['android:dataExtractionRules']?.replace('@xml/', '');
  if (!resourceName) return undefined;
  return parseDataExtractionRules(
    readFileSync(path.join(appDirectory, `src/main/res/xml/${resourceName}.xml`), 'utf8'),
  );
}

export async function readAndroidProject(prebuildDirectory: string): Promise<AndroidProject> {
  const appDirectory = path.join(prebuildDirectory, 'android/app');
  const [mainManifest] = await readManifests(appDirectory, 'src/main/AndroidManifest.xml');
  if (!mainManifest) throw new Error(`No main AndroidManifest.xml in "${appDirectory}"`);

  const [releaseManifest] = await readManifests(appDirectory, 'src/release/AndroidManifest.xml');
  // Some React Native libraries select AndroidManifestNew.xml in their Gradle file.
  const libraryManifests = await Promise.all(
    getAndroidLibraryDirectories().map((directory) =>
      readManifests(directory, 'src/{main,release}/AndroidManifest*.xml'),
    ),
  );
  return {
    mainManifest,
    releaseManifest,
    libraryManifests: libraryManifests.flat(),
    mainApplication: globSync(path.join(appDirectory, 'src/main/**/MainApplication.kt'))
      .map((filePath) => readFileSync(filePath, 'utf8'))
      .join(''),
    dataExtractionRules: await readDataExtractionRules(appDirectory, mainManifest),
  };
}
