import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromiumExecutable(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!isExecutable(configuredPath)) {
      throw new Error(`CHROMIUM_PATH "${configuredPath}" is not an executable file`);
    }
    return configuredPath;
  }

  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = [...candidatePaths, ...MACOS_EXECUTABLE_PATHS].find(isExecutable);
  if (!executablePath) {
    throw new Error(
      `Chromium not found: none of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launches the system's Chromium, headless. The caller closes it. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumExecutable(),
    args: ['--disable-background-networking', '--disable-component-update'],
  });
}
