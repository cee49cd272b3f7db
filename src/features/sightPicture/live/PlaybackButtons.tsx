import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { LiveSession } from './createLiveSession';
import {
  canMagnify,
  canPlayFast,
  FAST_PLAYBACK_RATE,
  hasLanded,
  togglePlayback,
  type LiveApproach,
} from '../../../domain/sightPicture/liveApproach';
import { Button, type ButtonProps } from '../../../ui/Button';
import type { IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';

interface ModeButtonProps {
  session: LiveSession;
  mode: 'isFast' | 'isMagnified';
  isAvailable: (approach: LiveApproach) => boolean;
  icon: IconName;
  caption: string;
  /** What a press does while the mode is off, and while it is on. */
  labels: [off: string, on: string];
}

function ModeButton({ session, mode, isAvailable, icon, caption, labels }: ModeButtonProps): ReactElement {
  const isEnabled = useStore(session.store, isAvailable);
  const isOn = useStore(session.store, (approach) => approach[mode]) && isEnabled;
  return (
    <IconButton
      icon={icon}
      label={labels[isOn ? 1 : 0]}
      caption={caption}
      color={isOn ? 'accent' : undefined}
      fill={isOn ? 'accentTint' : 'surfaceRaised'}
      disabled={!isEnabled}
      onPress={() => session.applyAction((approach) => ({ ...approach, [mode]: !isOn }))}
      style={styles.modeButton}
    />
  );
}

function getPlaybackAction(approach: LiveApproach): Pick<ButtonProps, 'label' | 'icon'> {
  if (hasLanded(approach)) return { label: 'Fly again', icon: 'rotate-ccw' };
  return approach.isPlaying ? { label: 'Pause', icon: 'pause' } : { label: 'Play', icon: 'play' };
}

export function PlaybackButtons({ session }: { session: LiveSession }): ReactElement {
  const action = useStore(session.store, useShallow(getPlaybackAction));
  return (
    <View style={layout.row}>
      <ModeButton
        session={session}
        mode="isMagnified"
        isAvailable={canMagnify}
        icon="zoom-in"
        caption="Magnify"
        labels={['Magnify the runway', 'Show the whole windscreen']}
      />
      <ModeButton
        session={session}
        mode="isFast"
        isAvailable={canPlayFast}
        icon="fast-forward"
        caption={`${FAST_PLAYBACK_RATE}×`}
        labels={['Play faster', 'Play in real time']}
      />
      <Button {...action} onPress={() => session.applyAction(togglePlayback)} style={layout.fill} />
    </View>
  );
}

const styles = StyleSheet.create({ modeButton: { width: 64, alignSelf: 'stretch' } });
