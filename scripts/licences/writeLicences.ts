// Usage: npm run licences
// Exports both production bundles, and writes the licences of the packages in them for the About screen.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeLicenceFile } from './licenceFile';
import { PROJECT_ROOT } from '../native/expoCommand';
import { exportBundle, getShippedPaths } from '../native/exportBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'licences-'));
try {
  const bundles = (['ios', 'android'] as const).map((platform) =>
    exportBundle(platform, path.join(outputDirectory, platform)),
  );
  writeLicenceFile(PROJECT_ROOT, getShippedPaths(bundles));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
