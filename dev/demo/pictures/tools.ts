import {
  drawCircle,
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

const STEEL = '#8E99A6';
const WOOD = '#C98F4A';
const RUBBER = '#262C34';

function drawTiltedTool(...shapes: string[]): string {
  return drawShadow(174, 76) + transformShapes('rotate(42 100 100)', ...shapes);
}

export function drawTrowel(): string {
  return drawTiltedTool(
    fillPath('M100 198Q66 144 62 108q18-14 38-14t38 14q-4 36-38 90z', STEEL, GLOSS_SHADING),
    fillPath('M100 198V94q20 0 38 14q-4 36-38 90z', '#00000020'),
    strokePath('M100 122V92l7-10V68', '#4A535E', 6),
    drawRectangle([96, 4, 22, 64], 10, WOOD, STANDING_SHADING),
    drawRectangle([98, 60, 18, 12], 2, '#C3CAD2', STANDING_SHADING),
  );
}

export function drawShovel(): string {
  return drawTiltedTool(
    drawRectangle([94, 26, 12, 104], 2, WOOD, STANDING_SHADING),
    strokePath('M83 4h34q0 22-17 26q-17-4-17-26z', '#D93A32', 7),
    fillPath('M70 130h60v32q-2 28-30 40q-28-12-30-40z', '#566170', STANDING_SHADING),
    fillPath('M92 110h16v30l-8 24-8-24z', '#3A434F', STANDING_SHADING),
  );
}

export function drawHammer(): string {
  return drawTiltedTool(
    drawRectangle([91, 44, 18, 100], 3, '#F2B21B', STANDING_SHADING),
    drawRectangle([88, 116, 24, 76], 9, RUBBER, STANDING_SHADING),
    fillPath('M68 32h12l6-6h24q32 2 46 36q-22-16-42-13v11H86V50l-6-3H68z', STEEL, LYING_SHADING),
    drawRectangle([52, 24, 18, 31], 4, STEEL, LYING_SHADING),
  );
}

export function drawSpiritLevel(): string {
  return drawTiltedTool(
    drawRectangle([82, 2, 36, 196], 5, RUBBER),
    drawRectangle([82, 13, 36, 174], 0, '#F2B21B', STANDING_SHADING),
    repeatShape(3, (index) =>
      transformShapes(
        `translate(100 ${42 + index * 58})`,
        drawCircle([0, 0], 13, RUBBER),
        drawRectangle([-5, -11, 10, 22], 4, '#9BE33B'),
        drawCircle([0, 0], 3.5, '#F4FFE2'),
      ),
    ),
  );
}

export function drawWheelbarrow(color: string): string {
  return [
    drawShadow(160, 88),
    drawCircle([50, 136], 24, RUBBER),
    drawCircle([50, 136], 13, '#F2B21B'),
    strokePath('M50 136l80-20 42-40h8M104 123l24 35h6l2-47', '#566170', 5),
    strokePath('M170 77l15-2', RUBBER, 8),
    drawCircle([50, 136], 4, '#C3CAD2'),
    fillPath('M20 68h132l-16 44q-3 7-11 8l-52 2q-9 0-15-7z', color, STANDING_SHADING),
    fillPath('M18 68q20-16 70-16t66 16q-20 10-66 10t-70-10z', shadeColor(color, -0.45)),
    strokePath('M18 68q20-16 70-16t66 16q-20 10-66 10t-70-10z', shadeColor(color, 0.25), 3.5),
  ].join('');
}

export function drawHelmet(color: string): string {
  return [
    drawShadow(152, 90, 18),
    fillPath('M36 118q-18 10-16 20q26 18 80 18t80-18q2-10-16-20z', shadeColor(color, -0.25)),
    fillPath('M36 114q-18 10-16 21q26 16 80 16t80-16q2-11-16-21z', color, GLOSS_SHADING),
    fillPath('M36 120C36 24 164 24 164 120q-24 14-64 14t-64-14z', color, STANDING_SHADING),
    fillPath('M87 46q13-5 26 0l-3 68q-10 4-20 0z', shadeColor(color, 0.15), STANDING_SHADING),
    strokePath('M68 70q-9 18-8 40M132 70q9 18 8 40', shadeColor(color, -0.22), 3),
  ].join('');
}
