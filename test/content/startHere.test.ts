import { findLinkErrors } from '../../scripts/content/findLinkErrors';
import { createContentLibrary } from '../../src/content/createContentLibrary';
import { contentManifest } from '../../src/content/manifest.generated';
import { CONTENT_KINDS, parseContentLink } from '../../src/domain/content/contentRef';
import { FLIGHT_LEGS } from '../../src/features/startHere/flightLegs';

const links = FLIGHT_LEGS.flatMap((leg) => leg.links).flatMap(({ link }) => link ?? []);

describe('the guided flight', () => {
  it('links only to content that exists', () => {
    expect(findLinkErrors(links, createContentLibrary(contentManifest))).toEqual([]);
  });

  it('links to one screen of each kind', () => {
    expect(links.map((link) => parseContentLink(link).kind).sort()).toEqual([...CONTENT_KINDS].sort());
  });
});
