import { getDiagramCss } from './getDiagramCss';
import fonts from '../../../assets/fonts/articleFonts.generated.json';
import type { Theme } from '../../ui/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';

const MAX_DIAGRAM_WIDTH = 480;
const MIN_TABLE_WIDTH_EM = 17;

/** A web view cannot use the fonts that the app has loaded, so the page embeds subsets of them. */
function getFontFace(family: string, weight: number, base64: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/woff2;base64,${base64}); }`;
}

export function getArticleCss({ colors, colorScheme, typography }: Theme): string {
  const { body, caption, heading, label, title } = typography;
  const { xs, sm, md, lg, xl, xxl } = SPACING;
  const card = `margin: ${lg}px 0; border-radius: ${RADIUS.lg}px; background: ${colors.surface};`;
  return `
    ${getFontFace('Inter', 400, fonts.regular)}
    ${getFontFace('Inter', 600, fonts.semibold)}
    ${getFontFace('B612Mono', 400, fonts.mono)}
    * { box-sizing: border-box; }
    html { color-scheme: ${colorScheme}; background: ${colors.background}; -webkit-text-size-adjust: none; }
    body {
      max-width: ${MAX_CONTENT_WIDTH}px; margin: 0 auto; padding: 0 ${lg}px ${2 * xxl}px; color: ${colors.text};
      font: ${body.fontSize}px / 1.6 Inter, system-ui, sans-serif; overflow-wrap: break-word;
      -webkit-font-smoothing: antialiased; -webkit-tap-highlight-color: ${colors.accent}33;
    }
    h2, h3, strong, th { font-weight: 600; }
    h2 {
      margin: ${xxl}px 0 ${sm}px; scroll-margin-top: ${md}px;
      font-size: ${title.fontSize}px; line-height: ${title.lineHeight}px; letter-spacing: -0.3px;
    }
    h3 { margin: ${xl}px 0 ${xs}px; font-size: ${heading.fontSize}px; line-height: ${heading.lineHeight}px; }
    p, ul, ol { margin: 0 0 ${md}px; }
    ul, ol { padding-left: 1.4em; }
    li { margin-bottom: ${sm}px; }
    li::marker { color: ${colors.textSecondary}; }
    a {
      color: ${colors.accent}; text-decoration-color: ${colors.accent}66; text-decoration-thickness: 1px;
      text-underline-offset: 0.2em; -webkit-touch-callout: none;
    }
    a.term { color: inherit; text-decoration-style: dotted; text-decoration-color: ${colors.textSecondary}; }
    /* Inline padding enlarges the touch target without moving the line. */
    main p a, main li a, td a { padding: 0.3em 0; }
    code {
      padding: 0.1em 0.3em; border-radius: ${xs}px; background: ${colors.surfaceRaised};
      font: 0.87em B612Mono, Inter, monospace; word-spacing: -0.2em;
      -webkit-box-decoration-break: clone; box-decoration-break: clone;
    }
    blockquote { ${card} padding: ${md}px ${lg}px; background: ${colors.accentTint}; }
    blockquote p:last-child { margin: 0; }
    .label, th, blockquote::before {
      display: block; margin: 0 0 ${xs}px; color: ${colors.textSecondary}; text-transform: uppercase;
      font-size: ${label.fontSize}px; font-weight: 600; line-height: ${label.lineHeight}px; letter-spacing: 0.8px;
    }
    blockquote::before { content: 'Tip'; color: ${colors.accent}; }
    .summary { color: ${colors.textSecondary}; }
    .summary span { white-space: nowrap; }
    .diagram { ${card} display: block; padding: ${lg}px ${sm}px; }
    .diagram svg { display: block; width: 100%; max-width: ${MAX_DIAGRAM_WIDTH}px; margin: auto; overflow: visible; }
    .table { ${card} overflow-x: auto; padding: 0 ${sm}px; }
    table { width: 100%; border-collapse: collapse; font-size: ${caption.fontSize + 1}px; line-height: 1.45; }
    th, td { display: table-cell; padding: ${md}px ${sm}px; text-align: left; vertical-align: top; }
    td { border-top: 1px solid ${colors.border}; }
    /* With few words to a line, a row's cells stand one above the other. */
    @media (max-width: ${MIN_TABLE_WIDTH_EM * body.fontSize}px) {
      tr { display: block; padding: ${md}px 0; }
      tbody tr { border-top: 1px solid ${colors.border}; }
      th, td { display: block; margin: 0; padding: 0 ${sm}px; border: 0; }
      td:first-child { font-weight: 600; }
    }
    nav { ${card} padding: ${lg}px ${lg}px ${xs}px; }
    nav ol { margin: 0; padding: 0; list-style: none; counter-reset: section; columns: 18em; }
    nav li { margin: 0; break-inside: avoid; }
    main nav a {
      display: flex; align-items: center; min-height: ${TOUCH_TARGET_SIZE}px; padding: ${xs}px 0;
      color: ${colors.text}; font-weight: 600; line-height: 1.3; text-decoration: none;
    }
    nav a::before {
      flex: 0 0 2em; counter-increment: section; content: counter(section);
      color: ${colors.accent}; font: 1em B612Mono, monospace;
    }
    footer {
      margin-top: ${xxl}px; padding-top: ${lg}px; border-top: 1px solid ${colors.border};
      color: ${colors.textSecondary}; font-size: ${caption.fontSize}px; line-height: ${caption.lineHeight}px;
    }
    footer ul { margin-top: ${md}px; padding: 0; list-style: none; color: ${colors.text}; }
    footer small { display: block; color: ${colors.textSecondary}; font-size: inherit; }
    ${getDiagramCss(colors, colorScheme)}
  `;
}
