import { writeFileSync } from 'node:fs';

import { createContentIndex, SEARCH_INDEX_PATH } from './createContentIndex';
import { createManifestFromFiles } from './createManifestFromFiles';
import { readContent } from './readContent';
import { createContentLibrary } from '../../src/content/createContentLibrary';

const library = createContentLibrary(createManifestFromFiles(readContent()));
writeFileSync(SEARCH_INDEX_PATH, `${JSON.stringify(createContentIndex(library))}\n`);
