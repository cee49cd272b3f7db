import { readFileSync } from 'node:fs';

import { FONT_PATHS } from '../../../plugins/withEmbeddedFonts';
import { findFontErrors } from '../../../scripts/native/checks/findFontErrors';
import { FONTS } from '../../../src/ui/tokens';

describe('the embedded fonts', () => {
  it.each(Object.values(FONTS))('have the name "%s" in their file, by which iOS finds them', (family) => {
    const utf16BigEndianName = Buffer.from(family, 'utf16le').swap16();
    expect(readFileSync(FONT_PATHS[family]).includes(utf16BigEndianName)).toBe(true);
  });

  it('are reported for each platform that lacks them', () => {
    expect(findFontErrors({ UIAppFonts: [] }, '').filter((error) => error.includes('"lucide"'))).toHaveLength(
      2,
    );
  });
});
