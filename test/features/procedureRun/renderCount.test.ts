import * as TextModule from '../../../src/ui/Text';
import { pressCheck } from '../../fixtures/appDriver';
import { openChecklistWith } from '../../fixtures/runDriver';
import { createItem } from '../../fixtures/testContent';

describe('a tick', () => {
  it.each([5, 120])(
    're-renders only two rows and the progress display in a list of %i',
    async (itemCount) => {
      const textSpy = jest.spyOn(TextModule, 'Text');
      await openChecklistWith(
        Array.from({ length: itemCount }, (_, index) =>
          createItem(`item${index}`, { response: `R${index}` }),
        ),
      );
      await pressCheck(1);
      textSpy.mockClear();

      await pressCheck(1);

      // Every row, bar and screen draws its words through Text, so this lists all that rendered.
      const renderedTexts = textSpy.mock.calls.map(([props]) => [props.children].flat().join(''));
      expect(renderedTexts.sort()).toEqual([`2/${itemCount}`, 'Item1', 'Item2', 'R1', 'R2', 'Why item2.']);
    },
  );
});
