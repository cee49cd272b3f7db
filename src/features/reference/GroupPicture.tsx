import type { ReactElement } from 'react';

import { BASELINE_VARIANT, VARIANT_LABELS } from '../../domain/content/aircraftVariant';
import { hasBaselineMark, type LimitPicture } from '../../domain/limits/limitPicture';
import { BankAngles } from '../../instruments/charts/BankAngles';
import { BarChart } from '../../instruments/charts/BarChart';
import { PlanView } from '../../instruments/charts/PlanView';
import { WindEnvelope } from '../../instruments/charts/WindEnvelope';
import { Text } from '../../ui/Text';

interface GroupPictureProps {
  title: string;
  picture: LimitPicture;
  highlightedLimitId?: string;
}

function Picture({ title, picture, highlightedLimitId }: GroupPictureProps): ReactElement {
  switch (picture.type) {
    case 'bars': {
      const highlightedBar = picture.bars.find((bar) => bar.limitId === highlightedLimitId);
      const highlight = highlightedBar && ({ limitId: highlightedBar.limitId, color: 'accent' } as const);
      return <BarChart title={title} bars={picture.bars} highlight={highlight} />;
    }
    case 'wind':
      return <WindEnvelope {...picture} />;
    case 'bank':
      return <BankAngles {...picture} />;
    case 'plan':
      return <PlanView {...picture} />;
  }
}

/** A group's chart or drawing, over the key to its baseline marks. */
export function GroupPicture(props: GroupPictureProps): ReactElement {
  const { picture } = props;
  return (
    <>
      <Picture {...props} />
      {hasBaselineMark(picture) && (
        <Text variant="footnote" color="textSecondary">
          {`${picture.type === 'bars' ? 'Upright marks' : 'Dashed lines'} show the ${VARIANT_LABELS[BASELINE_VARIANT].name}`}
        </Text>
      )}
    </>
  );
}
