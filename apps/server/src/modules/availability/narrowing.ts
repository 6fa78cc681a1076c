// The conditions under which a post might match. They may let too much through, but never too
// little: the rules in core decide.
import { MAX_AREA_KM, type Demand } from '@freight-match/core';
import { sql, type RawBuilder } from 'kysely';
import { provincesServed } from './destinations';
import { bodyCodes, kindOf, typeCodes } from './kinds';
import { isOpenPost } from './supply';

type Condition = RawBuilder<boolean>;

export interface Narrowing {
  /** The straight line from the pickup to a post, which orders as the great circle does. */
  chord: RawBuilder<number>;
  farthestKm: number;
  /** Everything that is not about place. */
  suits: Condition;
  /** The boxes that the spatial index can test. */
  nearby: Condition;
  reaches: Condition;
  /** Repeats the vehicle type in the form that the ordered indexes begin with. */
  ofType: Condition;
}

/** Covers the centimetre by which `pos` is moved. */
const MARGIN_KM = 0.001;
/** The fewest in Türkiye, as in the `reach` column. */
const KM_PER_DEGREE = { lng: 80, lat: 111 };

const all = (conditions: (Condition | false | undefined)[]): Condition =>
  sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;

/** Each case is worded so that the planner can prove the predicate of the index that suits it. */
function ofKind({ vehicleType: type, bodies }: Demand): Condition | undefined {
  const codes = bodies.map((body) => bodyCodes[body]);
  if (codes.length === 0) return type && sql`type_code = ${typeCodes[type]}`;
  const [first, last] = [Math.min(...codes), Math.max(...codes)];
  return all([
    sql`body_code between ${first} and ${last}`,
    codes.length > 1 && sql`body_code = any(${codes})`,
    type && sql`kind between ${kindOf(type, first)} and ${kindOf(type, last)}`,
  ]);
}

/** `slackKm` widens every circle, and the greatest distance. */
export function narrowingOf(demand: Demand, slackKm = 0): Narrowing {
  const { pickup, weightKg, volumeM3, loadType, direction, maxDistanceKm = MAX_AREA_KM } = demand;
  const slack = slackKm + MARGIN_KM;
  const farthestKm = Math.min(maxDistanceKm, MAX_AREA_KM) + slack;
  const centre = sql`in_space(${pickup.lat}, ${pickup.lng})`;
  const chord = sql<number>`(pos <-> ${centre})`;
  const corner = (sign: number): RawBuilder<unknown> =>
    sql`point(${pickup.lng + (sign * slack) / KM_PER_DEGREE.lng},
              ${pickup.lat + (sign * slack) / KM_PER_DEGREE.lat})`;

  return {
    chord,
    farthestKm,
    suits: all([
      isOpenPost,
      ofKind(demand),
      sql`date <= ${demand.dateTo} and date_to >= ${demand.date}`,
      weightKg !== undefined && sql`max_kg >= ${weightKg}`,
      volumeM3 !== undefined && sql`max_m3 >= ${volumeM3}`,
      loadType !== 'both' && sql`load_type in ('both', ${loadType})`,
      direction &&
        sql`(destination_province_codes = '{}'
             or destination_province_codes && ${provincesServed(demand, direction)})`,
    ]),
    nearby: all([
      sql`reach && box(${corner(-1)}, ${corner(1)})`,
      maxDistanceKm < MAX_AREA_KM && sql`pos <@ cube_enlarge(${centre}, ${farthestKm}, 3)`,
    ]),
    ofType: demand.vehicleType ? sql`type_code = ${typeCodes[demand.vehicleType]}` : sql`true`,
    reaches: sql`${chord} <= least(radius_km + ${slack}, ${farthestKm})`,
  };
}
