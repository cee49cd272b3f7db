import codePoints from 'lucide-static/font/codepoints.json';

import { ICON_CODE_POINTS } from '../../src/ui/iconCodePoints';

it("has the installed Lucide font's code point for every icon", () => {
  expect(codePoints).toMatchObject(ICON_CODE_POINTS);
});
