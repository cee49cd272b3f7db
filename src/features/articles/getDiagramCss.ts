import type { Colors } from '../../ui/tokens';

const TONE_COLORS = {
  dark: { green: '#4ADE80', blue: '#60A5FA', yellow: '#FACC15', magenta: '#F0ABFC' },
  light: { green: '#0F7537', blue: '#1D4ED8', yellow: '#7A6200', magenta: '#A21CAF' },
};

/** The classes that an article's SVG uses instead of colours and fonts, so that it follows the theme. */
export function getDiagramCss(colors: Colors, colorScheme: 'dark' | 'light'): string {
  const tones = {
    ...TONE_COLORS[colorScheme],
    accent: colors.accent,
    amber: colors.caution,
    red: colors.warning,
    muted: colors.textSecondary,
  };
  const toneRules = Object.entries(tones).map(([name, color]) => `svg .${name} { --tone: ${color}; }`);
  return `
    ${toneRules.join('\n')}
    svg text { fill: var(--tone, ${colors.text}); font-size: 12px; }
    svg .strong { font-weight: 600; }
    svg .small { font-size: 10.5px; }
    svg .box { fill: ${colors.surfaceRaised}; stroke: var(--tone, ${colors.outline}); stroke-width: 1.25; }
    svg .line { fill: none; stroke: var(--tone, ${colors.outline}); stroke-width: 2; stroke-linejoin: round; }
    svg .thin { stroke-width: 1; }
    svg .dashed { stroke-dasharray: 5 4; }
    svg .solid { fill: var(--tone, ${colors.outline}); }
    svg .area { fill: var(--tone, ${colors.outline}); fill-opacity: 0.16; }
  `;
}
