import { colors } from '../../src/shared/constants/theme';
import {
  BLOCK_SIZE,
  BLOCKS_PER_AVENUE,
  convertWorldToGrid,
  GRID_ANGLE,
} from '../streetGrid';

const MIN_CELL_PIXELS = 12;

interface CanvasView {
  width: number;
  height: number;
  /** The view's center and the world's width, in pixels at the view's zoom. */
  centerX: number;
  centerY: number;
  worldSize: number;
}

function isPark(column: number, row: number): boolean {
  return (
    Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1 < 0.035
  );
}

export function drawStreets(
  canvas: HTMLCanvasElement,
  { width, height, centerX, centerY, worldSize }: CanvasView,
): void {
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) {
    return;
  }
  // When blocks get too small to draw, the avenues become the streets of a coarser grid.
  let blocksPerCell = 1;
  while (blocksPerCell * BLOCK_SIZE * worldSize < MIN_CELL_PIXELS) {
    blocksPerCell *= BLOCKS_PER_AVENUE;
  }
  const cellPixels = blocksPerCell * BLOCK_SIZE * worldSize;
  const [centerColumn, centerRow] = convertWorldToGrid(
    centerX / worldSize / blocksPerCell,
    centerY / worldSize / blocksPerCell,
  );
  const radius = Math.hypot(width, height) / 2;
  const cellRadius = Math.ceil(radius / cellPixels) + 1;
  const getLines = (center: number) =>
    Array.from({ length: 2 * cellRadius + 1 }, (_, step) => {
      const index = Math.floor(center) - cellRadius + step;
      return { index, offset: (index - center) * cellPixels };
    });
  const [columns, rows] = [getLines(centerColumn), getLines(centerRow)];

  context.scale(devicePixelRatio, devicePixelRatio);
  context.translate(width / 2, height / 2);
  context.rotate(GRID_ANGLE);
  context.fillStyle = colors.mapPark;
  for (const column of columns) {
    rows
      .filter(row => isPark(column.index, row.index))
      .forEach(row =>
        context.fillRect(column.offset, row.offset, cellPixels, cellPixels),
      );
  }
  const streetWidth = Math.min(4, Math.max(1, cellPixels / 14));
  const roadKinds = [
    { interval: 1, lineWidth: streetWidth, color: colors.mapStreet },
    {
      interval: BLOCKS_PER_AVENUE,
      lineWidth: 2.4 * streetWidth,
      color: colors.mapAvenue,
    },
  ];
  for (const { interval, lineWidth, color } of roadKinds) {
    context.fillStyle = color;
    columns
      .filter(({ index }) => index % interval === 0)
      .forEach(({ offset }) =>
        context.fillRect(
          offset - lineWidth / 2,
          -radius,
          lineWidth,
          2 * radius,
        ),
      );
    rows
      .filter(({ index }) => index % interval === 0)
      .forEach(({ offset }) =>
        context.fillRect(
          -radius,
          offset - lineWidth / 2,
          2 * radius,
          lineWidth,
        ),
      );
  }
}
