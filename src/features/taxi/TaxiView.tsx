import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaxiSession } from './createTaxiSession';
import { HudButton } from './hud/HudButton';
import { HudMessage } from './hud/HudMessage';
import { TaxiHud } from './hud/TaxiHud';
import { LookAround } from './LookAround';
import { SceneLoading } from './SceneLoading';
import { useTaxiController } from './useTaxiController';
import { SceneSurface } from '../../components/scene/SceneSurface';
import { useIsForeground } from '../../components/scene/useIsForeground';
import { useSceneQuality } from '../../components/scene/useSceneQuality';
import type { Control } from '../../domain/flightDeck/panel';
import type { Point, Size } from '../../domain/geometry/rect';
import { VISIBILITIES_M } from '../../domain/scene/sceneConfig';
import type { SceneRenderer } from '../../scene/sceneRenderer';
import { useAppContext, useResolvedContent, useSetting } from '../../state/hooks';
import { useIsOverlayOpen } from '../../ui/openOverlays';

const TAP_TOLERANCE_MM = 12;

interface TaxiViewProps {
  session: TaxiSession;
  size: Size;
  phrase: string | undefined;
  onError: () => void;
}

function ControlMessage({ control, onClose }: { control: Control; onClose: () => void }): ReactElement {
  return (
    <HudMessage
      icon="info"
      color="accent"
      title={control.name}
      text={useResolvedContent(control.description)}
    >
      <HudButton label="Close" icon="x" onPress={onClose} />
    </HudMessage>
  );
}

export function TaxiView({ session, size, phrase, onError }: TaxiViewProps): ReactElement {
  const { content } = useAppContext();
  const quality = useSceneQuality();
  const timeOfDay = useSetting('sceneTimeOfDay');
  const weather = useSetting('sceneWeather');
  const conditions = useMemo(
    () => ({ timeOfDay, weather, visibilityM: VISIBILITIES_M[weather] }),
    [timeOfDay, weather],
  );
  const isForeground = useIsForeground();
  const isOverlayOpen = useIsOverlayOpen();
  const [loading, setLoading] = useState<{ fraction: number; renderer?: SceneRenderer }>({ fraction: 0 });
  const [control, setControl] = useState<Control>();
  const isLoading = !loading.renderer;
  useTaxiController(session, isLoading);

  function describeControl({ x, y }: Point): void {
    const deckPoint = loading.renderer?.findDeckPoint({ x: x / size.width, y: y / size.height });
    setControl(deckPoint && content.getFlightDeck().findControlAt(deckPoint, TAP_TOLERANCE_MM)?.control);
  }

  // The controls stay mounted while the scene is rebuilt, so the thrust lever keeps its position.
  return (
    <>
      <SceneSurface
        key={`${size.width} ${size.height} ${quality}`}
        size={size}
        quality={quality}
        conditions={conditions}
        isRunning={isForeground && !isOverlayOpen}
        getFrame={session.advanceFrame}
        onProgress={(fraction) => setLoading({ fraction })}
        onReady={(renderer) => setLoading({ fraction: 1, renderer })}
        onError={onError}
      />
      <View aria-hidden={isLoading} style={StyleSheet.absoluteFill}>
        <LookAround session={session} onTap={describeControl} />
        <TaxiHud
          session={session}
          size={size}
          controlMessage={
            control && <ControlMessage control={control} onClose={() => setControl(undefined)} />
          }
        />
      </View>
      {isLoading && <SceneLoading fraction={loading.fraction} phrase={phrase} />}
    </>
  );
}
