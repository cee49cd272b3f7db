import { useState, type ReactElement } from 'react';

import { LiveView } from './live/LiveView';
import { SceneUnsupportedScreen } from '../../components/scene/SceneUnsupportedScreen';
import type { ScreenProps } from '../../navigation/routes';

export function SightLiveScreen({ navigation, route: { params } }: ScreenProps<'SightLive'>): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <LiveView approachId={params?.approachId} onError={() => setHasFailed(true)} />;
  return (
    <SceneUnsupportedScreen
      title="Live view"
      message="The sight picture frames show the same approach without it."
      action={{ label: 'Open the frames', onPress: () => navigation.popTo('SightPicture') }}
    />
  );
}
