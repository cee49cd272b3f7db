// Usage: npx tsx scripts/content/writeArticleFonts.ts
// Needs pyftsubset (pip install fonttools brotli). Run it again only when a typeface changes.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_PATH = 'assets/fonts/articleFonts.generated.json';
/** Latin-1, alpha, delta, dashes and quotation marks, arrows, minus, and comparison signs. */
const TEXT_RANGES = '20-7E,A0-FF,394,3B1,2013-2026,2190-2193,2212,2248,2264-2265';
/** Letters, digits, space, "+", "-" and "/". B612 Mono's punctuation leaves gaps, so it falls back to Inter. */
const LABEL_RANGES = '20,2B,2D,2F-39,41-5A,61-7A';

function createSubsetBase64(fontPath: string, unicodeRanges: string): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'a320-font-'));
  const outputPath = path.join(outputDirectory, 'subset.woff2');
  execFileSync('pyftsubset', [
    `node_modules/@expo-google-fonts/${fontPath}`,
    `--unicodes=${unicodeRanges}`,
    '--flavor=woff2',
    '--no-hinting',
    `--output-file=${outputPath}`,
  ]);
  const subsetBase64 = readFileSync(outputPath, 'base64');
  rmSync(outputDirectory, { recursive: true });
  return subsetBase64;
}

const fonts = {
  regular: createSubsetBase64('inter/400Regular/Inter_400Regular.ttf', TEXT_RANGES),
  semibold: createSubsetBase64('inter/600SemiBold/Inter_600SemiBold.ttf', TEXT_RANGES),
  mono: createSubsetBase64('b612-mono/400Regular/B612Mono_400Regular.ttf', LABEL_RANGES),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(fonts, null, 1)}\n`);
