import { findBundleErrors } from '../../../scripts/native/checks/findBundleErrors';

const bytecode = Buffer.from('c61fbc03c103191f62000000', 'hex');

describe('findBundleErrors', () => {
  it('accepts Hermes bytecode built from production sources', () => {
    expect(findBundleErrors({ bytecode, sourcePaths: ['/index.ts', '/src/app/App.tsx'] })).toEqual([]);
  });

  it("accepts a dependency's own dev directory", () => {
    expect(
      findBundleErrors({ bytecode, sourcePaths: ['/index.ts', '/node_modules/expo/dev/log.js'] }),
    ).toEqual([]);
  });

  it.each([
    '/dev/browserSpeech.ts',
    '/test/fixtures/runs.ts',
    '/node_modules/react-native-web/dist/index.js',
  ])('reports the source %s', (sourcePath) => {
    expect(findBundleErrors({ bytecode, sourcePaths: ['/index.ts', sourcePath] })).toEqual([
      `Source map lists development-only source "${sourcePath}"`,
    ]);
  });

  it('reports a source map without the entry point', () => {
    expect(findBundleErrors({ bytecode, sourcePaths: [] })).toEqual([
      'Source map does not list entry point "/index.ts"',
    ]);
  });

  it('reports a plain JavaScript bundle', () => {
    expect(
      findBundleErrors({ bytecode: Buffer.from('var __DEV__=false;'), sourcePaths: ['/index.ts'] }),
    ).toEqual(['Bundle is not Hermes bytecode']);
  });
});
