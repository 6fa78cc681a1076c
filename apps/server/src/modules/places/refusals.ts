import { Refusal } from '../../http';

export const outsideTurkey = (field: string): Refusal =>
  new Refusal(
    422,
    'outside_turkey',
    { tr: 'Türkiye içinde, karada bir nokta seçin.', en: 'Pick a point on land in Türkiye.' },
    { field },
  );

export const noRoad = (field: string): Refusal =>
  new Refusal(
    422,
    'no_road_route',
    { tr: 'Bu iki nokta arasında karayolu yok.', en: 'No road joins these two points.' },
    { field },
  );
