import path from 'node:path';

import { FONT_PATHS } from '../../../plugins/withEmbeddedFonts';
import { FONTS } from '../../../src/ui/tokens';
import type { PropertyList } from '../readIosProject';

/** `mainApplication` is the source of Android's MainApplication, which registers each font family. */
export function findFontErrors(infoPlist: PropertyList, mainApplication: string): string[] {
  const iosFileNames = Array.isArray(infoPlist.UIAppFonts) ? infoPlist.UIAppFonts : [];
  return Object.values(FONTS).flatMap((family) => [
    ...(iosFileNames.includes(path.basename(FONT_PATHS[family] ?? ''))
      ? []
      : [`UIAppFonts lacks the file of family "${family}"`]),
    ...(mainApplication.includes(`addCustomFont(this, "${family}"`)
      ? []
      : [`MainApplication does not register family "${family}"`]),
  ]);
}
