import { illustrationColors as colors } from '@/lib/design/illustrationColors';

const WIDTH = 1200;
const HEIGHT = 900;

const SUN_PATH = 'M 760 230 a 100 100 0 1 0 200 0 a 100 100 0 1 0 -200 0';
const MOUNTAINS_PATH = 'M 0 780 L 420 300 L 660 620 L 840 440 L 1200 780 V 900 H 0 Z';
const SNOW_PATH = 'M 420 300 L 502 410 L 450 390 L 415 430 L 380 390 L 324 410 Z';
const MEADOW_PATH = 'M 0 760 Q 600 620 1200 780 V 900 H 0 Z';

const PALETTES = {
  day: { sky: colors.paleBlue, sun: colors.yellow, mountains: colors.teal, meadow: colors.green },
  evening: { sky: colors.blush, sun: colors.coral, mountains: colors.purple, meadow: colors.teal },
};

/** A JPEG that stands in for a photo. */
export function drawLandscape(timeOfDay: keyof typeof PALETTES): Promise<Blob> {
  const { sky, sun, mountains, meadow } = PALETTES[timeOfDay];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  for (const [path, color] of [
    [`M 0 0 H ${WIDTH} V ${HEIGHT} H 0 Z`, sky],
    [SUN_PATH, sun],
    [MOUNTAINS_PATH, mountains],
    [SNOW_PATH, colors.white],
    [MEADOW_PATH, meadow],
  ] as const) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
