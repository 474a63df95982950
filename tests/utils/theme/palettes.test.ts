import { PALETTES } from '../../../src/utils/theme/palettes';

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string): number {
  const [lighter, darker] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the measure gives the known figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  test.each(['text', 'muted', 'accent'] as const)('has %s at 7:1 on both grounds', ink => {
    expect(contrast(palette[ink], palette.bg)).toBeGreaterThanOrEqual(7);
    expect(contrast(palette[ink], palette.surface)).toBeGreaterThanOrEqual(7);
  });

  test('has lines at 4:1 on both grounds', () => {
    expect(contrast(palette.line, palette.bg)).toBeGreaterThanOrEqual(4);
    expect(contrast(palette.line, palette.surface)).toBeGreaterThanOrEqual(4);
  });

  test.each(['green', 'yellow', 'red', 'unknown'] as const)(
    'has the ink of %s at 7:1 and its edge at 4:1',
    light => {
      expect(contrast(palette[light].ink, palette[light].fill)).toBeGreaterThanOrEqual(7);
      expect(contrast(palette[light].edge, palette.bg)).toBeGreaterThanOrEqual(4);
    },
  );
});
