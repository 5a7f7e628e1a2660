import {
  drawEllipse,
  fillPath,
  drawRectangle,
  LYING_SHADING,
  shadeColor,
  transformShapes,
  type Point,
} from './svg';

type Vector = [x: number, y: number, z: number];

interface Box {
  /** The bottom front left corner. x runs to the right, y to the back and z upwards. */
  position: Vector;
  size: Vector;
  color: string;
  /** Shapes on a face, in that face's own coordinates. */
  top?: string;
  front?: string;
  side?: string;
}

const X_AXIS: Point = [0.94, 0.22];
const Y_AXIS: Point = [0.6, -0.42];

/** Draws relative to the origin. Boxes must be drawn from the bottom, the back and the left. */
export function drawBox({ position, size, color, top = '', front = '', side = '' }: Box): string {
  const [x, y, z] = position;
  const [width, depth, height] = size;
  const drawFace = (
    matrix: number[],
    [faceWidth, faceHeight]: Point,
    shapes: string,
    light: string,
  ): string =>
    transformShapes(
      `matrix(${matrix.join(' ')})`,
      drawRectangle([0, 0, faceWidth, faceHeight], 0, color),
      shapes,
      `<rect width="${faceWidth}" height="${faceHeight}" fill="${light}" stroke="#00000038" stroke-width="0.5"/>`,
    );
  return transformShapes(
    `translate(${x * X_AXIS[0] + y * Y_AXIS[0]} ${x * X_AXIS[1] + y * Y_AXIS[1] - z - height})`,
    drawFace([...X_AXIS, 0, 1, 0, 0], [width, height], front, '#00000010'),
    drawFace([...Y_AXIS, 0, 1, width * X_AXIS[0], width * X_AXIS[1]], [depth, height], side, '#00000050'),
    drawFace([...X_AXIS, ...Y_AXIS, 0, 0], [width, depth], top, '#FFFFFF2C'),
  );
}

interface Cylinder {
  /** The center of the near end. */
  center: Point;
  radius: number;
  length: number;
  color: string;
  /** Shapes on the body, whose axis is x, and on the near end, whose center is the origin. */
  body?: string;
  end?: string;
}

/** A lying cylinder that recedes to the upper right. */
export function drawCylinder({ center, radius, length, color, body = '', end = '' }: Cylinder): string {
  const outline = `M0 ${-radius}h${length}a${radius * 0.85} ${radius} 0 0 1 0 ${2 * radius}H0z`;
  return transformShapes(
    `translate(${center.join(' ')}) rotate(-30)`,
    fillPath(outline, color),
    body,
    fillPath(outline, LYING_SHADING),
    transformShapes('scale(0.85 1)', drawEllipse([0, 0], radius, radius, shadeColor(color, 0.25)), end),
  );
}

/** The near ends of a pyramid of cylinders, in drawing order. */
export function listStackCenters(radius: number, bottomCount: number, rowCount: number): Point[] {
  const centers: Point[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < bottomCount - row; column++) {
      const offset = (2 * column + row - bottomCount + 1) * radius * 0.9;
      centers.push([62 + offset, 158 - radius + offset * 0.22 - row * radius * 1.72]);
    }
  }
  return centers;
}
