import { globSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCommand';

export interface SourceFile {
  path: string;
  text: string;
}

export interface LocalModule {
  name: string;
  sourceFiles: Record<'ios' | 'android', SourceFile[]>;
}

function readSourceFiles(pattern: string): SourceFile[] {
  return globSync(pattern, { cwd: PROJECT_ROOT }).map((filePath) => ({
    path: filePath,
    text: readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'),
  }));
}

function readLocalModule(name: string): LocalModule {
  return {
    name,
    sourceFiles: {
      ios: readSourceFiles(`modules/${name}/**/*.swift`),
      android: readSourceFiles(`modules/${name}/android/src/**/*.kt`),
    },
  };
}

/** Reads each directory of modules/ without its expo-module.config.json, which is what autolinking reads. */
export function readLocalModules(): LocalModule[] {
  return readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => readLocalModule(entry.name));
}
