import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GamepadDrawing } from './GamepadDrawing';
import { applyInput, type GamepadState } from './gamepadState';
import { MappingList } from './MappingList';
import { MAPPING_ROWS } from './mappingRows';
import { ProBanner } from '../../components/controller/ProBanner';
import { useControllerInput } from '../../components/controller/useControllerInput';
import { useControllerName } from '../../components/controller/useControllerName';
import { useIsPro } from '../../components/pro/useIsPro';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SplitView } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const MAPPING_OPTIONS = [
  { value: 'taxi', label: 'Taxi' },
  { value: 'checklist', label: 'Checklists' },
] as const;

function ConnectionStatus({ name }: { name: string | undefined }): ReactElement {
  const color = name ? 'success' : 'textSecondary';
  useAnnouncement(name ? `${name} connected` : 'No controller connected');
  return (
    <View accessible style={[layout.row, styles.status]}>
      <Icon name={name ? 'circle-check' : 'unplug'} size={18} color={color} />
      <Text variant="control" color={color} numberOfLines={1} style={layout.shrink}>
        {name ?? 'No controller connected'}
      </Text>
    </View>
  );
}

function getHint(isConnected: boolean, isPro: boolean): string | undefined {
  if (!isConnected) return 'Connect one by Bluetooth or USB.';
  return isPro ? 'Move a stick or press a button to try it.' : undefined;
}

function LiveMapping(): ReactElement {
  const name = useControllerName();
  const isPro = useIsPro();
  const [mappingKey, setMappingKey] = useState<keyof typeof MAPPING_ROWS>('taxi');
  const [state, setState] = useState<GamepadState>({});
  const isConnected = name !== undefined;
  const hint = getHint(isConnected, isPro);
  useControllerInput((input) => setState((previousState) => applyInput(previousState, input)));

  const drawing = (
    <View style={styles.drawingPane}>
      <GamepadDrawing
        label="A game controller, which shows your input"
        state={state}
        isConnected={isConnected}
        style={styles.drawing}
      />
      <ConnectionStatus name={name} />
    </View>
  );

  return (
    <SplitView drawing={drawing} drawingSize="small" textKey="mapping" actions={!isPro && <ProBanner />}>
      {hint && (
        <Text variant="caption" color="textSecondary" style={layout.centeredText}>
          {hint}
        </Text>
      )}
      <SegmentedControl
        label="Mapping"
        options={MAPPING_OPTIONS}
        value={mappingKey}
        onChange={setMappingKey}
      />
      <MappingList rows={MAPPING_ROWS[mappingKey]} state={state} />
      <Text variant="caption" color="textSecondary">
        On a PlayStation controller, A is cross, B is circle, X is square and Y is triangle.
      </Text>
    </SplitView>
  );
}

export function ControllerScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Controller" isCompact />}>
      <LiveMapping />
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawingPane: { flex: 1, alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm, paddingBottom: 0 },
  drawing: { flex: 1, width: '100%', maxWidth: 520 },
  status: { maxWidth: '100%' },
});
