import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProcedure } from '../../../components/useOpenProcedure';
import { getQualifiedTitle, type LinkStep } from '../../../domain/content/procedure';
import { useAppContext } from '../../../state/hooks';
import { ListCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SPACING } from '../../../ui/tokens';

export function LinkRow({ link }: { link: LinkStep }): ReactElement {
  const summary = useAppContext().content.findSummary(link.procedureId);
  const openProcedure = useOpenProcedure();
  if (!summary) throw new Error(`Unknown procedureId "${link.procedureId}" in link "${link.id}"`);
  return (
    <View style={{ paddingVertical: SPACING.xs }}>
      <ListCard>
        <ListRow
          role="link"
          icon="corner-down-right"
          color="accent"
          title={getQualifiedTitle(summary)}
          description={link.text}
          onPress={() => openProcedure(link.procedureId)}
        />
      </ListCard>
    </View>
  );
}
