/** A diagram is inlined in the page, so it may hold shapes and text only. */
const ALLOWED_ELEMENTS = [
  'svg',
  'g',
  'path',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'text',
  'tspan',
];

const FORBIDDEN_PATTERNS = {
  'Event handler': /\son\w+\s*=/i,
  'External reference': /\b(?:href|src)\s*=|url\(|@import/i,
  'Fixed colour or inline style': /\s(?:fill|stroke|color)\s*=\s*(?!["']none["'])\S+|\sstyle\s*=/i,
};

export function findDiagramErrors(fileName: string, source: string): string[] {
  const elementNames = new Set([...source.matchAll(/<([a-z][^\s/>]*)/gi)].map(([, name = '']) => name));
  const errors = [
    ...(/^\s*<svg\b[^>]*\sviewBox=/.test(source) ? [] : ['No root svg element with a viewBox']),
    ...[...elementNames]
      .filter((name) => !ALLOWED_ELEMENTS.includes(name))
      .map((name) => `Forbidden element "${name}"`),
    ...Object.entries(FORBIDDEN_PATTERNS).flatMap(([description, pattern]) => {
      const match = pattern.exec(source);
      return match ? `${description} "${match[0].trim()}"` : [];
    }),
  ];
  return errors.map((error) => `${error} in diagram "${fileName}"`);
}
