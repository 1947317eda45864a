import { range } from 'es-toolkit/math/range';
import type { ColorScheme } from '../../../../src/theme/palette';
import { toPixel, type Camera, type Point, type Size } from './camera';

const MAP_COLORS = {
  light: {
    land: '#ECEEF1',
    park: '#CFE8CF',
    water: '#B5D5F5',
    street: '#FAFBFC',
    road: '#FFFFFF',
    highway: '#F9E2A8',
  },
  dark: {
    land: '#1E222B',
    park: '#1D3529',
    water: '#183052',
    street: '#2A2F3B',
    road: '#383F4E',
    highway: '#5A5440',
  },
};

const STREET_SPACING_M = 200;
const ROAD_SPACING_M = 4 * STREET_SPACING_M;
const HIGHWAY_SPACING_M = 5 * ROAD_SPACING_M;
const RIVER_SPACING_M = 12_000;
const RIVER_WIDTH_M = 190;
/** An upper bound on how far `warpPoint` moves a point. */
const MAX_WARP_M = 2400;
const MIN_CELL_SIZE_PX = 9;
const SAMPLE_INTERVAL_PX = 10;
const PARK_PROBABILITY = 0.13;

interface Surface {
  context: CanvasRenderingContext2D;
  camera: Camera;
  size: Size;
}

/** A deterministic value in [0, 1), so that the city is stable while panning. */
function hashPoint({ x, y }: Point): number {
  const value = Math.sin(x * 0.129_898 + y * 0.782_33 + 1) * 43_758.5453;
  return value - Math.floor(value);
}

/** Bends the square grid into irregular streets. */
function warpPoint({ x, y }: Point): Point {
  return {
    x: x + 700 + 1300 * Math.sin(y / 4300) + 130 * Math.sin(y / 640 + x / 1100),
    y: y - 900 - 1100 * Math.sin(x / 3900) + 120 * Math.sin(x / 730 - y / 950),
  };
}

/** The top left corners of the grid cells that can be in view. */
function listCells({ camera, size }: Surface, spacingM: number): Point[] {
  function listOffsets(centerM: number, lengthPx: number): number[] {
    const extentM = (lengthPx / 2) * camera.metersPerPixel + MAX_WARP_M;
    return range(
      Math.floor((centerM - extentM) / spacingM),
      Math.ceil((centerM + extentM) / spacingM),
    ).map(index => index * spacingM);
  }
  const yOffsets = listOffsets(camera.center.y, size.height);
  return listOffsets(camera.center.x, size.width).flatMap(x =>
    yOffsets.map(y => ({ x, y })),
  );
}

/** Adds the warped polyline through `vertices` to the current path. */
function tracePolyline(surface: Surface, vertices: Point[]): void {
  const { context, camera, size } = surface;
  let previous: Point | undefined;
  for (const vertex of vertices) {
    const start = previous ?? vertex;
    const lengthPx =
      Math.hypot(vertex.x - start.x, vertex.y - start.y) /
      camera.metersPerPixel;
    const sampleCount = Math.max(1, Math.ceil(lengthPx / SAMPLE_INTERVAL_PX));
    for (const index of range(1, sampleCount + 1)) {
      const sample = {
        x: start.x + ((vertex.x - start.x) * index) / sampleCount,
        y: start.y + ((vertex.y - start.y) * index) / sampleCount,
      };
      const { x, y } = toPixel(warpPoint(sample), camera, size);
      context[previous ? 'lineTo' : 'moveTo'](x, y);
    }
    previous = vertex;
  }
}

function drawRoads(
  surface: Surface,
  options: { spacingM: number; color: string; width: number; density: number },
): void {
  const { context, camera } = surface;
  const { spacingM, color, width, density } = options;
  if (spacingM / camera.metersPerPixel < MIN_CELL_SIZE_PX) {
    return;
  }
  context.beginPath();
  for (const corner of listCells(surface, spacingM)) {
    const { x, y } = corner;
    if (hashPoint({ x: x + 1, y }) < density) {
      tracePolyline(surface, [corner, { x: x + spacingM, y }]);
    }
    if (hashPoint({ x, y: y + 1 }) < density) {
      tracePolyline(surface, [corner, { x, y: y + spacingM }]);
    }
  }
  context.strokeStyle = color;
  context.lineWidth = width / Math.sqrt(camera.metersPerPixel);
  context.stroke();
}

function drawParks(surface: Surface, color: string): void {
  const { context } = surface;
  context.beginPath();
  for (const corner of listCells(surface, ROAD_SPACING_M)) {
    if (hashPoint(corner) < PARK_PROBABILITY) {
      const { x, y } = corner;
      const rowCount = 2 + Math.floor(3 * hashPoint({ x: y, y: x }));
      const right = x + ROAD_SPACING_M;
      const bottom = y + rowCount * STREET_SPACING_M;
      tracePolyline(surface, [
        corner,
        { x: right, y },
        { x: right, y: bottom },
        { x, y: bottom },
        corner,
      ]);
    }
  }
  context.fillStyle = color;
  context.fill();
}

function drawRivers(surface: Surface, color: string): void {
  const { context, camera } = surface;
  context.beginPath();
  for (const corner of listCells(surface, RIVER_SPACING_M)) {
    const xValues = range(corner.x, corner.x + RIVER_SPACING_M + 1, 50);
    tracePolyline(
      surface,
      xValues.map(x => ({ x, y: corner.y + 2300 + 520 * Math.sin(x / 830) })),
    );
  }
  context.strokeStyle = color;
  context.lineWidth = RIVER_WIDTH_M / camera.metersPerPixel + 2;
  context.stroke();
}

/** Draws an endless fictional city. */
export function drawCity(surface: Surface, colorScheme: ColorScheme): void {
  const { context, size } = surface;
  const colors = MAP_COLORS[colorScheme];
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = colors.land;
  context.fillRect(0, 0, size.width, size.height);
  drawRoads(surface, {
    spacingM: STREET_SPACING_M,
    color: colors.street,
    width: 6,
    density: 0.72,
  });
  drawParks(surface, colors.park);
  drawRivers(surface, colors.water);
  drawRoads(surface, {
    spacingM: ROAD_SPACING_M,
    color: colors.road,
    width: 13,
    density: 0.8,
  });
  drawRoads(surface, {
    spacingM: HIGHWAY_SPACING_M,
    color: colors.highway,
    width: 20,
    density: 1,
  });
}
