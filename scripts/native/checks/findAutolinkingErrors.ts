import type { LocalModule, SourceFile } from '../readLocalModules';

export interface LinkedModule {
  name: string;
  /** Qualified by their package on Android. */
  classNames: string[];
}

function isClassDeclared(qualifiedName: string, { text }: SourceFile): boolean {
  const packageParts = qualifiedName.split('.');
  const className = packageParts.pop();
  const isInPackage = packageParts.length === 0 || text.includes(`package ${packageParts.join('.')}\n`);
  return isInPackage && new RegExp(`\\bclass ${className}\\b`).test(text);
}

export function findAutolinkingErrors(
  { name, sourceFiles }: LocalModule,
  platform: keyof LocalModule['sourceFiles'],
  linkedModules: LinkedModule[],
): string[] {
  const files = sourceFiles[platform];
  if (files.length === 0) return [];

  const classNames = linkedModules.find((module) => module.name === name)?.classNames ?? [];
  if (classNames.length === 0) return [`Local module "${name}" is not autolinked on ${platform}`];

  return classNames
    .filter((className) => !files.some((file) => isClassDeclared(className, file)))
    .map(
      (className) =>
        `Local module "${name}" registers class "${className}", which no ${platform} file declares`,
    );
}
