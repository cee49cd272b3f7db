import type { StyleProp, ViewStyle } from 'react-native';

/** Shows a document with scripts and navigation off. Only a link to one of its own fragments is followed. */
export interface HtmlViewProps {
  html: string;
  /** The accessibility label of the view. */
  label: string;
  /** The id of the element to open at. It is read at mount: change the view's `key` to apply another. */
  initialAnchorId?: string;
  /** Called instead of following a link. */
  onLinkPress: (url: string) => void;
  style: StyleProp<ViewStyle>;
}
