import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import type { SourceFile } from '../readLocalModules';

registerDynamicLanguage({ kotlin, swift });

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token, such as a closing brace, by inserting an empty node.
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Checks the syntax only: names and types need a compiler. */
export function findSyntaxErrors({ path, text }: SourceFile): string[] {
  const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
  return findInvalidNodes(parse(language, text).root()).map(
    (node) => `Syntax error at ${path}:${node.range().start.line + 1}`,
  );
}
