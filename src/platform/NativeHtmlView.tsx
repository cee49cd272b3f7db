import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlViewProps } from '../services/htmlView';

/** Never requested. WebKit and Blink take it as the document's URL, and scroll to its fragment. */
const DOCUMENT_URL = 'https://document.invalid/';
/** The library opens a URL outside this list in the system browser, without calling `shouldStartLoad`. */
const ALL_ORIGINS = ['*'];
/** That of a native iOS list. Android rejects the name "normal". */
const DECELERATION_RATE = 0.998;

export function NativeHtmlView(props: HtmlViewProps): ReactElement {
  const { html, label, initialAnchorId, onLinkPress, style } = props;
  const [mountCount, setMountCount] = useState(0);
  // reload() would request DOCUMENT_URL, and Android cannot reuse a view whose process has ended.
  const remount = (): void => setMountCount((count) => count + 1);

  function shouldStartLoad({ url }: WebViewNavigation): boolean {
    // iOS also asks before the initial load and before a jump to a fragment.
    if (url.split('#')[0] === DOCUMENT_URL) return true;
    // Android follows the link unless it has the answer within 250 ms, so the answer goes first.
    setTimeout(() => onLinkPress(url));
    return false;
  }

  return (
    <WebView
      key={mountCount}
      aria-label={label}
      source={{ html, baseUrl: initialAnchorId ? `${DOCUMENT_URL}#${initialAnchorId}` : DOCUMENT_URL }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      fraudulentWebsiteWarningEnabled={false}
      // The document's font sizes already include the system font scale.
      textZoom={100}
      decelerationRate={DECELERATION_RATE}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      // A link that Android followed after its timeout has replaced the document with an error page.
      onError={({ nativeEvent }) => !nativeEvent.url.startsWith(DOCUMENT_URL) && remount()}
      containerStyle={style}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
