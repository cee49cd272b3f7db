import type { SignSegment } from '../../../src/domain/airport/airport';
import { layOutLegend } from '../../../src/scene/structures/signLegend';

function getLegendText(segment: SignSegment): string {
  return layOutLegend([segment])
    .map(({ glyph }) => glyph)
    .join('')
    .trim();
}

describe('layOutLegend', () => {
  it('puts a left arrow before the text', () => {
    expect(getLegendText({ kind: 'direction', text: 'A2', arrow: 'left' })).toBe('←A2');
  });

  it('puts a right arrow after the text', () => {
    expect(getLegendText({ kind: 'direction', text: 'A2', arrow: 'right' })).toBe('A2→');
  });
});
