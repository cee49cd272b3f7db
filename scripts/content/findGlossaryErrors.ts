import { findLinkErrors } from './findLinkErrors';
import { findTextErrors, type TextField } from './findTextErrors';
import { findDuplicateErrors } from './idErrors';
import type { ContentLibrary } from '../../src/content/createContentLibrary';

export function findGlossaryErrors(library: ContentLibrary): string[] {
  const terms = library.getGlossary();
  return [
    ...findDuplicateErrors(
      'termId',
      terms.map(({ id }) => id),
    ),
    ...findDuplicateErrors(
      'term',
      terms.flatMap(({ term, aliases = [] }) => [term, ...aliases]),
    ),
    ...findLinkErrors(
      terms.flatMap(({ link }) => link ?? []),
      library,
    ),
    ...findTextErrors(
      terms.map(({ definition }): TextField => [definition, 240]),
      library.getLimit,
    ),
  ];
}
