import { findArticleErrors } from '../../../scripts/content/findArticleErrors';
import { parseArticle } from '../../../scripts/content/parseArticle';
import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';

const library = createContentLibrary(contentManifest);
const FRONT_MATTER = '---\nid: a\ntitle: A\nsummary: B\ngroup: systems\norder: 1\nsourceIds: [num]\n---\n';

function findErrors({
  text = '',
  wordCount = 900,
  image = '![Alternative](diagrams/a.svg)',
  shapes = '<path class="line" fill="none" d="M0 0h1"/>',
  ending = '## Key figures\n\n## When it fails',
}) {
  const source = [FRONT_MATTER, 'word\n'.repeat(wordCount), text, image, ending].join('\n\n');
  return findArticleErrors(
    parseArticle(source, () => `<svg viewBox="0 0 1 1">${shapes}</svg>`),
    library,
  );
}

describe('findArticleErrors', () => {
  it('accepts a complete article', () => {
    expect(findErrors({ text: 'A [link](article/fuel), `<ENG>` and {{limit:vmo}}.' })).toEqual([]);
  });

  it.each([
    ['is below 900', { wordCount: 800 }],
    ['No diagram', { image: '' }],
    ['"When it fails" is not one of the last two', { ending: '## Key figures' }],
    ['Raw HTML "<br>"', { text: 'One<br>two' }],
    ['is not of level 2 or 3', { text: '# Title' }],
    ['needs its own line', { text: 'See ![this](diagrams/b.svg).' }],
    ['Unknown link "https://example.com"', { text: 'See https://example.com' }],
    ['Unknown link "article/fuel/absent"', { text: '[Fuel](article/fuel/absent)' }],
    ['Forbidden element "script"', { shapes: '<script>1</script>' }],
    ['Event handler', { shapes: '<path onclick="1"/>' }],
    ['External reference', { shapes: '<text href="a.svg"/>' }],
    ['Fixed colour', { shapes: '<path fill="#f00"/>' }],
    ['inline style', { shapes: '<path style="fill: red"/>' }],
  ])('reports %s', (expectedMessage, parts) => {
    expect(findErrors(parts)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
