import { createTheme } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const parseHex = hex =>
  [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));

const getLuminance = color => {
  const [red, green, blue] = parseHex(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (foreground, background) => {
  const [darker, lighter] = [foreground, background]
    .map(getLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
};

const listTextPairs = ({ colors, tones, gradient }) => {
  const { onHero, ...surfaceTones } = tones;
  const pageTextColors = {
    text: colors.text,
    textSecondary: colors.textSecondary,
    primary: colors.primary,
    error: tones.error.foreground,
  };
  return [
    ...Object.entries(pageTextColors).flatMap(([name, color]) =>
      ['background', 'surface', 'meshStart', 'meshEnd'].map(base => [
        `${name} on ${base}`,
        color,
        colors[base],
      ]),
    ),
    ...Object.entries(surfaceTones).flatMap(([name, tone]) => [
      [`${name} on its container`, tone.foreground, tone.background],
      [`${name} on a card`, tone.foreground, colors.surface],
      [
        `textSecondary on the ${name} container`,
        colors.textSecondary,
        tone.background,
      ],
    ]),
    ...gradient.map(stop => [`onGradient on ${stop}`, colors.onGradient, stop]),
    ['the hero chip', onHero.foreground, onHero.background],
    ['onPrimary on primary', colors.onPrimary, colors.primary],
    ['text on raisedSurface', colors.text, colors.raisedSurface],
    ['the badge', colors.onGradient, colors.badge],
  ];
};

test('the contrast of black on white is 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['participant', 'light'],
  ['participant', 'dark'],
  ['coordinator', 'light'],
  ['coordinator', 'dark'],
])('%s, %s', (role, scheme) => {
  const theme = createTheme(role, scheme);

  test.each(listTextPairs(theme))(
    '%s meets WCAG AA',
    (name, foreground, background) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['background', 'surface'])(
    'the input outline on %s meets WCAG AA',
    base => {
      expect(
        getContrast(theme.colors.outline, theme.colors[base]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
