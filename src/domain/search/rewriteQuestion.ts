/** These apply to a query only. In the content the same phrases keep their literal meaning. */
const QUESTION_RULES: [pattern: RegExp, replacement: string][] = [
  // The pronoun would match the Roman numeral, and with it every title that has a 1.
  [/\b(am|can|do|if|must|should|when|would) +i\b|^i +(?=\w)/gi, ''],
  [/\bhow +fast\b/gi, 'maximum speed'],
  [/\bhow +high\b/gi, 'maximum altitude'],
  [/\bhow +heavy\b/gi, 'maximum weight'],
  // What follows "how fast" and the like: "does it fly", "can the A320 go".
  [/\b(can|does) +(it|an? +\w+|the +\w+) +(be|fly|go)\b/gi, 'operating'],
];

/** Restates an everyday question in the content's words. A query that would become empty is unchanged. */
export function rewriteQuestion(query: string): string {
  const rewrittenQuery = QUESTION_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    query,
  );
  return rewrittenQuery.trim() === '' ? query : rewrittenQuery;
}
