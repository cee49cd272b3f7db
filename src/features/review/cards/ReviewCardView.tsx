import type { ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { ControlCard } from './ControlCard';
import { LimitCard } from './LimitCard';
import { MemoryCard } from './MemoryCard';
import { OralCard } from './OralCard';
import { QuestionCard } from './QuestionCard';
import { SightCard } from './SightCard';
import { StepCard } from './StepCard';
import { isOralItem } from '../../../domain/review/recallPrompt';

export function ReviewCardView({ item, isOral, ...props }: CardProps & { isOral: boolean }): ReactElement {
  if (isOral && isOralItem(item)) return <OralCard item={item} {...props} />;
  switch (item.type) {
    case 'question':
      return <QuestionCard item={item} {...props} />;
    case 'limit':
      return <LimitCard item={item} {...props} />;
    case 'memory':
      return <MemoryCard item={item} {...props} />;
    case 'control':
      return <ControlCard item={item} {...props} />;
    case 'sight':
      return <SightCard item={item} {...props} />;
    case 'procedureStep':
    case 'mcduStep':
      return <StepCard item={item} {...props} />;
  }
}
