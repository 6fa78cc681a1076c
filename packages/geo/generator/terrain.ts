import { itemAt, type TerrainFile } from '../src/files';
import { CELL_DEGREES, COLUMNS, ROWS, SOUTH, WEST } from '../src/roads/grid';
import { Ground } from '../src/roads/terrain';
import { areaKm2, clip } from './shapes';
import type { Rings } from './sources';

/** Rocks and river islets would be stepping stones across water. */
const MIN_ISLAND_KM2 = 1;

/** Fills the cells whose centres are inside, by the even-odd rule. */
function paint(grid: Uint8Array, rings: Rings, ground: number): void {
  const crossings = Array.from({ length: ROWS }, (): number[] => []);
  for (const ring of rings) {
    const corners = ring.map(([lng = 0, lat = 0]) => ({
      x: (lng - WEST) / CELL_DEGREES - 0.5,
      y: (lat - SOUTH) / CELL_DEGREES - 0.5,
    }));
    corners.forEach((a, at) => {
      const b = corners[at + 1] ?? a;
      for (let row = Math.ceil(Math.min(a.y, b.y)); row < Math.max(a.y, b.y); row++)
        crossings[row]?.push(Math.ceil(a.x + ((row - a.y) / (b.y - a.y)) * (b.x - a.x)));
    });
  }
  crossings.forEach((columns, row) => {
    columns.sort((a, b) => a - b);
    const start = row * COLUMNS;
    for (let at = 0; at < columns.length; at += 2)
      grid.fill(ground, start + itemAt(columns, at), start + itemAt(columns, at + 1));
  });
}

export function drawTerrain(land: Rings[], otherCountries: Rings[]): TerrainFile {
  const grid = new Uint8Array(COLUMNS * ROWS);
  const [east, north] = [WEST + COLUMNS * CELL_DEGREES, SOUTH + ROWS * CELL_DEGREES];
  for (const rings of clip(otherCountries, [WEST, SOUTH, east, north]))
    paint(grid, rings, Ground.abroad);

  const largestFirst = land
    .filter((rings) => areaKm2(rings) >= MIN_ISLAND_KM2)
    .sort((a, b) => areaKm2(b) - areaKm2(a));
  const thrace = largestFirst[1];
  for (const rings of largestFirst)
    paint(grid, rings, rings === thrace ? Ground.europe : Ground.asia);

  const file: TerrainFile = { grounds: [], lengths: [] };
  let start = 0;
  grid.forEach((ground, cell) => {
    if (grid[cell + 1] === ground) return;
    file.grounds.push(ground);
    file.lengths.push(cell + 1 - start);
    start = cell + 1;
  });
  return file;
}
