export interface GlossaryTerm {
  id: string;
  /** As it is written in text: "PTU", "Green dot". */
  term: string;
  /** What an abbreviation stands for. */
  expansion?: string;
  /** Other spellings of the term. */
  aliases?: string[];
  definition: string;
  /** The content that teaches it, as `parseContentLink` reads it. */
  link?: string;
}
