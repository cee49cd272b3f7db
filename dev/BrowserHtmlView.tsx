import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '../src/services/htmlView';

export function BrowserHtmlView({ style }: HtmlViewProps): ReactElement {
  return <View style={style} />;
}
