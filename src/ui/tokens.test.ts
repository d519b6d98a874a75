import { palettes, type ColorName } from './tokens';

const TONES = ['accent', 'warning', 'danger', 'info', 'pattern', 'neutral'] as const;
const TEXT_COLORS = ['primary', 'secondary', 'tertiary', ...TONES] as const;
const SURFACES = ['background', 'card', 'sheet'] as const;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'] as const)('%s palette', (scheme) => {
  function computeContrast(...colorNames: ColorName[]) {
    const luminances = colorNames.map((name) => computeLuminance(palettes[scheme][name]));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  it.each(TEXT_COLORS)('gives %s text a contrast of 4.5 on every surface', (color) => {
    const contrasts = SURFACES.map((surface) => computeContrast(color, surface));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('gives %s text a contrast of 4.5 on its tint', (tone) => {
    expect(computeContrast(tone, `${tone}Tint`)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['button', 'accent', 'danger'] as const)(
    'gives a label on %s a contrast of 4.5',
    (fill) => {
      expect(computeContrast('inverse', fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(TONES)('gives %s chart marks a contrast of 3 on a card', (tone) => {
    expect(computeContrast(`${tone}Fill`, 'card')).toBeGreaterThanOrEqual(3);
  });
});
