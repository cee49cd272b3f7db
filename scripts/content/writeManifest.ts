import { writeFileSync } from 'node:fs';

import { generateManifestSource, MANIFEST_PATH } from './generateManifestSource';
import { readContent } from './readContent';

writeFileSync(MANIFEST_PATH, generateManifestSource(readContent()));
