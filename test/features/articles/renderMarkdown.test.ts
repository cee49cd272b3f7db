import { createAbbreviationSplitter } from '../../../src/domain/glossary/abbreviations';
import { renderMarkdown } from '../../../src/features/articles/renderMarkdown';

const TERM_LINK = '<a class="term" href="a320-content:glossary/ptu">PTU</a>';

function render(markdown, diagrams = {}) {
  return renderMarkdown({ markdown, diagrams }, createAbbreviationSplitter({ PTU: 'ptu' }));
}

describe('renderMarkdown', () => {
  it('gives a section its slug as an anchor', () => {
    expect(render('## When it fails')).toBe('<h2 id="when-it-fails">When it fails</h2>');
  });

  it('links an abbreviation once in each section', () => {
    const html = render('## One\n\nPTU, PTU\n\n### Part\n\nPTU\n\n## Two\n\n- **PTU**');
    expect(html.split('<h2').map((section) => section.split(TERM_LINK).length - 1)).toEqual([0, 1, 1]);
  });

  it.each(['## The PTU', '[the PTU](panel/hydraulics)', '`PTU OFF`'])(
    'links no abbreviation in %s',
    (markdown) => {
      expect(render(markdown)).not.toContain(TERM_LINK);
    },
  );

  it('inlines a diagram with its text alternative', () => {
    expect(render('![Three "systems"](a.svg)', { 'a.svg': '<svg></svg>' })).toContain(
      'role="img" aria-label="Three &#34;systems&#34;"><svg></svg>',
    );
  });

  it('shows raw HTML as text', () => {
    expect(render('<script>alert(1)</script>\n\nA <b>word</b>')).not.toMatch(/<script|<b>/);
  });

  it('keeps a web address inside the app', () => {
    expect(render('[Site](https://example.com)')).toContain('href="a320-content:https://example.com"');
  });
});
