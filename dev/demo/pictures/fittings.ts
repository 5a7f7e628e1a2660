import { drawBox } from './solids';
import {
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawShadow,
  fillPath,
  GLOSS_SHADING,
  LYING_SHADING,
  repeatShape,
  shadeColor,
  STANDING_SHADING,
  strokePath,
  transformShapes,
} from './svg';

export function drawElbow(color: string): string {
  const bend = 'M72 136v-18q0-46 46-46h16';
  return [
    drawShadow(172, 74),
    strokePath(bend, shadeColor(color, -0.25), 54),
    repeatShape(10, (index) =>
      transformShapes(
        `translate(${-index} ${-index})`,
        strokePath(bend, shadeColor(color, index * 0.05 - 0.2), 50 - index * 5),
      ),
    ),
    fillPath('M40 128a32 7 0 0 0 64 0v38a32 8 0 0 1-64 0z', color, STANDING_SHADING),
    fillPath('M126 40a10 32 0 0 0 0 64h32V40z', color, LYING_SHADING),
    drawEllipse([158, 72], 13, 32, shadeColor(color, 0.25)),
    drawEllipse([158, 72], 10, 27, shadeColor(color, -0.65)),
  ].join('');
}

export function drawValve(): string {
  const brass = '#D2A63F';
  return [
    drawShadow(160, 86),
    drawRectangle([88, 66, 20, 36], 2, brass, STANDING_SHADING),
    drawRectangle([22, 104, 152, 38], 3, brass, LYING_SHADING),
    repeatShape(4, (index) =>
      strokePath(`M${26 + index * 4} 105v36M${158 + index * 4} 105v36`, '#86661C', 1.2),
    ),
    drawRectangle([62, 92, 72, 62], 18, brass, LYING_SHADING),
    repeatShape(2, (index) =>
      drawRectangle([42 + index * 88, 95, 24, 56], 3, shadeColor(brass, 0.1), LYING_SHADING),
    ),
    strokePath('M43 111h22M43 135h22M131 111h22M131 135h22', '#86661C', 1),
    strokePath('M86 66h26l14-14h10', '#98A1AC', 6),
    drawRectangle([124, 44, 58, 15], 7, '#D93A32', LYING_SHADING),
    drawRectangle([91, 55, 14, 9], 2, '#B8C0C9', STANDING_SHADING),
  ].join('');
}

export function drawBreaker(): string {
  const front = repeatShape(2, (index) =>
    transformShapes(
      `translate(${index * 38} 0)`,
      strokePath('M0 0v120', '#A9B1BA', 1),
      repeatShape(
        2,
        (row) =>
          drawCircle([19, 13 + row * 94], 7, '#4A535E') + strokePath(`M15 ${13 + row * 94}h8`, '#D5DAE0', 2),
      ),
      drawRectangle([1, 29, 36, 6], 0, '#2E9E5B'),
      strokePath('M7 43h16M7 49h10', '#6B7480', 2),
      drawRectangle([9, 58, 20, 34], 2, '#2B313A'),
    ),
  );
  const lever = drawRectangle([6, 61, 64, 14], 3, '#F07A1E', LYING_SHADING);
  const box = drawBox({ position: [0, 0, 0], size: [76, 54, 120], color: '#F6F7F8', front: front + lever });
  return drawShadow(168, 78, 18) + transformShapes('translate(48 162)', box);
}

export function drawWallSocket(): string {
  const outlets = repeatShape(2, (index) =>
    transformShapes(
      `translate(${62 + index * 76} 0)`,
      drawRectangle([-9, 64, 18, 22], 3, '#D5DAE0', LYING_SHADING),
      drawRectangle([-5, 66, 10, 3], 1, '#D93A32'),
      fillPath('M-3 94h6v14h-6zM-20 118h14v6h-14zM6 118h14v6H6z', '#232931'),
    ),
  );
  return (
    drawShadow(150, 94) +
    drawRectangle([23, 56, 160, 92], 10, '#98A1AC') +
    drawRectangle([19, 52, 160, 92], 10, '#FFFFFF', GLOSS_SHADING) +
    outlets
  );
}
