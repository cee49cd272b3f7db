import { Fragment, type ReactElement } from 'react';

import { QUIZ_CATEGORIES } from '../../domain/content/question';
import { CATEGORY_TITLES, getScopeQuestions, type QuizScope } from '../../domain/quiz/quiz';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';

interface TopicSheetProps {
  scope: QuizScope;
  onSelect: (scope: QuizScope) => void;
  onClose: () => void;
}

export function TopicSheet({ scope, onSelect, onClose }: TopicSheetProps): ReactElement {
  const topics = useAppContext().content.getQuestionTopics();
  const categories = scope.category === 'all' ? QUIZ_CATEGORIES : [scope.category];

  function renderRow(title: string, rowScope: QuizScope): ReactElement {
    const isSelected = rowScope.topicId === scope.topicId;
    return (
      <ListRow
        key={title}
        role="radio"
        aria-checked={isSelected}
        title={title}
        description={formatCount(getScopeQuestions(topics, rowScope).length, 'question')}
        accessory={isSelected && <Icon name="check" color="accent" />}
        onPress={() => onSelect(rowScope)}
      />
    );
  }

  return (
    <Sheet title="Topic" onClose={onClose}>
      <ListCard>{renderRow('Every topic', { ...scope, topicId: null })}</ListCard>
      {categories.map((category) => (
        <Fragment key={category}>
          <SectionTitle title={CATEGORY_TITLES[category]} />
          <ListCard>
            {topics
              .filter((topic) => topic.category === category)
              .map(({ id, title }) => renderRow(title, { category, topicId: id }))}
          </ListCard>
        </Fragment>
      ))}
    </Sheet>
  );
}
