import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeckMapCard } from './DeckMapCard';
import { AREA_OPTIONS } from '../../components/flightDeck/deckAreas';
import { DeckLocator } from '../../components/flightDeck/DeckLocator';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { DISPLAY_GROUPS, type DisplayGroup } from '../../domain/content/displayGuide';
import { getGuidePanels, getPlacementRects } from '../../domain/flightDeck/flightDeck';
import type { DeckArea } from '../../domain/flightDeck/panel';
import { formatCount } from '../../domain/units/formatNumber';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ChipRow } from '../../ui/ChipRow';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/tokens';

const SECTION_OPTIONS = [{ value: 'displays' as const, label: 'Displays' }, ...AREA_OPTIONS];
const GROUP_TITLES: Record<DisplayGroup, string> = {
  efis: 'Flight instruments',
  ecam: 'ECAM',
  mcdu: 'Flight management',
};

function DisplayRows({ group }: { group: DisplayGroup }): ReactElement {
  const openContent = useOpenContent();
  const guides = useAppContext()
    .content.getDisplayGuides()
    .filter((guide) => guide.group === group)
    .sort((first, second) => first.order - second.order);
  return (
    <>
      <SectionTitle title={GROUP_TITLES[group]} />
      <ListCard>
        {guides.map(({ id, title, situations }) => (
          <ListRow
            key={id}
            title={title}
            description={situations.map(({ label }) => label).join(' · ')}
            onPress={() => openContent({ kind: 'display', id, itemId: null })}
          />
        ))}
      </ListCard>
    </>
  );
}

function PanelRows({ area }: { area: DeckArea }): ReactElement {
  const { panels } = useAppContext().content.getFlightDeck();
  const openContent = useOpenContent();
  const areaRects = useMemo(
    () => getPlacementRects(panels.filter((panel) => panel.area === area)),
    [panels, area],
  );
  return (
    <ListCard>
      {getGuidePanels(panels, area).map((panel) => (
        <ListRow
          key={panel.id}
          title={panel.title}
          description={formatCount(panel.controls.length, 'control')}
          thumbnail={
            <DeckLocator panelRects={areaRects} markedRects={getPlacementRects([panel])} size={56} />
          }
          onPress={() => openContent({ kind: 'panel', id: panel.id, itemId: null })}
        />
      ))}
    </ListCard>
  );
}

export function InstrumentListScreen({ navigation }: ScreenProps<'InstrumentList'>): ReactElement {
  const [section, setSection] = useState<DeckArea | 'displays'>('displays');
  return (
    <Screen header={<ScreenHeader title="Instruments" breadcrumb="Home" />}>
      <ScreenScrollView>
        <DeckMapCard onPress={() => navigation.navigate('DeckMap')} />
        <View style={{ marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs }}>
          <ChipRow label="Guides" options={SECTION_OPTIONS} value={section} onChange={setSection} />
        </View>
        {section === 'displays' ? (
          DISPLAY_GROUPS.map((group) => <DisplayRows key={group} group={group} />)
        ) : (
          <PanelRows area={section} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
