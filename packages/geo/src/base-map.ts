import { baseMap, type BaseMap } from '@freight-match/core';
import baseMapJson from '../data/odbl/base-map.json';

export const readBaseMap = (): BaseMap => baseMap.parse(baseMapJson);
