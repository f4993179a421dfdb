import { expect, test } from '@jest/globals';
import { dark, light } from '../palettes';

/** WCAG 2's relative luminance of `#RRGGBB`. */
function luminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(pair: string[]): number {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries({ light, dark }))(
  'text in the %s scheme has a contrast of 4.5 on every surface it is set on',
  (_name, { colors, tones }) => {
    const plainSurfaces = [colors.page, colors.card];
    const surfaces = [
      ...plainSurfaces,
      colors.track,
      colors.bar,
      ...Object.values(tones).map(({ fill }) => fill),
    ];
    const pairs = [
      ...surfaces.flatMap((surface) =>
        [colors.text, colors.quiet, colors.link].map((ink) => [ink, surface]),
      ),
      ...Object.values(tones).flatMap(({ text, fill }) =>
        [fill, ...plainSurfaces].map((surface) => [text, surface]),
      ),
      [colors.placeholder, colors.card],
      [colors.onAction, colors.action],
      [colors.onChosen, colors.chosen],
      [colors.onBadge, colors.badge],
      [colors.onBar, colors.bar],
      [colors.onBarChosen, colors.barChosen],
    ];

    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
