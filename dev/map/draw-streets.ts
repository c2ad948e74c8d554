/** Invents a street pattern: a distorted lattice of districts, each divided into blocks. */

import type { Point } from '@/lib/geo/mercator';

import { type Camera, convertPixelToPoint, convertPointToPixel } from './camera';

type Quad = [topLeft: Point, topRight: Point, bottomRight: Point, bottomLeft: Point];

const DISTRICT_DEGREES = 0.0065;
const MIN_DISTRICT_PIXELS = 14;
const MIN_PIXELS_FOR_BLOCKS = 60;
const POCKET_PARK_PROBABILITY = 0.025;
const BUILT_UP_PROBABILITY = 0.3;

export const PARK_COLOR = '#cfe9cd';
const BLOCK_COLOR = '#eeeef2';
const BUILT_UP_COLOR = '#e7e7ee';
const ROAD_COLOR = '#ffffff';

/** Returns a number in [0, 1) that depends only on the arguments. */
function hashCell(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function getLatticePixel(camera: Camera, column: number, row: number): Point {
  const offsetX = 0.55 * Math.sin(row * 0.6 + column * 0.2) + 0.3 * hashCell(column, row, 1);
  const offsetY = 0.55 * Math.sin(column * 0.5 - row * 0.15) + 0.3 * hashCell(column, row, 2);
  return convertPointToPixel(camera, {
    x: (column + offsetX) * DISTRICT_DEGREES,
    y: (row + offsetY) * DISTRICT_DEGREES,
  });
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function splitQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad, fraction: number): Quad[] {
  const top = interpolatePoint(topLeft, topRight, fraction);
  const bottom = interpolatePoint(bottomLeft, bottomRight, fraction);
  // Each half is rotated by one corner, so that the next split runs across this one.
  return [
    [top, bottom, bottomLeft, topLeft],
    [topRight, bottomRight, bottom, top],
  ];
}

function traceQuad(context: CanvasRenderingContext2D, quad: Quad) {
  context.beginPath();
  quad.forEach(({ x, y }) => context.lineTo(x, y));
  context.closePath();
}

function getBlockColor(randomValue: number): string {
  if (randomValue < POCKET_PARK_PROBABILITY) return PARK_COLOR;
  return randomValue < BUILT_UP_PROBABILITY ? BUILT_UP_COLOR : BLOCK_COLOR;
}

function drawBlocks(
  context: CanvasRenderingContext2D,
  district: Quad,
  column: number,
  row: number,
) {
  let blocks = [district];
  for (let depth = 0; depth < 5; depth += 1) {
    blocks = blocks.flatMap((block, index) =>
      splitQuad(block, 0.38 + 0.24 * hashCell(column, row, depth * 50 + index)),
    );
  }
  blocks.forEach((block, index) => {
    traceQuad(context, block);
    context.fillStyle = getBlockColor(hashCell(column, row, 500 + index));
    context.fill();
    context.stroke();
  });
}

export function drawStreets(context: CanvasRenderingContext2D, camera: Camera) {
  const districtPixels = DISTRICT_DEGREES * camera.scale;
  if (districtPixels < MIN_DISTRICT_PIXELS) return;

  const topLeft = convertPixelToPoint(camera, { x: 0, y: 0 });
  const firstColumn = Math.floor(topLeft.x / DISTRICT_DEGREES) - 1;
  const firstRow = Math.floor(topLeft.y / DISTRICT_DEGREES) - 1;
  const lastColumn = firstColumn + camera.width / districtPixels + 3;
  const lastRow = firstRow + camera.height / districtPixels + 3;
  const districts: Quad[] = [];

  context.strokeStyle = ROAD_COLOR;
  context.lineWidth = districtPixels / 75;
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = firstRow; row <= lastRow; row += 1) {
      const district: Quad = [
        getLatticePixel(camera, column, row),
        getLatticePixel(camera, column + 1, row),
        getLatticePixel(camera, column + 1, row + 1),
        getLatticePixel(camera, column, row + 1),
      ];
      districts.push(district);
      if (districtPixels >= MIN_PIXELS_FOR_BLOCKS) drawBlocks(context, district, column, row);
    }
  }

  context.lineWidth = Math.max(0.8, districtPixels / 26);
  for (const district of districts) {
    traceQuad(context, district);
    context.stroke();
  }
}
