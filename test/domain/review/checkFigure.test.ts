import { createContentLibrary } from '../../../src/content/createContentLibrary';
import { contentManifest } from '../../../src/content/manifest.generated';
import { formatLimit } from '../../../src/domain/content/limit';
import { isFigureCorrect, parseFigure } from '../../../src/domain/review/checkFigure';

const content = createContentLibrary(contentManifest);

describe('parseFigure', () => {
  it.each([
    ['200', 200],
    [' 200 KT ', 200],
    ['M.82', 0.82],
    ['mach 0,82', 0.82],
    ['39 800', 39800],
    ['39,800ft', 39800],
    ['−43 °C', -43],
    ['+2,5', 2.5],
  ])('reads "%s" as %d', (text, expectedFigure) => {
    expect(parseFigure(text)).toBe(expectedFigure);
  });

  it.each(['', 'fast', '200 or 215', '-'])('refuses "%s"', (text) => {
    expect(parseFigure(text)).toBeUndefined();
  });
});

describe('isFigureCorrect', () => {
  it.each([
    [77000, 'kg', true],
    [77, 'kg', true],
    [77400, 'kg', false],
    [169750, 'lb', true],
    [170600, 'lb', false],
    [77000, 'lb', false],
  ])('judges %d %s for the maximum takeoff weight as %s', (figure, weightUnit, isExpected) => {
    expect(isFigureCorrect(figure, content.getLimit('max-takeoff-weight'), weightUnit)).toBe(isExpected);
  });

  it.each(['kg', 'lb'])('accepts every limit as the tables print it in %s', (weightUnit) => {
    const limits = content.getLimitTopics().flatMap((topic) => topic.limits);
    const refusedLimits = limits.filter(
      (limit) => !isFigureCorrect(parseFigure(formatLimit(limit, weightUnit)), limit, weightUnit),
    );
    expect(refusedLimits).toEqual([]);
  });
});
