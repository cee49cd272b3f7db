import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface StepperButtonsProps {
  nextLabel?: string;
  /** An undefined handler disables its button. */
  onPrevious: (() => void) | undefined;
  onNext: () => void;
}

export function StepperButtons({
  nextLabel = 'Next',
  onPrevious,
  onNext,
}: StepperButtonsProps): ReactElement {
  return (
    <View style={layout.row}>
      <IconButton
        icon="arrow-left"
        label="Previous"
        fill="surfaceRaised"
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
        style={styles.previous}
      />
      <Button label={nextLabel} icon="arrow-right" onPress={onNext} style={layout.fill} />
    </View>
  );
}

const styles = StyleSheet.create({ previous: { width: 72, alignSelf: 'stretch' } });
