import { themes, TINT_NAMES, type ColorRole } from '../theme';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((surface) => [foreground, surface]));
}

const SURFACES: ColorRole[] = ['background', 'card', 'mutedFill'];

describe.each(Object.values(themes))('$scheme theme', ({ colors, tints }) => {
  test.each([
    ...combineRoles(['text', 'secondaryText', 'link', 'destructiveText'], SURFACES),
    ...combineRoles(['snackbarText', 'snackbarAction'], ['snackbar']),
    ['labelOnFill', 'buttonFill'],
  ])('%s on %s meets AA for text', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      TEXT_CONTRAST,
    );
  });

  test.each([
    ...combineRoles(['accentIcon', 'controlOutline', 'focus', 'completed'], SURFACES),
    ...combineRoles(['labelOnFill'], ['accentIcon', 'completed']),
  ])('%s on %s meets AA for graphics', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
  });

  test.each(TINT_NAMES)('%s text meets AA on its fill and on every surface', (tintName) => {
    const { text, fill } = tints[tintName];
    const backgrounds = [fill, ...SURFACES.map((surface) => colors[surface])];
    const contrasts = backgrounds.map((background) => getContrast(text, background));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test('the label of a destructive button meets AA on its fill', () => {
    expect(getContrast(colors.destructiveText, tints.red.fill)).toBeGreaterThanOrEqual(
      TEXT_CONTRAST,
    );
  });
});
