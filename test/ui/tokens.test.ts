import { COLORS } from '../../src/ui/tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SIGNAL_TOKENS = ['accent', 'success', 'warning', 'caution'];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap((fill) =>
    ['text', 'textSecondary', ...SIGNAL_TOKENS].map((text) => [text, fill]),
  ),
  ...SIGNAL_TOKENS.flatMap((signal) => [
    [signal, `${signal}Tint`],
    ['textSecondary', `${signal}Tint`],
    ['onFill', signal],
  ]),
  ['onWarningHeader', 'warningHeader'],
  ['onCautionHeader', 'cautionHeader'],
];

describe.each(['dark', 'light'])('the %s theme', (colorScheme) => {
  it('gives every text colour a contrast of 4.5 on its fills', () => {
    const colors = COLORS[colorScheme];
    expect(TOKEN_PAIRS.filter(([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5)).toEqual(
      [],
    );
  });
});
