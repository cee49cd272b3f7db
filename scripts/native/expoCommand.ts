import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the command's stdout. Throws an error with its output if it fails. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  args: string[],
  workingDirectory: string = PROJECT_ROOT,
): string {
  const { error, status, stdout, stderr } = spawnSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin', command),
    args,
    {
      cwd: workingDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with status ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
