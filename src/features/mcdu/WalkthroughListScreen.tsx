import { Fragment, type ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useOpenContent } from '../../components/useOpenContent';
import { WALKTHROUGH_GROUPS, type WalkthroughGroup } from '../../domain/content/walkthrough';
import { formatResult, getLatestResults } from '../../domain/practice/practiceResult';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';

const GROUP_TITLES: Record<WalkthroughGroup, string> = {
  basics: 'First steps',
  preflight: 'Preflight',
  lateral: 'Lateral navigation',
  vertical: 'Vertical navigation',
  approach: 'Approach setup',
};

export function WalkthroughListScreen({ navigation }: ScreenProps<'WalkthroughList'>): ReactElement {
  const walkthroughs = useAppContext().content.getWalkthroughs();
  const latestResults = getLatestResults(Object.values(useFocusedUserData('practiceResults')));
  const openContent = useOpenContent();

  function renderRows(group: WalkthroughGroup): ReactElement[] {
    return walkthroughs
      .filter((walkthrough) => walkthrough.group === group)
      .sort((first, second) => first.order - second.order)
      .map(({ id, title, summary }) => {
        const result = latestResults.get(id);
        return (
          <ListRow
            key={id}
            title={title}
            description={result ? `${summary}\n${formatResult(result)}` : summary}
            accessory={
              result?.errorRefs.length === 0 ? <Icon name="circle-check" color="success" /> : undefined
            }
            onPress={() => openContent({ kind: 'walkthrough', id, itemId: null })}
          />
        );
      });
  }

  const footer = (
    <BottomBar>
      <Button label="Free practice" icon="keyboard" onPress={() => navigation.navigate('McduFreePractice')} />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="FMGC/MCDU" breadcrumb="Home" />} footer={footer}>
      <ScreenScrollView>
        <ListCard>
          <ListRow
            icon="keyboard"
            title="The keys"
            description="What each group of keys does"
            onPress={() => openContent({ kind: 'panel', id: 'mcdu', itemId: null })}
          />
          <ListRow
            icon="monitor"
            title="The screen"
            description="Colours, fonts, boxes and prompts"
            onPress={() => openContent({ kind: 'display', id: 'mcdu', itemId: null })}
          />
        </ListCard>
        {WALKTHROUGH_GROUPS.map((group) => (
          <Fragment key={group}>
            <SectionTitle title={GROUP_TITLES[group]} />
            <ListCard>{renderRows(group)}</ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
