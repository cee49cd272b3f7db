import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionList } from '../../../components/study/OptionList';
import { SIGHT_VARIANT_LABELS, type SightVariant } from '../../../domain/content/sightPosition';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';

const ANSWER_ORDER: SightVariant[] = ['high', 'on-profile', 'low'];

/** The three answers as a list, or on one line where a list would not fit under the picture. */
export function DrillOptions({ onAnswer }: { onAnswer: (variant: SightVariant) => void }): ReactElement {
  const { isShort } = useTheme();

  function answerWithLabel(label: string): void {
    const variant = ANSWER_ORDER.find((candidate) => SIGHT_VARIANT_LABELS[candidate] === label);
    if (variant) onAnswer(variant);
  }

  const labels = ANSWER_ORDER.map((variant) => SIGHT_VARIANT_LABELS[variant]);
  if (!isShort) return <OptionList options={labels} selectedOption={undefined} onSelect={answerWithLabel} />;
  return (
    <View style={layout.row}>
      {labels.map((label) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          onPress={() => answerWithLabel(label)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </View>
  );
}
