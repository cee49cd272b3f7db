import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EMPTY_PROGRESS } from '../../../domain/checklist/run';
import type { ItemStep } from '../../../domain/content/procedure';
import { layout } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { isResponseHidden } from '../createRunController';
import { useItemResponse, useRunView } from '../runContext';

function ItemLine({ item }: { item: ItemStep }): ReactElement {
  const response = useItemResponse(item);
  const isHidden = useRunView((view) => isResponseHidden(view, item.id));
  return (
    <View accessible style={[layout.wrappingRow, { rowGap: 0 }]}>
      <Text variant="control" style={layout.shrink}>{`First: ${item.challenge}`}</Text>
      {!isHidden && <Readout text={response} variant="readoutSmall" color="accent" style={layout.shrink} />}
    </View>
  );
}

/** Names what the first Check will tick, where the introduction pushes that item out of view. */
export function FirstItemPreview(): ReactElement | null {
  const task = useRunView((view) => (view.progress === EMPTY_PROGRESS ? view.currentTask : undefined));
  return task?.type === 'item' ? <ItemLine item={task} /> : null;
}
