// Renders the app's icons from the mark. Run `npm run brand -w dev` and commit the images.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../../mobile/assets/images/', import.meta.url);

const NAVY = '#00182A';
const LIGHT_BLUE = '#42A5F5';
const DARK_BLUE = '#1479CF';
const GOLD = '#FFB81C';

const MARK_WIDTH = 100;
const BRICK_HEIGHT = 23;
const JOINT_WIDTH = 5;
const MARK_HEIGHT = 3 * BRICK_HEIGHT + 2 * JOINT_WIDTH;
const COLUMN_WIDTH = (MARK_WIDTH + JOINT_WIDTH) / 4;

/** Three courses in running bond. A whole brick spans two columns. */
const BRICKS = [
  { row: 0, column: 2, span: 2, color: GOLD },
  { row: 1, column: 1, span: 2, color: LIGHT_BLUE },
  { row: 1, column: 3, span: 1, color: LIGHT_BLUE },
  { row: 2, column: 0, span: 2, color: DARK_BLUE },
  { row: 2, column: 2, span: 2, color: DARK_BLUE },
];

interface ImageOptions {
  size: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  /** Draws a navy background whose corner radius is this fraction of the width. */
  backgroundRadius?: number;
  /** Replaces the colors of all bricks. */
  color?: string;
}

const IMAGES: Record<string, ImageOptions> = {
  icon: { size: 1024, markScale: 0.6, backgroundRadius: 0 },
  // Android guarantees only a central circle of 61% of an adaptive icon, and 67% of a splash icon.
  'adaptive-icon': { size: 1024, markScale: 0.41 },
  'adaptive-icon-monochrome': { size: 1024, markScale: 0.41, color: '#FFFFFF' },
  'splash-icon': { size: 1024, markScale: 0.52 },
  favicon: { size: 96, markScale: 0.72, backgroundRadius: 0.22 },
  mark: { size: 288, markScale: 1 },
};

function drawImage({ size, markScale, backgroundRadius, color }: ImageOptions): string {
  const side = MARK_WIDTH / markScale;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${side * backgroundRadius}" fill="${NAVY}"/>`;
  const bricks = BRICKS.map((brick) => {
    const x = (side - MARK_WIDTH) / 2 + brick.column * COLUMN_WIDTH;
    const y = (side - MARK_HEIGHT) / 2 + brick.row * (BRICK_HEIGHT + JOINT_WIDTH);
    const width = brick.span * COLUMN_WIDTH - JOINT_WIDTH;
    return `<rect x="${x}" y="${y}" width="${width}" height="${BRICK_HEIGHT}" rx="3.5" fill="${color ?? brick.color}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">${background}${bricks.join('')}</svg>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, options] of Object.entries(IMAGES)) {
  const image = sharp(Buffer.from(drawImage(options)));
  // The App Store rejects an icon that has an alpha channel.
  if (options.backgroundRadius === 0) image.flatten({ background: NAVY });
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)));
}
