import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionView } from './ConditionView';
import { ItemRow } from './ItemRow';
import { LinkRow } from './LinkRow';
import type { Step } from '../../../domain/content/procedure';
import { Callout } from '../../../ui/Callout';
import { SectionTitle } from '../../../ui/SectionTitle';
import { SPACING } from '../../../ui/tokens';

export function StepView({ step }: { step: Step }): ReactElement {
  switch (step.type) {
    case 'item':
      return <ItemRow item={step} />;
    case 'condition':
      return <ConditionView condition={step} />;
    case 'link':
      return <LinkRow link={step} />;
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionTitle title={step.text} />
        </View>
      );
    case 'note':
      return (
        <View style={styles.callout}>
          <Callout icon="info" title="Note" text={step.text} />
        </View>
      );
    case 'caution':
      return (
        <View style={styles.callout}>
          <Callout icon="circle-alert" title="Caution" text={step.text} color="caution" fill="cautionTint" />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  callout: { paddingVertical: SPACING.xs },
});
