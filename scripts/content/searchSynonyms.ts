import type { GlossaryTerm } from '../../src/domain/content/glossaryTerm';
import { splitWords } from '../../src/domain/search/words';

/** Cockpit shorthand and everyday words that the glossary does not define. Each line's phrases are equivalent. */
const SYNONYM_LINES = [
  '1, i',
  '2, ii, two',
  '3, iii, three',
  'altitude, alt',
  'autobrake, auto brk',
  'battery, bat, batt',
  'both, dual, double',
  'brake, brk, braking',
  'centre, ctr',
  'electrical, electric, elec',
  'emergency, emer',
  'engine, eng',
  'failure, fail, fails, failed, fault, lost, loss',
  'flaps, conf',
  'gear, undercarriage, l/g',
  'generator, gen',
  'heading, hdg',
  'hydraulic, hyd',
  'ice, icing',
  'landing, ldg',
  'light, lt',
  'maximum, highest',
  'minimum, lowest, minima',
  'passenger, pax',
  'power, pwr',
  'pressure, press',
  'pushbutton, button, pb',
  'rudder, rud',
  'runway, rwy',
  'speed, spd',
  'takeoff, t/o',
  'tank, tk',
  'temperature, temp',
  'thrust lever, throttle',
  'weather, wx',
];

/** Returns the words of the phrases that mean the same as a phrase in `words`. */
export type SynonymFinder = (words: string[]) => string[];

/** A glossary term, its expansion and its aliases are also synonyms. */
export function createSynonymFinder(glossary: GlossaryTerm[]): SynonymFinder {
  const groups = [
    ...SYNONYM_LINES.map((line) => line.split(', ')),
    ...glossary.map(({ term, expansion, aliases = [] }) => [
      term,
      ...(expansion ? [expansion] : []),
      ...aliases,
    ]),
  ].map((phrases) => phrases.map((phrase) => splitWords(phrase).join(' ')));

  return (words) => {
    const text = ` ${words.join(' ')} `;
    const isInText = (phrase: string): boolean => text.includes(` ${phrase} `);
    return groups
      .filter((phrases) => phrases.some(isInText))
      .flatMap((phrases) => phrases.filter((phrase) => !isInText(phrase)))
      .flatMap((phrase) => {
        const phraseWords = phrase.split(' ');
        // "L/G" is typed as "lg". Its parts alone would match unrelated queries.
        return phraseWords.some((word) => word.length === 1) ? phraseWords.join('') : phraseWords;
      });
  };
}
