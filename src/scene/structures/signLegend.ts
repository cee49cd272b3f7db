import { CAP_HEIGHT_RATIO, getGlyphAdvance } from './glyphAtlas';
import type { SignSegment } from '../../domain/airport/airport';

export interface LegendGlyph {
  glyph: string;
  kind: SignSegment['kind'];
  /** In heights of the sign's face. */
  width: number;
}

function getSegmentText({ text, arrow }: SignSegment): string {
  if (!arrow) return text;
  return { left: `←${text}`, aheadLeft: `↖${text}`, right: `${text}→`, aheadRight: `${text}↗` }[arrow];
}

/** Returns the glyphs of a sign from its reader's left to right, with a space at both ends of each segment. */
export function layOutLegend(segments: SignSegment[]): LegendGlyph[] {
  return segments.flatMap((segment) =>
    [...` ${getSegmentText(segment)} `].map((glyph) => ({
      glyph,
      kind: segment.kind,
      width: getGlyphAdvance(glyph) * CAP_HEIGHT_RATIO,
    })),
  );
}

export function calculateLegendWidthM(segments: SignSegment[], heightM: number): number {
  return layOutLegend(segments).reduce((sum, { width }) => sum + width * heightM, 0);
}
