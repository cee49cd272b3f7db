export function findDuplicateErrors(idName: string, ids: string[]): string[] {
  return ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `Duplicate ${idName} "${id}"`);
}

export function findUnknownErrors(idName: string, ids: string[], knownIds: string[]): string[] {
  return ids.filter((id) => !knownIds.includes(id)).map((id) => `Unknown ${idName} "${id}"`);
}
