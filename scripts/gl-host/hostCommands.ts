import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { HOST_DIRECTORY } from './bundleSceneScript';
import type { HostMode } from './shots';
import type { Size } from '../../src/domain/geometry/rect';
import { PROJECT_ROOT } from '../native/expoCommand';

const ERROR_LINE_COUNT = 20;
const COMMAND_TIMEOUT_MS = 600_000;

/** Returns the end of the command's output if it fails. */
export function findCommandErrors(command: string, args: string[]): Promise<string[]> {
  return new Promise((resolve) => {
    execFile(command, args, { cwd: PROJECT_ROOT, timeout: COMMAND_TIMEOUT_MS }, (error, _stdout, stderr) => {
      if (!error) return resolve([]);
      const lastLines = stderr.trim().split('\n').slice(-ERROR_LINE_COUNT);
      resolve([`${command} ended with ${error.signal ?? error.code}`, ...lastLines]);
    });
  });
}

/** Returns the errors of the build. */
export function buildHost(): Promise<string[]> {
  return findCommandErrors('make', ['-s', '-f', 'scripts/gl-host/Makefile', `-j${availableParallelism()}`]);
}

/** Runs a bundle on a drawing buffer of `size`, and returns its errors. */
export function runHost(
  bundlePath: string,
  mode: HostMode,
  size: Size,
  outputDirectory: string,
): Promise<string[]> {
  const args = [bundlePath, mode, String(size.width), String(size.height), outputDirectory];
  return findCommandErrors(path.join(HOST_DIRECTORY, 'gl-host'), args);
}
