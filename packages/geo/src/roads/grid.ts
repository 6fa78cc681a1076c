// Türkiye cut into cells of about 400 m, numbered row by row from the south-west.
import { greatCircleKm, type Point } from '@freight-match/core';

export type Cell = number;

export const CELL_DEGREES = 0.004;
export const WEST = 25.5;
export const SOUTH = 35.7;
export const COLUMNS = 4875;
export const ROWS = 1625;

/** In the middle of the country. Fit for limits and for steering, not for reported distances. */
const CELL_WIDTH_KM = 0.346;
const CELL_HEIGHT_KM = 0.445;

export const columnOf = (cell: Cell): number => cell % COLUMNS;
export const rowOf = (cell: Cell): number => Math.floor(cell / COLUMNS);

export function cellOf({ lat, lng }: Point): Cell | null {
  const column = Math.floor((lng - WEST) / CELL_DEGREES);
  const row = Math.floor((lat - SOUTH) / CELL_DEGREES);
  return column >= 0 && column < COLUMNS && row >= 0 && row < ROWS ? row * COLUMNS + column : null;
}

export const centreOf = (cell: Cell): Point => ({
  lat: SOUTH + (rowOf(cell) + 0.5) * CELL_DEGREES,
  lng: WEST + (columnOf(cell) + 0.5) * CELL_DEGREES,
});

export function roughKm(a: Cell, b: Cell): number {
  const east = (columnOf(a) - columnOf(b)) * CELL_WIDTH_KM;
  const north = (rowOf(a) - rowOf(b)) * CELL_HEIGHT_KM;
  return Math.sqrt(east * east + north * north);
}

/** The steps to every cell of the square that reaches `reach` cells each way. */
export function stepsAround(reach: number): number[] {
  const side = Array.from({ length: 2 * reach + 1 }, (_, position) => position - reach);
  return side.flatMap((row) => side.map((column) => row * COLUMNS + column)).filter(Boolean);
}

/** The same steps, nearest first, each with the least distance to its centre from any point of the cell. */
export function stepsOutward(reach: number): { step: number; atLeastKm: number }[] {
  // Cells are narrowest in the north, so a distance measured there holds everywhere.
  const cell = (ROWS - 1) * COLUMNS + reach;
  const kmTo = (step: number): number => greatCircleKm(centreOf(cell), centreOf(cell + step));
  return stepsAround(reach)
    .map((step) => ({ step, atLeastKm: kmTo(step) - CELL_HEIGHT_KM }))
    .sort((a, b) => a.atLeastKm - b.atLeastKm);
}

export function lineKm(line: readonly Cell[]): number {
  const points = line.map(centreOf);
  return points.reduce((km, point, at) => km + greatCircleKm(points[at - 1] ?? point, point), 0);
}
