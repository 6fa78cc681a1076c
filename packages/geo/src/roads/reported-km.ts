/** To the next 100 m, and never under the great circle, which searches prune by. */
export const reportedKm = (roadKm: number, greatCircleKm: number): number =>
  Math.ceil(Math.max(roadKm, greatCircleKm) * 10) / 10;
