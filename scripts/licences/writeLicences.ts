// Usage: npm run licences
// Exports both production bundles, and writes the licences of the packages in them for the About screen.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeLicenceFile } from './licenceFile';
import { PROJECT_ROOT } from '../native/expoCommand';
import { exportBundle } from '../native/exportBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'licences-'));
try {
  const sourcePaths = (['ios', 'android'] as const).flatMap(
    (platform) => exportBundle(platform, path.join(outputDirectory, platform)).sourcePaths,
  );
  writeLicenceFile(PROJECT_ROOT, sourcePaths);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
