import { buildSync } from 'esbuild';
import path from 'node:path';

import { readTextureSources } from './textureSources';
import { PROJECT_ROOT } from '../native/expoCommand';

export const HOST_DIRECTORY = path.join(PROJECT_ROOT, 'dist/gl-host');

/** Bundles a script that uses buildWholeScene.ts, and returns the path of the bundle. */
export function bundleSceneScript(entryPath: string): string {
  const outfile = path.join(HOST_DIRECTORY, `${path.basename(entryPath, '.ts')}.js`);
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    format: 'iife',
    external: ['node:*'],
    define: { TEXTURE_SOURCES: JSON.stringify(readTextureSources()) },
  });
  return outfile;
}
