import { fireEvent, screen } from '@testing-library/react-native';

import { contentManifest } from '../../src/content/manifest.generated';
import { QUIZ_CATEGORIES } from '../../src/domain/content/question';
import { CATEGORY_TITLES, getScopeQuestions } from '../../src/domain/quiz/quiz';
import { launchAtHome, press } from '../fixtures/appDriver';
import { layOutDrawings } from '../fixtures/drawingDriver';

describe('every question can be shown and answered', () => {
  it.each(QUIZ_CATEGORIES)('in the %s category', async (category) => {
    const questions = getScopeQuestions(contentManifest.loadQuestionTopics(), { category, topicId: null });
    await launchAtHome();
    await press('Quiz', CATEGORY_TITLES[category], 'All questions', 'Start');
    for (let index = 0; index < questions.length; index++) {
      if (screen.queryAllByTestId('measured-view').length > 0) await layOutDrawings();
      await fireEvent.press(screen.getByLabelText('Answers').children[0]);
      expect(screen.queryByText(/\{\{limit|Read: undefined/)).toBeNull();
      await press(/^(Next|See results)$/);
    }
    expect(screen.getByText(new RegExp(`of ${questions.length} correct$`))).toBeOnTheScreen();
  });
});
