import { drawBox } from './solids';
import {
  drawShadow,
  repeatShape,
  shadeColor,
  strokePath,
  drawRectangle,
  transformShapes,
  GLOSS_SHADING,
} from './svg';

/** A stack of timber, `columnCount` pieces wide and `layerCount` high. */
export function drawTimber(color: string, columnCount: number, layerCount: number): string {
  const [width, length, height] = [84 / columnCount - 2, 140, 54 / layerCount - 1];
  const grainColor = shadeColor(color, -0.24);
  const top = repeatShape(3, (index) =>
    strokePath(`M${(width * (index + 1)) / 4} 1q3 35 0 70t0 68`, grainColor, 0.6),
  );
  const side = strokePath(`M1 ${height / 2}q35-3 70 0t68 0`, grainColor, 0.6);
  const front = repeatShape(3, (index) => {
    const scale = (index + 1) / 3.4;
    return strokePath(
      `M${(width * (1 - scale)) / 2} ${height}a${(width * scale) / 2} ${height * scale} 0 0 1 ${width * scale} 0`,
      grainColor,
      0.8,
    );
  });
  const pieces = repeatShape(layerCount, (layer) =>
    repeatShape(columnCount, (column) =>
      drawBox({
        position: [column * (width + 2), ((layer + column) % 2) * 4, layer * (height + 1)],
        size: [width, length, height],
        color: shadeColor(color, ((layer * 2 + column) % 3) * 0.08),
        top,
        side,
        front,
      }),
    ),
  );
  return (
    transformShapes('rotate(-20 102 146)', drawShadow(146, 100, 32)) +
    transformShapes('translate(18 150)', pieces)
  );
}

export function drawSheets(faceColor: string, edgeColor: string, sheetCount: number): string {
  const [width, depth, thickness] = [104, 112, 44 / sheetCount];
  const top = drawRectangle([0, 0, width, depth], 0, faceColor, GLOSS_SHADING);
  const sheets = repeatShape(sheetCount, (index) =>
    drawBox({
      position: [(index % 2) * 2, (index % 3) * 2, index * thickness],
      size: [width, depth, thickness - 0.8],
      color: edgeColor,
      top,
    }),
  );
  return drawShadow(140, 102, 34) + transformShapes('translate(16 138)', sheets);
}

export function drawSteelMesh(): string {
  const grid = repeatShape(6, (index) => `M${8 + index * 20} 0v116M0 ${8 + index * 20}h116`);
  const sheets = ['#98A1AC', '#49515C'].map((color, index) =>
    transformShapes(
      `matrix(1.1 0.2 -0.140 1.020 ${52 - index * 12} ${24 + index * 8})`,
      strokePath(grid, color, 3.4),
      transformShapes('translate(-0.6 -0.6)', strokePath(grid, shadeColor(color, 0.4), 0.9)),
    ),
  );
  return drawShadow(164, 92, 20) + sheets.join('');
}
