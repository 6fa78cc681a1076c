import terrainJson from '../data/odbl/terrain.json';
import { lazy } from './lazy';
import { Terrain } from './roads/terrain';

export const turkishTerrain = lazy(() => new Terrain(terrainJson));
