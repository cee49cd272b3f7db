import type { ReactElement } from 'react';

import { CompactTile } from './HomeTiles';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUserData } from '../../state/hooks';

const SPEED_FIELDS = ['v1', 'vr', 'v2'] as const;

export function FlightDataTile(): ReactElement {
  const navigation = useAppNavigation();
  const flightData = useUserData((data) => data.flightData);
  const speedsText = SPEED_FIELDS.filter((field) => flightData[field])
    .map((field) => `${field.toUpperCase()}\u00A0${flightData[field]}`)
    .join(' · ');
  return (
    <CompactTile
      icon="clipboard-pen-line"
      title="Flight data"
      detail={speedsText || 'Your own figures in the checklist responses'}
      color={speedsText ? 'accent' : 'textSecondary'}
      isWide
      onPress={() => navigation.navigate('FlightData')}
    />
  );
}
