import { useMemo, useState, type ReactElement } from 'react';

import { ApproachSliders } from './ApproachSliders';
import { CalloutBanner } from './CalloutBanner';
import { ConditionControls, type LiveWeather } from './ConditionControls';
import { createLiveSession } from './createLiveSession';
import { LiveInstruments } from './LiveInstruments';
import { LiveScene } from './LiveScene';
import { PlaybackButtons } from './PlaybackButtons';
import { VisualSegmentNote } from './VisualSegmentNote';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useWakeLock } from '../../../components/useWakeLock';
import { VISIBILITIES_M, type SceneConditions, type TimeOfDay } from '../../../domain/scene/sceneConfig';
import { createLiveApproach, moveToMinimum } from '../../../domain/sightPicture/liveApproach';
import { createFogConditions, listLowVisibilityMinimums } from '../../../domain/sightPicture/lowVisibility';
import { useAppContext, useVoices } from '../../../state/hooks';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { SightLayout } from '../SightLayout';

interface LiveViewProps {
  /** Starts at this approach's first minimum. */
  approachId: string | undefined;
  onError: () => void;
}

function createConditions(timeOfDay: TimeOfDay, weather: LiveWeather): SceneConditions {
  return typeof weather === 'string'
    ? { timeOfDay, weather, visibilityM: VISIBILITIES_M[weather] }
    : createFogConditions(timeOfDay, weather.rvrM);
}

export function LiveView({ approachId, onError }: LiveViewProps): ReactElement {
  const { content } = useAppContext();
  const { isNarrow } = useTheme();
  const [minimums] = useState(() => listLowVisibilityMinimums(content.getApproaches()));
  const [weather, setWeather] = useState<LiveWeather>(
    minimums.find((minimum) => minimum.approachId === approachId) ?? 'clear',
  );
  const minimum = typeof weather === 'string' ? undefined : weather;
  const [timeOfDay, setTimeOfDay] = useState<TimeOfDay>('day');
  const [session] = useState(() =>
    createLiveSession(minimum ? moveToMinimum(createLiveApproach(), minimum) : createLiveApproach()),
  );
  const [isMuted, setIsMuted] = useState(false);
  const conditions = useMemo(() => createConditions(timeOfDay, weather), [timeOfDay, weather]);
  const hasVoice = Boolean(useVoices()?.length);
  useWakeLock();

  function changeWeather(nextWeather: LiveWeather): void {
    setWeather(nextWeather);
    if (typeof nextWeather !== 'string')
      session.applyAction((approach) => moveToMinimum(approach, nextWeather));
  }

  // In a narrow window the figures wrap as they change, which would move a slider below them in mid-drag.
  const sliders = <ApproachSliders session={session} />;
  const muteButton = hasVoice && (
    <IconButton
      icon={isMuted ? 'volume-x' : 'volume-2'}
      label={isMuted ? 'Speak the callouts' : 'Mute the callouts'}
      onPress={() => setIsMuted(!isMuted)}
    />
  );

  return (
    <SightLayout
      header={<ScreenHeader title="Live view" isCompact actions={muteButton} />}
      renderPicture={(size) => (
        <LiveScene session={session} size={size} conditions={conditions} onError={onError}>
          <CalloutBanner session={session} minimum={minimum} isMuted={isMuted} />
        </LiveScene>
      )}
      actions={<PlaybackButtons session={session} />}
    >
      {isNarrow && sliders}
      <LiveInstruments
        session={session}
        conditions={conditions}
        decisionHeightFt={minimum?.decisionHeightFt}
      />
      {!isNarrow && sliders}
      {minimum && <VisualSegmentNote session={session} minimum={minimum} />}
      <ConditionControls
        minimums={minimums}
        timeOfDay={timeOfDay}
        weather={weather}
        onTimeChange={setTimeOfDay}
        onWeatherChange={changeWeather}
      />
      <Text variant="caption" color="textSecondary">
        Speeds and the flare are illustrative. This fog is even at every height. Real fog is often thicker
        aloft, and then you see less than the RVR suggests.
      </Text>
    </SightLayout>
  );
}
