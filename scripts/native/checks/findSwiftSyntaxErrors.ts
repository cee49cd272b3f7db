import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import type { SourceFile } from '../readLocalModules';

registerDynamicLanguage({ swift });

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token, such as a closing brace, by inserting an empty node.
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Checks the syntax only: names and types need the Swift compiler. */
export function findSwiftSyntaxErrors({ path, text }: SourceFile): string[] {
  return findInvalidNodes(parse('swift', text).root()).map(
    (node) => `Swift syntax error at ${path}:${node.range().start.line + 1}`,
  );
}
