import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Bundle } from './checks/findBundleErrors';
import { runExpoCommand } from './expoCommand';
import { FONT_PATHS } from '../../plugins/withEmbeddedFonts';

type Platform = 'ios' | 'android';

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const indexMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the path of the exported bundle. */
function runExport(platform: Platform, outputDirectory: string, flags: string[] = []): string {
  runExpoCommand('expo', [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...flags,
  ]);

  const metadata = metadataSchema.parse(readJsonFile(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = metadata.fileMetadata[platform]?.bundle;
  if (!bundlePath) throw new Error(`metadata.json lists no bundle for platform "${platform}"`);
  return path.join(outputDirectory, bundlePath);
}

/** Returns the files that ship in the app: those of `bundles`, and the embedded fonts. */
export function getShippedPaths(bundles: Bundle[]): string[] {
  return [...bundles.flatMap((bundle) => bundle.sourcePaths), ...Object.values(FONT_PATHS)];
}

/** Exports the production bundle for `platform` to `outputDirectory`, and reads it. */
export function exportBundle(platform: Platform, outputDirectory: string): Bundle {
  const bytecodePath = runExport(platform, path.join(outputDirectory, 'bytecode'));
  // The bytecode's source map omits JSON and asset modules. The JavaScript bundle's map lists every module.
  const javaScriptPath = runExport(platform, path.join(outputDirectory, 'javascript'), [
    '--no-bytecode',
    '--no-minify',
  ]);
  const { sections } = indexMapSchema.parse(readJsonFile(`${javaScriptPath}.map`));

  return {
    bytecode: readFileSync(bytecodePath),
    sourcePaths: sections.flatMap((section) => section.map.sources),
  };
}
