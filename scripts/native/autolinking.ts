import { z } from 'zod';

import type { LinkedModule } from './checks/findAutolinkingErrors';
import { runExpoCommand } from './expoCommand';

const appleModulesSchema = z.object({
  modules: z.array(z.object({ packageName: z.string(), modules: z.array(z.object({ class: z.string() })) })),
});

const androidProjectSchema = z.object({ sourceDir: z.string() });

const androidModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z
        .array(
          androidProjectSchema.extend({ modules: z.array(z.object({ classifier: z.string() })).default([]) }),
        )
        .default([]),
    }),
  ),
});

const reactNativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: androidProjectSchema.nullish() }) }),
  ),
});

function queryAutolinking(
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): unknown {
  return JSON.parse(runExpoCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']));
}

export function getLinkedAppleModules(): LinkedModule[] {
  const { modules } = appleModulesSchema.parse(queryAutolinking('resolve', 'apple'));
  return modules.map((module) => ({
    name: module.packageName,
    classNames: module.modules.map((entry) => entry.class),
  }));
}

export function getLinkedAndroidModules(): LinkedModule[] {
  const { modules } = androidModulesSchema.parse(queryAutolinking('resolve', 'android'));
  return modules.map((module) => ({
    name: module.packageName,
    classNames: module.projects.flatMap((project) => project.modules.map((entry) => entry.classifier)),
  }));
}

/** Returns the Gradle project directories of React Native, the Expo modules and the React Native libraries. */
export function getAndroidLibraryDirectories(): string[] {
  const { modules } = androidModulesSchema.parse(queryAutolinking('resolve', 'android'));
  const { reactNativePath, dependencies } = reactNativeConfigSchema.parse(
    queryAutolinking('react-native-config', 'android'),
  );
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return [`${reactNativePath}/ReactAndroid`, ...projects.map((project) => project.sourceDir)];
}
