import plist from '@expo/plist';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type PropertyList = Record<string, unknown>;

export interface IosProject {
  infoPlist: PropertyList;
  privacyManifest: PropertyList | undefined;
  /** The text of project.pbxproj. */
  xcodeProject: string;
}

function readFirstMatch(directory: string, pattern: string): string | undefined {
  const [filePath] = globSync(pattern, { cwd: directory });
  return filePath && readFileSync(path.join(directory, filePath), 'utf8');
}

export function readIosProject(prebuildDirectory: string): IosProject {
  const iosDirectory = path.join(prebuildDirectory, 'ios');
  const infoPlistXml = readFirstMatch(iosDirectory, '*/Info.plist');
  const privacyManifestXml = readFirstMatch(iosDirectory, '*/PrivacyInfo.xcprivacy');
  const xcodeProject = readFirstMatch(iosDirectory, '*.xcodeproj/project.pbxproj');
  if (!infoPlistXml || !xcodeProject)
    throw new Error(`No Info.plist or project.pbxproj in "${iosDirectory}"`);

  return {
    infoPlist: plist.parse(infoPlistXml),
    privacyManifest: privacyManifestXml ? plist.parse(privacyManifestXml) : undefined,
    xcodeProject,
  };
}
