import type { LocalModule } from '../readLocalModules';

export interface AppleModule {
  name: string;
  classNames: string[];
}

export function findAppleAutolinkingErrors(
  { name, swiftFiles }: LocalModule,
  linkedModules: AppleModule[],
): string[] {
  if (swiftFiles.length === 0) return [];

  const classNames = linkedModules.find((module) => module.name === name)?.classNames ?? [];
  if (classNames.length === 0) return [`Local module "${name}" is not autolinked on iOS`];

  return classNames
    .filter((className) => !swiftFiles.some(({ text }) => new RegExp(`\\bclass ${className}\\b`).test(text)))
    .map(
      (className) => `Local module "${name}" registers class "${className}", which no Swift file declares`,
    );
}

export function findAndroidAutolinkingErrors(
  { name, hasAndroidProject }: LocalModule,
  linkedModuleNames: string[],
): string[] {
  if (!hasAndroidProject || linkedModuleNames.includes(name)) return [];
  return [`Local module "${name}" is not autolinked on Android`];
}
