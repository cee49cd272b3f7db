import { writeFileSync } from 'node:fs';

import {
  ARTICLES_PATH,
  generateArticlesSource,
  generateManifestSource,
  MANIFEST_PATH,
} from './generateManifestSource';
import { readContent } from './readContent';

const content = readContent();
writeFileSync(MANIFEST_PATH, generateManifestSource(content));
writeFileSync(ARTICLES_PATH, generateArticlesSource(content));
