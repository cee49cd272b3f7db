import type { ReactElement, SyntheticEvent } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '../src/services/htmlView';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** The sandbox blocks the document's scripts. Its origin is the page's, so the page can handle its links. */
export function BrowserHtmlView(props: HtmlViewProps): ReactElement {
  const { html, label, initialAnchorId, onLinkPress, style } = props;

  function handleLoad({ currentTarget: { contentDocument } }: SyntheticEvent<HTMLIFrameElement>): void {
    const scrollToAnchor = (anchorId: string): void =>
      contentDocument?.getElementById(anchorId)?.scrollIntoView();

    if (initialAnchorId) void contentDocument?.fonts.ready.then(() => scrollToAnchor(initialAnchorId));
    contentDocument?.addEventListener('click', (event) => {
      const url = (event.target as Element).closest('a')?.getAttribute('href');
      if (!url) return;
      event.preventDefault();
      if (url.startsWith('#')) scrollToAnchor(url.slice(1));
      else onLinkPress(url);
    });
  }

  return (
    <View style={style}>
      <iframe
        title={label}
        sandbox="allow-same-origin"
        srcDoc={html}
        onLoad={handleLoad}
        style={FRAME_STYLE}
      />
    </View>
  );
}
