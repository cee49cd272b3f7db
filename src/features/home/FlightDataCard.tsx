import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUserData } from '../../state/hooks';
import { useCardStyles } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const READOUT_FIELDS = ['v1', 'vr', 'v2', 'flex'] as const;

export function FlightDataCard(): ReactElement {
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const flightData = useUserData((data) => data.flightData);
  const hint = READOUT_FIELDS.map((field) => `${field.toUpperCase()} ${flightData[field] ?? 'not set'}`).join(
    ', ',
  );

  return (
    <Touchable
      aria-label="Flight data"
      accessibilityHint={hint}
      onPress={() => navigation.navigate('FlightData')}
      style={cardStyles.card}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="heading">Flight data</Text>
          <Text variant="caption" color="textSecondary">
            Your own figures in the checklist responses
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </View>
      <View style={styles.readouts}>
        {READOUT_FIELDS.map((field) => (
          <View key={field} style={layout.fill}>
            <Text variant="label" color="textSecondary">
              {field.toUpperCase()}
            </Text>
            <Text variant="readoutLarge" color={flightData[field] ? 'accent' : 'textSecondary'}>
              {flightData[field] ?? '---'}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ readouts: { flexDirection: 'row' } });
