import { writeFileSync } from 'node:fs';
import { encodePolyline } from '@freight-match/core';
import { Terrain } from '../src/roads/terrain';
import { drawBaseMap } from './base-map';
import { readCorridors } from './corridors';
import { fitRoads } from './fit';
import { joinPlaces, neighbourhoodRows, placeRows } from './places';
import { layRoads } from './roads';
import * as sources from './sources';
import { drawTerrain } from './terrain';

function write(path: string, data: unknown): void {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(new URL(`../data/${path}`, import.meta.url), json);
  console.log(`${path}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

const places = joinPlaces(sources.readDistricts(), sources.readTowns());
write('places.json', placeRows(places));
write('neighbourhoods.json', neighbourhoodRows(places));

const provinces = sources.readProvinceShapes();
write(
  'provinces.json',
  provinces.map((polygons) =>
    polygons.flat().map((ring) => encodePolyline(ring.map(([lng = 0, lat = 0]) => ({ lat, lng })))),
  ),
);

const land = sources.readLand();
const otherCountries = sources.readOtherCountries();
const terrain = drawTerrain(land, otherCountries);
write('odbl/terrain.json', terrain);

const towns = [...places.seats, ...places.districts, ...places.towns];
const unfitted = layRoads(towns, readCorridors(places), new Terrain(terrain));
const roads = fitRoads(unfitted, places.seats, sources.readProvinceDistances());
write('odbl/roads.json', roads);

write('odbl/base-map.json', drawBaseMap({ land, otherCountries, provinces, roads, places }));
