export interface LicensedPackage {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** The licence's text, as indexes into `LicenceCatalog.paragraphs`. */
  paragraphIndexes: number[];
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
export interface LicenceCatalog {
  packages: LicensedPackage[];
  paragraphs: string[];
}
