import { existsSync, globSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCommand';

export interface SourceFile {
  path: string;
  text: string;
}

export interface LocalModule {
  name: string;
  swiftFiles: SourceFile[];
  hasAndroidProject: boolean;
}

function readLocalModule(name: string): LocalModule {
  const swiftPaths = globSync(`modules/${name}/**/*.swift`, { cwd: PROJECT_ROOT });
  return {
    name,
    swiftFiles: swiftPaths.map((filePath) => ({
      path: filePath,
      text: readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'),
    })),
    hasAndroidProject: existsSync(path.join(PROJECT_ROOT, 'modules', name, 'android')),
  };
}

/** Reads each directory of modules/ without its expo-module.config.json, which is what autolinking reads. */
export function readLocalModules(): LocalModule[] {
  return readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => readLocalModule(entry.name));
}
