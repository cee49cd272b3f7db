// Checks the production bundles and the generated native projects. See docs/release.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getLinkedAndroidModules, getLinkedAppleModules } from './autolinking';
import { findAndroidBackupErrors } from './checks/findAndroidBackupErrors';
import { findAndroidPermissionErrors } from './checks/findAndroidPermissionErrors';
import { findAutolinkingErrors } from './checks/findAutolinkingErrors';
import { findBundleErrors, type Bundle } from './checks/findBundleErrors';
import { findConfigChangeErrors } from './checks/findConfigChangeErrors';
import { findIosPermissionErrors } from './checks/findIosPermissionErrors';
import { findPrivacyManifestErrors } from './checks/findPrivacyManifestErrors';
import { findSyntaxErrors } from './checks/findSyntaxErrors';
import { PROJECT_ROOT } from './expoCommand';
import { exportBundle, getShippedPaths } from './exportBundle';
import { generateNativeProjects } from './generateNativeProjects';
import { readAndroidProject } from './readAndroidProject';
import { readIosProject } from './readIosProject';
import { readLocalModules } from './readLocalModules';
import { runCheck } from './runCheck';
import { findLicenceErrors } from '../licences/licenceFile';
import { findFontErrors } from './checks/findFontErrors';

async function checkBundles(outputDirectory: string): Promise<boolean[]> {
  const bundles: Bundle[] = [];

  function checkBundle(platform: 'ios' | 'android'): string[] {
    const bundle = exportBundle(platform, path.join(outputDirectory, platform));
    bundles.push(bundle);
    return findBundleErrors(bundle);
  }

  return [
    await runCheck('iOS Hermes bundle builds without development code', () => checkBundle('ios')),
    await runCheck('Android Hermes bundle builds without development code', () => checkBundle('android')),
    await runCheck('The About screen lists the licence of every bundled package', () =>
      findLicenceErrors(PROJECT_ROOT, getShippedPaths(bundles)),
    ),
  ];
}

async function checkNativeProjects(prebuildDirectory: string): Promise<boolean[]> {
  const isGenerated = await runCheck('Prebuild generates both native projects', () => {
    generateNativeProjects(prebuildDirectory);
    return [];
  });
  if (!isGenerated) return [false];

  const android = await readAndroidProject(prebuildDirectory);
  const ios = readIosProject(prebuildDirectory);
  return [
    await runCheck('Android backup and device transfer are off', () =>
      findAndroidBackupErrors(android.mainManifest, android.dataExtractionRules),
    ),
    await runCheck('Android release permissions are on the allowlist', () =>
      findAndroidPermissionErrors(android),
    ),
    await runCheck('A controller connection does not recreate the Android activity', () =>
      findConfigChangeErrors(android.mainManifest),
    ),
    await runCheck('Both projects embed every font', () =>
      findFontErrors(ios.infoPlist, android.mainApplication),
    ),
    await runCheck('iOS release usage descriptions are on the allowlist', () =>
      findIosPermissionErrors(ios.infoPlist, ios.xcodeProject),
    ),
    await runCheck('iOS privacy manifest declares no tracking and no collected data', () =>
      findPrivacyManifestErrors(ios.privacyManifest),
    ),
  ];
}

async function checkLocalModules(): Promise<boolean[]> {
  const localModules = readLocalModules();
  const appleModules = getLinkedAppleModules();
  const androidModules = getLinkedAndroidModules();
  return [
    await runCheck('Local modules are autolinked', () =>
      localModules.flatMap((module) => [
        ...findAutolinkingErrors(module, 'ios', appleModules),
        ...findAutolinkingErrors(module, 'android', androidModules),
      ]),
    ),
    await runCheck('Local Swift and Kotlin files have valid syntax', () =>
      localModules
        .flatMap(({ sourceFiles }) => [...sourceFiles.ios, ...sourceFiles.android])
        .flatMap(findSyntaxErrors),
    ),
  ];
}

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  try {
    const results = [
      ...(await checkBundles(path.join(temporaryDirectory, 'bundles'))),
      ...(await checkNativeProjects(path.join(temporaryDirectory, 'prebuild'))),
      ...(await checkLocalModules()),
    ];
    if (results.includes(false)) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

void checkNative();
