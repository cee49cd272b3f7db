import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLicenceCatalog } from '../../../scripts/licences/createLicenceCatalog';
import {
  findLicenceErrors,
  LICENCE_FILE_PATH,
  writeLicenceFile,
} from '../../../scripts/licences/licenceFile';

const ALPHA_SOURCE = '/node_modules/alpha/index.js';
const BRAVO_SOURCE = '/node_modules/alpha/node_modules/@scope/bravo/lib/index.js';
let projectRoot;

function writePackage(directory, name, licenceText) {
  const packageDirectory = path.join(projectRoot, directory, name);
  mkdirSync(packageDirectory, { recursive: true });
  writeFileSync(path.join(packageDirectory, 'package.json'), JSON.stringify({ name, license: 'MIT' }));
  if (licenceText) writeFileSync(path.join(packageDirectory, 'LICENSE'), licenceText);
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'a320-licences-'));
  mkdirSync(path.join(projectRoot, path.dirname(LICENCE_FILE_PATH)), { recursive: true });
  writePackage('node_modules', 'alpha', 'Copyright Alpha\n\nPermission is\ngranted.\n');
  writePackage(
    'node_modules/alpha/node_modules',
    '@scope/bravo',
    'Copyright Bravo\r\n\r\nPermission\r\nis granted.',
  );
  writePackage('node_modules', 'unlicensed');
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

describe('createLicenceCatalog', () => {
  it('lists only the packages that have a bundled file', () => {
    const { packages } = createLicenceCatalog(projectRoot, ['/src/app/App.tsx', BRAVO_SOURCE]);
    expect(packages.map(({ name }) => name)).toEqual(['@scope/bravo']);
  });

  it('stores a shared paragraph once, however it is wrapped', () => {
    const { paragraphs } = createLicenceCatalog(projectRoot, [ALPHA_SOURCE, BRAVO_SOURCE]);
    expect(paragraphs).toEqual(['Copyright Bravo', 'Permission is granted.', 'Copyright Alpha']);
  });

  it('rejects a bundled package without a licence file', () => {
    expect(() => createLicenceCatalog(projectRoot, ['/node_modules/unlicensed/index.js'])).toThrow(
      '"unlicensed"',
    );
  });
});

describe('findLicenceErrors', () => {
  it('accepts a file that was written for the same packages in another order', () => {
    writeLicenceFile(projectRoot, [ALPHA_SOURCE, BRAVO_SOURCE]);
    expect(findLicenceErrors(projectRoot, [BRAVO_SOURCE, ALPHA_SOURCE])).toEqual([]);
  });

  it('reports a file that lacks a bundled package', () => {
    writeLicenceFile(projectRoot, [ALPHA_SOURCE]);
    expect(findLicenceErrors(projectRoot, [ALPHA_SOURCE, BRAVO_SOURCE])).toEqual([
      expect.stringContaining('stale'),
    ]);
  });
});
