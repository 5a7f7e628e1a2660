import { createRandom } from '../random';

export type Point = [x: number, y: number];
export type Bounds = [x: number, y: number, width: number, height: number];

/** Translucent gradients that make a flat shape look like a lying or a standing cylinder. */
export const LYING_SHADING = 'url(#lying)';
export const STANDING_SHADING = 'url(#standing)';
export const GLOSS_SHADING = 'url(#gloss)';

/** Mixes a #RRGGBB color with white (`amount` up to 1) or with black (`amount` down to -1). */
export function shadeColor(color: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = Buffer.from(color.slice(1), 'hex').map(
    (value) => value + (target - value) * Math.abs(amount),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Paints the path once for each fill, in order. */
export function fillPath(path: string, ...fills: string[]): string {
  return fills.map((fill) => `<path d="${path}" fill="${fill}"/>`).join('');
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRectangle([x, y, width, height]: Bounds, radius: number, ...fills: string[]): string {
  return fills
    .map(
      (fill) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`,
    )
    .join('');
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(center: Point, radius: number, fill: string): string {
  return drawEllipse(center, radius, radius, fill);
}

export function drawShadow(y: number, radiusX: number, radiusY = radiusX / 6): string {
  return drawEllipse([102, y], radiusX, radiusY, 'url(#shadow)');
}

/** Scatters lighter and darker dots of `color` over a rectangle. */
export function drawSpeckles([x, y, width, height]: Bounds, color: string, radius = 0.5): string {
  const random = createRandom(7);
  return repeatShape((width * height) / (60 * radius), () =>
    drawCircle(
      [x + random.getInteger(1, width - 1), y + random.getInteger(1, height - 1)],
      (radius * random.getInteger(5, 12)) / 10,
      shadeColor(color, random.getInteger(-4, 4) * radius * 0.12),
    ),
  );
}
