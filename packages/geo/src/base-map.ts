import { baseMap } from '@freight-match/core';
import baseMapJson from '../data/odbl/base-map.json';
import { lazy } from './lazy';

export const readBaseMap = lazy(() => baseMap.parse(baseMapJson));
