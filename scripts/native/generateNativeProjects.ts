import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCommand } from './expoCommand';

const EXCLUDED_ROOT_ENTRIES = ['.expo', '.git', 'android', 'dist', 'ios', 'node_modules'];

/** Copies the project to `outputDirectory` and runs prebuild there, because prebuild edits the project. */
export function generateNativeProjects(outputDirectory: string): void {
  cpSync(PROJECT_ROOT, outputDirectory, {
    recursive: true,
    filter: (sourcePath) => !EXCLUDED_ROOT_ENTRIES.includes(path.relative(PROJECT_ROOT, sourcePath)),
  });
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoCommand('expo', ['prebuild', '--no-install'], outputDirectory);
}
