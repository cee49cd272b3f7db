// Usage: npm run test:gl. Renders the scene through expo-gl's C++ into dist/gl/ and checks the pictures.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ACCEPTANCE_CHECKS } from './acceptanceChecks';
import { bundleSceneScript } from './bundleSceneScript';
import { findBlankFrameErrors } from './findBlankFrameErrors';
import { buildHost, findCommandErrors, runHost } from './hostCommands';
import { readPicture, type Picture } from './picture';
import { HOST_MODES, type HostMode, type Shot, SHOT_SIZE, VISITS } from './shots';
import { PROJECT_ROOT } from '../native/expoCommand';
import { runCheck } from '../native/runCheck';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/gl');

async function checkMode(mode: HostMode, bundlePath: string): Promise<boolean> {
  const directory = path.join(OUTPUT_DIRECTORY, mode);
  mkdirSync(directory, { recursive: true });
  const isRendered = await runCheck(`${mode}: no GL error, and dispose deletes every GL object`, () =>
    runHost(bundlePath, mode, SHOT_SIZE, directory),
  );
  if (!isRendered) return false;

  const readShot = ({ name }: Shot): Picture => readPicture(path.join(directory, `${name}.png`));
  const results = [
    await runCheck(`${mode}: no frame is blank`, () =>
      VISITS.flatMap(({ shots }) => shots).flatMap((shot) => findBlankFrameErrors(shot.name, readShot(shot))),
    ),
  ];
  for (const [title, findErrors] of Object.entries(ACCEPTANCE_CHECKS)) {
    results.push(await runCheck(`${mode}: acceptance check 11, ${title}`, () => findErrors(readShot)));
  }
  return !results.includes(false);
}

async function checkPictures(): Promise<boolean> {
  const isHostBuilt = await runCheck('The GL host builds', buildHost);
  if (!isHostBuilt) return false;

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const bundlePath = bundleSceneScript(path.join(__dirname, 'renderShots.ts'));
  const results = await Promise.all(HOST_MODES.map((mode) => checkMode(mode, bundlePath)));
  return !results.includes(false);
}

function checkMemory(): Promise<boolean> {
  const bundlePath = bundleSceneScript(path.join(__dirname, 'checkMemory.ts'));
  return runCheck('Ten visits and ten minutes of frames grow neither memory nor GL objects', () =>
    findCommandErrors(process.execPath, ['--expose-gc', bundlePath]),
  );
}

async function testGl(): Promise<void> {
  const results = await Promise.all([checkPictures(), checkMemory()]);
  if (results.includes(false)) process.exitCode = 1;
}

void testGl();
