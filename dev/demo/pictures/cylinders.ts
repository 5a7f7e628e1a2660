import { drawCylinder, listStackCenters } from './solids';
import { drawCircle, drawShadow, fillPath, repeatShape, shadeColor, strokePath } from './svg';

const STACK_WIDTH = 96;
const STACK_LENGTH = 98;

function drawStackShadow(): string {
  return `<g transform="rotate(-22 102 140)">${drawShadow(142, 96, 32)}</g>`;
}

/** Mills paint the ends of a bundle to mark its diameter. */
export function drawRebar(diameterMm: number, endColor: string): string {
  const radius = 2.5 + diameterMm * 0.42;
  const bottomCount = Math.round(STACK_WIDTH / (2 * radius));
  const body = repeatShape(15, (index) =>
    strokePath(
      `M${5 + index * 6.3} ${-radius}q${radius} ${radius * 0.6} ${radius * 0.6} ${radius * 1.9}`,
      '#2C323A',
      1.7,
    ),
  );
  const end = drawCircle([0, 0], radius - 0.6, endColor);
  const bars = listStackCenters(radius, bottomCount, Math.ceil(bottomCount * 0.6)).map((center) =>
    drawCylinder({ center, radius, length: STACK_LENGTH, color: '#636C78', body, end }),
  );
  return drawStackShadow() + bars.join('');
}

export function drawPipes(color: string, bottomCount: number): string {
  const radius = STACK_WIDTH / (2 * bottomCount);
  const end =
    drawCircle([0, 0], radius * 0.78, shadeColor(color, -0.4)) +
    drawCircle([radius * 0.14, 0], radius * 0.64, shadeColor(color, -0.72));
  const pipes = listStackCenters(radius, bottomCount, Math.min(bottomCount, 4)).map((center) =>
    drawCylinder({ center, radius, length: STACK_LENGTH - 6, color, end }),
  );
  return drawStackShadow() + pipes.join('');
}

export function drawRoll(color: string, labelColor: string): string {
  const radius = 38;
  const body = fillPath(`M32 ${-radius}h32a32 ${radius} 0 0 1 0 76h-32a32 ${radius} 0 0 0 0-76z`, labelColor);
  const spiral = repeatShape(11, (index) => `a1 1 0 0 1 ${(index % 2 ? -1 : 1) * (10 + index * 6)} 0`);
  const end =
    strokePath(`M-5 0${spiral}`, shadeColor(color, -0.45), 1.5) +
    drawCircle([-1, 1], 6, shadeColor(color, -0.7));
  return drawStackShadow() + drawCylinder({ center: [60, 126], radius, length: 94, color, body, end });
}

export function drawCableReel(cableColor: string): string {
  const flange = { radius: 58, length: 6, color: '#C79A5F' };
  const windings = repeatShape(12, (index) =>
    strokePath(`M${index * 5} -46a39 46 0 0 1 0 92`, shadeColor(cableColor, -0.4), 1.1),
  );
  const hub = [
    drawCircle([0, 0], 34, cableColor),
    drawCircle([0, 0], 22, '#F4F1EA'),
    drawCircle([0, 0], 11, '#3B2C1A'),
    repeatShape(6, (index) =>
      drawCircle(
        [46 * Math.cos((index * Math.PI) / 3), 46 * Math.sin((index * Math.PI) / 3)],
        2.6,
        '#6E5330',
      ),
    ),
  ].join('');
  return [
    drawStackShadow(),
    drawCylinder({ ...flange, center: [124, 84] }),
    drawCylinder({ center: [76, 112], radius: 46, length: 56, color: cableColor, body: windings }),
    drawCylinder({ ...flange, center: [72, 114], end: hub }),
    strokePath('M150 122q16 22 4 38t16 14', cableColor, 4.5),
    strokePath('M172 174l9-1', '#C8733A', 2.4),
  ].join('');
}

export function drawCoil(color: string, strandWidth: number): string {
  const turnCount = Math.round(44 / strandWidth);
  const turns = repeatShape(turnCount, (turn) =>
    repeatShape(Math.round(24 / strandWidth), (layer) => {
      const radius = 46 + layer * strandWidth + Math.sin(turn * 2.4) * 1.2;
      const ring = `M${100 - radius} ${126 - turn * strandWidth}a${radius} ${radius / 2} 0 1 0 0-0.01z`;
      return (
        strokePath(ring, shadeColor(color, -0.5), strandWidth) +
        strokePath(ring, shadeColor(color, (turn / turnCount - 0.7) * 0.4), strandWidth * 0.55)
      );
    }),
  );
  const ties = 'M70 100l-18 11v42M130 100l18 11v42';
  return drawShadow(142, 92, 36) + turns + strokePath(ties, '#EDEFF2', 3.5);
}
