import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '../services/htmlView';

export function NativeHtmlView({ style }: HtmlViewProps): ReactElement {
  return <View style={style} />;
}
