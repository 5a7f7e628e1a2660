import { createRandom } from '../random';
import { drawBox } from './solids';
import {
  drawRectangle,
  drawShadow,
  drawSpeckles,
  fillPath,
  GLOSS_SHADING,
  repeatShape,
  shadeColor,
  STANDING_SHADING,
  strokePath,
  transformShapes,
} from './svg';

interface BlockOptions {
  depth: number;
  holeColumns: number;
  holeRows?: number;
  holeColor?: string;
}

export function drawBlock(color: string, options: BlockOptions): string {
  const { depth, holeColumns, holeRows = 1, holeColor = shadeColor(color, -0.78) } = options;
  const [width, height, wall] = [130, 64, 8];
  const [columnPitch, rowPitch] = [(width - wall) / holeColumns, (depth - wall) / holeRows];
  const holes = repeatShape(holeRows, (row) =>
    repeatShape(holeColumns, (column) =>
      drawRectangle(
        [wall + column * columnPitch, wall + row * rowPitch, columnPitch - wall, rowPitch - wall],
        3,
        holeColor,
      ),
    ),
  );
  const block = drawBox({
    position: [0, 0, 0],
    size: [width, depth, height],
    color,
    top: drawSpeckles([0, 0, width, depth], color) + holes,
    front: drawSpeckles([0, 0, width, height], color, 0.6),
    side: drawSpeckles([0, 0, depth, height], color),
  });
  return drawShadow(146, 98, 26) + transformShapes(`translate(${39 - depth * 0.3} 132)`, block);
}

/** A stack of bricks or pavers, each in one of `colors`. */
export function drawBrickStack(...colors: string[]): string {
  const random = createRandom(3);
  const bricks = repeatShape(4, (layer) =>
    repeatShape(3, (row) =>
      repeatShape(layer === 3 ? 3 - row : 3, (column) => {
        const color = shadeColor(random.pickItem(colors), random.getInteger(-8, 8) / 100);
        const front = drawSpeckles([0, 0, 40, 16], color);
        return drawBox({
          position: [column * 42, (2 - row) * 24, layer * 17],
          size: [40, 22, 16],
          color,
          front,
        });
      }),
    ),
  );
  return drawShadow(150, 100, 28) + transformShapes('translate(21 138)', bricks);
}

export function drawHeap(color: string, grainRadius: number): string {
  const random = createRandom(11);
  const outline = 'M14 150C44 128 74 62 94 50q7-4 14 1C128 66 158 130 186 150C160 176 40 176 14 150z';
  const grainCount = Math.min(900, Math.round(9000 / grainRadius ** 2));
  const grains = repeatShape(grainCount, (index) => {
    const level = Math.sqrt(index / grainCount);
    const side = random.getInteger(-100, 100) / 100;
    const x = 100 + side * (6 + 46 * level + 28 * level ** 3);
    const y = 52 + level * (98 + 20 * Math.sqrt(1 - side ** 2));
    const grainColor = shadeColor(color, random.getInteger(-22, 22) / 100 - side * 0.2);
    return transformShapes(
      `translate(${x} ${y}) rotate(${random.getInteger(-50, 50)}) scale(${(grainRadius * random.getInteger(7, 13)) / 10})`,
      fillPath('M-1.1 0l.5-.8 1.1-.1.6.8-.4.9-1.2.1z', shadeColor(grainColor, -0.25)),
      fillPath('M-1.1 0l.5-.8 1.1-.1.3.7-.9.6z', grainColor),
    );
  });
  return drawShadow(158, 100, 24) + fillPath(outline, color, STANDING_SHADING) + grains;
}

const TILE_SIZE = 104;

const TILE_PATTERNS = {
  plain: (color) => drawSpeckles([0, 0, TILE_SIZE, TILE_SIZE], color, 0.35),
  granite: (color) => drawSpeckles([1, 1, TILE_SIZE - 2, TILE_SIZE - 2], color, 1.5),
  marble(color) {
    const veins =
      'M5 14C30 18 22 48 52 54S70 92 99 96M46 5C52 24 80 18 84 34S94 44 99 50M5 66C20 68 22 92 42 99';
    const veinColor = `${shadeColor(color, -0.5)}16`;
    const goldVeins = strokePath(
      'M5 24C34 22 30 60 58 56S84 78 99 76M60 5C62 16 86 12 99 26',
      '#C2A56B',
      0.7,
    );
    return repeatShape(4, (index) => strokePath(veins, veinColor, 9 - index * 2.6)) + goldVeins;
  },
  wood: (color) =>
    repeatShape(17, (index) =>
      strokePath(`M1 ${4 + index * 6}q26 ${(index % 3) * 2 - 2} 52 0t50 0`, shadeColor(color, -0.16), 0.9),
    ) +
    strokePath('M0 26h104M0 52h104M0 78h104M38 0v26M72 26v26M24 52v26M62 78v26', shadeColor(color, -0.5), 1),
  mosaic(color) {
    const random = createRandom(5);
    const pieces = repeatShape(6, (row) =>
      repeatShape(6, (column) =>
        drawRectangle(
          [2 + column * 17, 2 + row * 17, 15, 15],
          1,
          shadeColor(color, random.getInteger(-3, 5) / 10),
        ),
      ),
    );
    return drawRectangle([0, 0, TILE_SIZE, TILE_SIZE], 0, '#F4F4F0') + pieces;
  },
} satisfies Record<string, (color: string) => string>;

export function drawTiles(color: string, pattern: keyof typeof TILE_PATTERNS): string {
  const front = TILE_PATTERNS[pattern](color) + drawRectangle([0, 0, TILE_SIZE, TILE_SIZE], 0, GLOSS_SHADING);
  const tiles = repeatShape(3, (index) =>
    drawBox({
      position: [(2 - index) * 11, (2 - index) * 21, 0],
      size: [TILE_SIZE, 5, TILE_SIZE],
      color,
      front,
    }),
  );
  return drawShadow(160, 96, 22) + transformShapes('translate(27 150)', tiles);
}
