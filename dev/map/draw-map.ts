import type { Point } from '@/lib/geo/mercator';

import { type Camera, convertPositionToPixel } from './camera';
import { drawStreets, PARK_COLOR } from './draw-streets';
import { CITIES, type Coordinate, ISLANDS, PARKS, RIVERS } from './geography';
import { MAJOR_STATIONS, RAILWAYS, STATIONS } from './railways';

const LAND_COLOR = '#eeeef2';
const WATER_COLOR = '#bcdcf5';
const LABEL_COLOR = '#5a5a70';
const HALO_COLOR = '#ffffff';
const METERS_PER_DEGREE = 90_500;
const MIN_SCALE_FOR_RAILWAYS = 900;
const MIN_SCALE_FOR_ALL_STATIONS = 6000;

function convertToPixel(camera: Camera, [lat, lng]: Coordinate): Point {
  return convertPositionToPixel(camera, { lat, lng });
}

function buildPath(camera: Camera, coordinates: Coordinate[]): Path2D {
  const path = new Path2D();
  for (const coordinate of coordinates) {
    const { x, y } = convertToPixel(camera, coordinate);
    path.lineTo(x, y);
  }
  return path;
}

/** Builds a Catmull-Rom spline, which passes through every coordinate. */
function buildCurve(camera: Camera, coordinates: Coordinate[]): Path2D {
  const pixels = coordinates.map((coordinate) => convertToPixel(camera, coordinate));
  const path = new Path2D();
  pixels.forEach((end, index) => {
    const start = pixels[index - 1];
    if (!start) return path.moveTo(end.x, end.y);
    const previous = pixels[index - 2] ?? start;
    const next = pixels[index + 1] ?? end;
    path.bezierCurveTo(
      start.x + (end.x - previous.x) / 8,
      start.y + (end.y - previous.y) / 8,
      end.x - (next.x - start.x) / 8,
      end.y - (next.y - start.y) / 8,
      end.x,
      end.y,
    );
  });
  return path;
}

function strokePath(context: CanvasRenderingContext2D, path: Path2D, color: string, width: number) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function drawLabel(context: CanvasRenderingContext2D, name: string, pixel: Point, size: number) {
  const dot = new Path2D();
  dot.arc(pixel.x, pixel.y, size / 3, 0, 2 * Math.PI);
  context.fillStyle = HALO_COLOR;
  context.fill(dot);
  strokePath(context, dot, LABEL_COLOR, 1.5);

  context.font = `600 ${size}px sans-serif`;
  context.textAlign = 'center';
  context.strokeStyle = HALO_COLOR;
  context.lineWidth = 3;
  context.strokeText(name, pixel.x, pixel.y + size + 7);
  context.fillStyle = LABEL_COLOR;
  context.fillText(name, pixel.x, pixel.y + size + 7);
}

function drawLand(context: CanvasRenderingContext2D, camera: Camera) {
  const land = new Path2D();
  ISLANDS.forEach((island) => land.addPath(buildPath(camera, island)));
  context.save();
  context.fillStyle = LAND_COLOR;
  context.fill(land);
  context.clip(land);
  drawStreets(context, camera);
  context.restore();

  context.fillStyle = PARK_COLOR;
  PARKS.forEach((park) => context.fill(buildPath(camera, park)));
  for (const river of RIVERS) {
    const width = (river.widthMeters / METERS_PER_DEGREE) * camera.scale;
    strokePath(context, buildCurve(camera, river.path), WATER_COLOR, width);
  }
}

function drawRailways(context: CanvasRenderingContext2D, camera: Camera) {
  const showsAllStations = camera.scale >= MIN_SCALE_FOR_ALL_STATIONS;
  const width = showsAllStations ? 3.5 : 2;
  for (const railway of RAILWAYS) {
    const curve = buildCurve(camera, railway.path);
    strokePath(context, curve, HALO_COLOR, width + 2);
    strokePath(context, curve, railway.color, width);
  }
  for (const [name, coordinate] of Object.entries(STATIONS)) {
    const isMajor = MAJOR_STATIONS.includes(name);
    if (isMajor || showsAllStations) {
      drawLabel(context, name, convertToPixel(camera, coordinate), isMajor ? 13 : 11);
    }
  }
}

export function drawMap(canvas: HTMLCanvasElement, camera: Camera) {
  canvas.width = camera.width * devicePixelRatio;
  canvas.height = camera.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.fillStyle = WATER_COLOR;
  context.fillRect(0, 0, camera.width, camera.height);

  drawLand(context, camera);
  if (camera.scale >= MIN_SCALE_FOR_RAILWAYS) {
    drawRailways(context, camera);
  } else {
    for (const [name, coordinate] of Object.entries(CITIES)) {
      drawLabel(context, name, convertToPixel(camera, coordinate), 12);
    }
  }
}
