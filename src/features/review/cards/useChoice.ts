import { useState } from 'react';

import type { CardProps } from './cardProps';

interface Choice {
  selectedOption: string | undefined;
  select: (option: string) => void;
}

/** The state of a card that one choice answers and grades. */
export function useChoice(answer: string, onGrade: CardProps['onGrade']): Choice {
  const [selectedOption, setSelectedOption] = useState<string>();
  return {
    selectedOption,
    select(option) {
      setSelectedOption(option);
      onGrade(option === answer ? 'good' : 'again');
    },
  };
}
