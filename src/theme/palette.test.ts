import { PALETTES } from './palette';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

test.each(Object.entries(PALETTES))(
  '%s text pairs reach 4.5:1',
  (_colorScheme, palette) => {
    const tones = Object.values(palette.tones);
    const pairs = [
      ...listPairs(
        [
          palette.text,
          palette.textSecondary,
          palette.textLabel,
          palette.accent,
        ],
        [
          palette.page,
          palette.card,
          palette.accentTint,
          ...tones.map(tone => tone.background),
        ],
      ),
      ...tones.flatMap(tone =>
        listPairs(
          [tone.foreground],
          [tone.background, palette.card, palette.page],
        ),
      ),
      ...listPairs(
        [palette.onFill],
        [palette.accentFill, palette.dangerFill, palette.successFill],
      ),
      ...listPairs(
        [palette.onFill, palette.onFillSecondary],
        [palette.banner, palette.bannerInset],
      ),
    ];

    expect(pairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
