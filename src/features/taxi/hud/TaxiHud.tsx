import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HudButton } from './HudButton';
import { HudMessages } from './HudMessages';
import { HudSlider } from './HudSlider';
import { MovingMap } from './MovingMap';
import { StatusPlate } from './StatusPlate';
import type { Size } from '../../../domain/geometry/rect';
import { toggleParkingBrake } from '../../../domain/taxi/actions';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { layout } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import type { TaxiSession } from '../createTaxiSession';

function ParkingBrakeButton({ session: { hudStore, applyAction } }: { session: TaxiSession }): ReactElement {
  const isSet = useStore(hudStore, ({ status }) => status.isParkingBrakeSet);
  return (
    <HudButton
      label={isSet ? 'Release the parking brake' : 'Set the parking brake'}
      text={isSet ? 'Park on' : 'Park off'}
      fill={isSet ? 'warning' : undefined}
      onPress={() => applyAction(toggleParkingBrake)}
    />
  );
}

function ViewButtons({
  session: { hudStore, centreView, switchView },
}: {
  session: TaxiSession;
}): ReactElement {
  const mode = useStore(hudStore, (state) => state.viewMode);
  return (
    <>
      <HudButton label="Centre the view" icon="crosshair" onPress={centreView} />
      <HudButton
        label={mode === 'cockpit' ? 'Outside view' : 'Cockpit view'}
        icon={mode === 'cockpit' ? 'plane' : 'armchair'}
        onPress={switchView}
      />
    </>
  );
}

interface TaxiHudProps {
  session: TaxiSession;
  size: Size;
  controlMessage: ReactElement | undefined;
}

/** The left thumb has the tiller; the right thumb has the thrust and the brakes. */
export function TaxiHud({ session, size, controlMessage }: TaxiHudProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [isMapShown, setIsMapShown] = useState(true);
  const hasClearance = session.hudStore.getState().taxi.run !== undefined;
  const isLandscape = size.width > size.height;
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingLeft: Math.max(insets.left, SPACING.sm),
    paddingRight: Math.max(insets.right, SPACING.sm),
  };

  // In landscape they lie between the controls, over the panel and clear of the way ahead.
  const messages = <HudMessages session={session} controlMessage={controlMessage} />;

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough, styles.hud, padding]}>
      <View style={[styles.passThrough, styles.row]}>
        <HudButton label="Back" icon="chevron-left" onPress={() => navigation.goBack()} />
        {isLandscape && <StatusPlate session={session} />}
        <View style={[styles.passThrough, styles.spacer]} />
        {hasClearance && <HudButton label="End and see the debrief" icon="flag" onPress={session.abandon} />}
        <ViewButtons session={session} />
        <HudButton
          label={isMapShown ? 'Hide the map' : 'Show the map'}
          icon="map"
          onPress={() => setIsMapShown(!isMapShown)}
        />
      </View>
      {!isLandscape && <StatusPlate session={session} />}
      <View style={[styles.passThrough, styles.middle]}>
        {isMapShown && (
          <MovingMap session={session} size={Math.min(200, 0.31 * Math.min(size.width, size.height))} />
        )}
      </View>
      {!isLandscape && messages}
      <View style={[styles.passThrough, styles.row, styles.controls]}>
        <HudSlider
          label="Tiller"
          length={Math.min(240, size.width * (isLandscape ? 0.26 : 0.42))}
          session={session}
          controlName="tiller"
        />
        <View style={[styles.passThrough, layout.fill]}>{isLandscape && messages}</View>
        <View style={styles.brakes}>
          <ParkingBrakeButton session={session} />
          <HudButton
            label="Brake"
            text="Brake"
            onHoldChange={(isHeld) => session.setControl('brake', isHeld ? 1 : 0)}
            style={styles.brake}
          />
        </View>
        <HudSlider
          label="Thrust"
          length={Math.min(200, size.height * 0.4)}
          session={session}
          controlName="thrust"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches between a container's children reach the scene.
  passThrough: { pointerEvents: 'box-none' },
  hud: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  spacer: { flexGrow: 1 },
  middle: { flex: 1 },
  // A tall message overflows upward, and the controls stay on the screen.
  controls: { alignItems: 'flex-end', flexShrink: 1 },
  brakes: { minWidth: 92, gap: SPACING.sm },
  brake: { height: 64 },
});
