import { Fragment, type ReactElement } from 'react';

import { CATEGORY_TITLES } from './approachCategories';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { APPROACH_CATEGORIES, type ApproachCategory } from '../../domain/content/approach';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { useTheme } from '../../ui/theme';

const CATEGORY_ICONS: Record<ApproachCategory, IconName> = {
  precision: 'crosshair',
  'non-precision': 'radio-tower',
  visual: 'eye',
};

export function ApproachListScreen(): ReactElement {
  const approaches = useAppContext().content.getApproaches();
  const { isNarrow } = useTheme();
  const openContent = useOpenContent();
  return (
    <Screen header={<ScreenHeader title="Approaches" breadcrumb="Home" />}>
      <ScreenScrollView>
        {APPROACH_CATEGORIES.map((category) => (
          <Fragment key={category}>
            <SectionTitle title={CATEGORY_TITLES[category]} />
            <ListCard>
              {approaches
                .filter((approach) => approach.category === category)
                .sort((first, second) => first.order - second.order)
                .map(({ id, title, summary }) => (
                  <ListRow
                    key={id}
                    title={title}
                    description={summary}
                    thumbnail={
                      !isNarrow && (
                        <IconBadge icon={CATEGORY_ICONS[category]} color="accent" fill="accentTint" />
                      )
                    }
                    onPress={() => openContent({ kind: 'approach', id, itemId: null })}
                  />
                ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
