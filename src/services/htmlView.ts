import type { StyleProp, ViewStyle } from 'react-native';

/** Shows a document with scripts and navigation off. */
export interface HtmlViewProps {
  html: string;
  /** Called instead of following a link. */
  onLinkPress: (url: string) => void;
  style: StyleProp<ViewStyle>;
}
