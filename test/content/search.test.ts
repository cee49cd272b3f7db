import { readFileSync } from 'node:fs';

import { createContentIndex, SEARCH_INDEX_PATH } from '../../scripts/content/createContentIndex';
import { createManifestFromFiles } from '../../scripts/content/createManifestFromFiles';
import { readContent } from '../../scripts/content/readContent';
import { createContentLibrary } from '../../src/content/createContentLibrary';
import { CONTENT_KINDS } from '../../src/domain/content/contentRef';
import { createContentSearch } from '../../src/domain/search/createContentSearch';

const library = createContentLibrary(createManifestFromFiles(readContent()));
const contentIndex = createContentIndex(library);
const contentSearch = createContentSearch(contentIndex);

const EXPECTED_LINKS = [
  ['vfe flaps 2', 'limit/speeds/vfe-2'],
  ['max xwind', 'limit/envelope/max-crosswind'],
  ['ptu', 'glossary/ptu'],
  ['hydralic', 'article/hydraulics'],
  ['MTOW', 'limit/weights/max-takeoff-weight'],
  ['max take off weight', 'limit/weights/max-takeoff-weight'],
  ['gear extension speed', 'limit/speeds/vlo-extension'],
  ['tire speed', 'limit/speeds/tyre-speed'],
  ['egt start limit', 'limit/engines/max-egt-start'],
  ['min oil quantity', 'limit/engines/min-oil-quantity'],
  ['what is the maximum altitude', 'limit/envelope/max-altitude'],
  ['center tank capacity', 'limit/fuel/centre-tank-capacity'],
  ['eng fire', 'abnormal/engine-fire-in-flight'],
  ['rto', 'abnormal/rejected-takeoff'],
  ['emergency decent', 'abnormal/emergency-descent'],
  ['fule leak', 'abnormal/fuel-leak'],
  ['wind shear', 'abnormal/windshear-escape'],
  ['unrel airsp', 'abnormal/unreliable-airspeed'],
  ['HYD G SYS LO PR', 'abnormal/hydraulic-green-low-pressure'],
  ['double engine failure', 'abnormal/dual-engine-failure'],
  ['before start checklist', 'normal/before-start-checklist'],
  ['goaround', 'normal/go-around'],
  ['before start checklist beacon', 'normal/before-start-checklist/beacon'],
  ['apu bleed', 'panel/air-conditioning/apu-bleed'],
  ['crossfeed switch', 'panel/fuel/fuel-x-feed'],
  ['a/thr', 'panel/fcu/autothrust'],
  ['seatbelt sign', 'panel/signs/seat-belts'],
  ['green dot', 'glossary/green-dot'],
  ['speed trend arrow', 'display/pfd/speed-trend'],
  ['direct to', 'walkthrough/direct-to'],
  ['how to enter a hold', 'walkthrough/holds'],
  ['cat 3 minimums', 'approach/ils-cat-iii'],
  ['cat i', 'approach/ils-cat-i'],
  ['when do I flare', 'glossary/flare'],
  ['how fast does it fly', 'limit/speeds/vmo'],
  ['how high can it fly', 'limit/envelope/max-altitude'],
  ['how heavy can it land', 'limit/weights/max-landing-weight'],
  ['localizer approach', 'approach/loc'],
  ['pressurization', 'article/pressurisation'],
  ['alpha floor', 'article/autothrust/alpha-floor'],
  ['flex takeoff', 'glossary/flex'],
  ['ram air turbine', 'glossary/rat'],
  ['too high at 3 nm', 'sight/3-nm/high'],
  ['electrical schematic', 'schematic/electrical'],
  ['top of descent calculator', 'calculator/top-of-descent'],
];

function getTopLinks(query) {
  return contentSearch
    .search(query, CONTENT_KINDS, 3)
    .map(({ contentRef: { kind, id, itemId } }) => [kind, id, itemId].filter(Boolean).join('/'));
}

describe('the search index', () => {
  it('is current (run `npm run content:index`)', () => {
    // A failed comparison of the texts themselves would print megabytes.
    expect(readFileSync(SEARCH_INDEX_PATH, 'utf8').trimEnd() === JSON.stringify(contentIndex)).toBe(true);
  });

  it('holds every kind of content', () => {
    expect(new Set(contentIndex.entries.map(([kind]) => kind))).toEqual(new Set(CONTENT_KINDS));
  });

  it('points only at content that exists', () => {
    const missingEntries = contentIndex.entries.filter(
      ([kind, id, itemId]) => !library.hasContent({ kind, id, itemId: itemId || null }),
    );
    expect(missingEntries).toEqual([]);
  });

  it.each(EXPECTED_LINKS)('has the result for "%s" in its top three', (query, expectedLink) => {
    expect(getTopLinks(query)).toContain(expectedLink);
  });
});
