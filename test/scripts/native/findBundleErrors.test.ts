import { findBundleErrors } from '../../../scripts/native/checks/findBundleErrors';

const STORE_ADAPTER_PATH = '/src/platform/billing/expoBilling.ts';
const REQUIRED_PATHS = ['/index.ts', STORE_ADAPTER_PATH];
const bytecode = Buffer.from('c61fbc03c103191f62000000', 'hex');

describe('findBundleErrors', () => {
  it('accepts Hermes bytecode built from production sources', () => {
    expect(findBundleErrors({ bytecode, sourcePaths: [...REQUIRED_PATHS, '/src/app/App.tsx'] })).toEqual([]);
  });

  it("accepts a dependency's own dev directory", () => {
    expect(
      findBundleErrors({ bytecode, sourcePaths: [...REQUIRED_PATHS, '/node_modules/expo/dev/log.js'] }),
    ).toEqual([]);
  });

  it.each([
    '/dev/browserSpeech.ts',
    '/dev/createFakeBillingService.ts',
    '/src/platform/fakeStore.ts',
    '/test/fixtures/runs.ts',
    '/node_modules/react-native-web/dist/index.js',
  ])('reports the source %s', (sourcePath) => {
    expect(findBundleErrors({ bytecode, sourcePaths: [...REQUIRED_PATHS, sourcePath] })).toEqual([
      `Source map lists development-only source "${sourcePath}"`,
    ]);
  });

  it('reports a source map without the entry point', () => {
    expect(findBundleErrors({ bytecode, sourcePaths: [STORE_ADAPTER_PATH] })).toEqual([
      'Source map does not list entry point "/index.ts"',
    ]);
  });

  it('reports a source map without the store adapter', () => {
    expect(findBundleErrors({ bytecode, sourcePaths: ['/index.ts'] })).toEqual([
      `Source map does not list store adapter "${STORE_ADAPTER_PATH}"`,
    ]);
  });

  it('reports a plain JavaScript bundle', () => {
    expect(
      findBundleErrors({ bytecode: Buffer.from('var __DEV__=false;'), sourcePaths: REQUIRED_PATHS }),
    ).toEqual(['Bundle is not Hermes bytecode']);
  });
});
