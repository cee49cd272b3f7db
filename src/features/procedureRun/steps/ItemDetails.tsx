import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GlossaryText } from '../../../components/glossary/GlossaryText';
import { getContentRefKey } from '../../../domain/content/contentRef';
import { getProcedureRef, type CrewRole, type ItemStep } from '../../../domain/content/procedure';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useUserData } from '../../../state/hooks';
import { layout } from '../../../ui/layout';
import { PillButton } from '../../../ui/PillButton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useRun } from '../runContext';
import { Countdown } from './Countdown';
import { ShowOnPanelButton } from '../showOnPanel/ShowOnPanelButton';

const ROLE_LABELS: Record<CrewRole, string> = {
  PF: 'PILOT FLYING',
  PM: 'PILOT MONITORING',
  CAPT: 'CAPTAIN',
  FO: 'FIRST OFFICER',
  BOTH: 'BOTH PILOTS',
};

interface ItemDetailsProps {
  item: ItemStep;
  /** The explanation, the note and the panel would give a hidden response away. */
  isResponseHidden: boolean;
  style?: StyleProp<ViewStyle>;
}

function FlightDataButton(): ReactElement {
  const navigation = useAppNavigation();
  return <PillButton icon="gauge" label="Flight data" onPress={() => navigation.navigate('FlightData')} />;
}

/** What the current item shows besides its challenge and response. */
export function ItemDetails({ item, isResponseHidden, style }: ItemDetailsProps): ReactElement {
  const noteKey = getContentRefKey(getProcedureRef(useRun().procedure, item.id));
  const noteText = useUserData((data) => data.notes[noteKey]?.text);
  const hasPanelView = item.controls.length > 0 && !isResponseHidden;
  const tags = [item.isMemoryItem && 'MEMORY ITEM', item.role && ROLE_LABELS[item.role]].filter(Boolean);

  return (
    <View style={[{ gap: SPACING.sm }, style]}>
      {item.timerSeconds !== undefined && <Countdown task={item} />}
      <GlossaryText color="textSecondary">
        {isResponseHidden ? 'Say the response, then reveal it.' : item.explanation}
      </GlossaryText>
      {noteText && !isResponseHidden && (
        <Text variant="caption" numberOfLines={3}>
          Your note: {noteText}
        </Text>
      )}
      {tags.length > 0 && (
        <Text variant="label" color="textSecondary">
          {tags.join(' · ')}
        </Text>
      )}
      {(hasPanelView || item.flightDataFields) && (
        <View style={[layout.wrappingRow, { rowGap: 0, marginVertical: -SPACING.xs }]}>
          {hasPanelView && <ShowOnPanelButton item={item} />}
          {item.flightDataFields && <FlightDataButton />}
        </View>
      )}
    </View>
  );
}
