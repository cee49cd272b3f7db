export interface Bundle {
  bytecode: Buffer;
  /** The source map's `sources`. A file's path is relative to the project root and starts with a slash. */
  sourcePaths: string[];
}

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const ENTRY_PATH = '/index.ts';
const STORE_ADAPTER_PATH = '/src/platform/billing/expoBilling.ts';
const FORBIDDEN_SOURCE_PATH = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;
/** Finds a test double in any directory of the project's own code. */
const FAKE_SOURCE_PATH = /^\/(?!node_modules\/|content\/).*(fake|mock|stub)[^/]*\.[jt]sx?$/i;

export function findBundleErrors({ bytecode, sourcePaths }: Bundle): string[] {
  const errors = sourcePaths
    .filter((sourcePath) => FORBIDDEN_SOURCE_PATH.test(sourcePath) || FAKE_SOURCE_PATH.test(sourcePath))
    .map((sourcePath) => `Source map lists development-only source "${sourcePath}"`);

  // Also detects a change in the path format, after which FORBIDDEN_SOURCE_PATH would match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) errors.push(`Source map does not list entry point "${ENTRY_PATH}"`);
  if (!sourcePaths.includes(STORE_ADAPTER_PATH))
    errors.push(`Source map does not list store adapter "${STORE_ADAPTER_PATH}"`);
  if (bytecode.toString('hex', 0, 8) !== HERMES_MAGIC_HEX) errors.push('Bundle is not Hermes bytecode');
  return errors;
}
