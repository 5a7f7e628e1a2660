import {
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawShadow,
  fillPath,
  repeatShape,
  shadeColor,
  STANDING_SHADING,
  strokePath,
} from './svg';

const DROP_PATH = 'M100 98c7 10 11 15 11 21a11 11 0 0 1-22 0c0-6 4-11 11-21z';

export function drawBag(paperColor: string, printColor: string): string {
  const outline = 'M50 28q50 8 100 0l-2 14q9 26 8 60t-5 58l4 13q-55 8-110 0l4-13q-4-24-5-58t8-60z';
  const creaseColor = shadeColor(paperColor, -0.22);
  return [
    drawShadow(175, 76),
    fillPath(outline, paperColor),
    fillPath('M45 74q55 8 110 0q2 28 0 58q-55 8-110 0q-2-30 0-58z', printColor),
    fillPath('M46.5 64q53 8 107 0l.8 5q-54 8-108.6 0z', printColor),
    drawCircle([100, 107], 22, '#FFFFFF'),
    repeatShape(3, (row) =>
      repeatShape(row + 1, (column) =>
        drawRectangle([95.5 - row * 5.25 + column * 10.5, 94 + row * 7.5, 9, 6], 1, printColor),
      ),
    ),
    strokePath('M72 148h56', printColor, 4),
    strokePath('M84 156h32', creaseColor, 2.5),
    strokePath(
      'M52 42q48 8 96 0M50 162q50 8 100 0M53 43l12 11M147 43l-12 11M50 160l10-11M150 160l-10-11',
      creaseColor,
      1,
    ),
    repeatShape(15, (index) =>
      strokePath(`M${56 + index * 6} ${35 + 3.5 * Math.sin((index / 14) * Math.PI)}h3`, creaseColor, 1),
    ),
    fillPath(outline, STANDING_SHADING),
  ].join('');
}

export function drawBucket(labelColor: string, bodyColor = '#F7F7F4'): string {
  const outline = 'M44 56l10 106a46 14 0 0 0 92 0l10-106z';
  return [
    drawShadow(170, 72, 16),
    fillPath(outline, bodyColor),
    fillPath('M46 76a54 14 0 0 0 108 0l-6.2 66a48 14 0 0 1-95.6 0z', labelColor),
    fillPath(DROP_PATH, '#FFFFFF'),
    strokePath('M80 141q20 4 40 0', '#FFFFFF', 3.5),
    fillPath(outline, STANDING_SHADING),
    fillPath('M40 46v10a60 15 0 0 0 120 0v-10z', labelColor, STANDING_SHADING),
    drawEllipse([100, 46], 60, 15, shadeColor(labelColor, 0.3)),
    drawEllipse([100, 46.5], 52, 11.5, labelColor),
    strokePath('M43 72C24 2 176 2 157 72', '#6B7480', 2.2),
    strokePath('M86 20h28', '#2B313A', 6),
  ].join('');
}

export function drawPaintTin(paintColor: string): string {
  const outline = 'M52 54v102a48 15 0 0 0 96 0V54z';
  return [
    drawShadow(165, 72, 17),
    fillPath(outline, '#C3CAD2'),
    fillPath('M52 68a48 15 0 0 0 96 0v78a48 15 0 0 1-96 0z', '#FAFAF7'),
    fillPath('M52 124a48 15 0 0 0 96 0v22a48 15 0 0 1-96 0z', paintColor),
    fillPath(DROP_PATH, paintColor),
    fillPath(outline, STANDING_SHADING),
    drawEllipse([100, 54], 50, 16, '#8B949E'),
    drawEllipse([100, 53], 48, 14.5, '#E8ECF0'),
    drawEllipse([100, 54], 42, 11.5, paintColor),
    fillPath('M66 59v26a4 4 0 0 0 8 0v-9a3 3 0 0 1 6 0v18a4.5 4.5 0 0 0 9 0V62z', paintColor),
    strokePath('M92 49q18-2 32 3', shadeColor(paintColor, 0.45), 2),
    strokePath('M51 72C34 4 166 4 149 72', '#6B7480', 2.2),
  ].join('');
}

export function drawWaterTank(color: string): string {
  const outline = 'M48 72q2-32 52-34t52 34v90a52 14 0 0 1-104 0z';
  return [
    drawShadow(170, 78, 16),
    fillPath(outline, color),
    repeatShape(4, (index) =>
      strokePath(`M49 ${74 + index * 23}a51 12 0 0 0 102 0`, shadeColor(color, -0.22), 4),
    ),
    fillPath(outline, STANDING_SHADING),
    fillPath('M79 30v12a21 6 0 0 0 42 0V30z', '#263241', STANDING_SHADING),
    drawEllipse([100, 30], 21, 6, '#4A5A6E'),
    drawCircle([80, 164], 5.5, '#C9A13B'),
    drawCircle([80, 164], 3, '#4A3A12'),
  ].join('');
}

export function drawWaterHeater(): string {
  return [
    drawShadow(182, 56),
    strokePath('M82 158v20', '#D93A32', 7),
    strokePath('M118 158v20', '#1F74C9', 7),
    drawRectangle([56, 20, 88, 144], 26, '#FBFBF9', STANDING_SHADING),
    strokePath('M57 46q43 9 86 0M57 136q43 9 86 0', '#A9B1BA', 1.2),
    drawCircle([100, 80], 16, '#37424F'),
    drawCircle([100, 80], 13, '#FFFFFF'),
    strokePath('M91 83a9 9 0 0 1 9-12', '#1F74C9', 2.5),
    strokePath('M100 71a9 9 0 0 1 9 12M100 82l4-6', '#D93A32', 2.5),
    drawRectangle([84, 114, 32, 13], 6, '#37424F'),
    drawCircle([92, 120.5], 2.6, '#FF8A3C'),
  ].join('');
}
