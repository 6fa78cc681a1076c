import type { Services } from '../../services';
import { attemptReport, LeaseLostError } from './attempt';
import { claimDue } from './claim';
import { cachedCodeLists } from './code-lists';

const REPORTS_PER_CARRIER = 4;
// Past this many at once, a carrier gets one lane, so that slow ones cannot take up all the room.
const CROWDED = 100;
const MOST_AT_ONCE = 500;

export interface Queue {
  /** Starts on what is due without waiting for it, and gives how many reports that was. */
  dispatch: () => Promise<number>;
  /** Settles when the attempts that have begun are over. */
  idle: () => Promise<unknown>;
}

/** One process's worker. `onRoom` is called whenever an attempt ends. */
export function createQueue(services: Services, onRoom?: () => void): Queue {
  const { config, db, log, realtime } = services;
  const carrierOf = new Map<Promise<void>, string>();

  async function dispatch(): Promise<number> {
    if (!config.uetdsUrl) return 0;
    const claims = await claimDue(services, {
      busy: [...carrierOf.values()],
      perCarrier: carrierOf.size < CROWDED ? REPORTS_PER_CARRIER : 1,
      carriers: Math.max(0, Math.min(CROWDED, MOST_AT_ONCE - carrierOf.size)),
    });
    if (claims.length === 0) return 0;
    const lists = await cachedCodeLists(db);

    for (const claim of claims) {
      const attempt = attemptReport(services, claim, lists)
        .catch((err: unknown) => {
          // The lease will run out, and whoever takes the report next goes on from its checkpoint.
          if (!(err instanceof LeaseLostError))
            log.error({ err, reportId: claim.report.id }, 'a U-ETDS attempt broke off');
        })
        .finally(() => {
          carrierOf.delete(attempt);
          onRoom?.();
        });
      carrierOf.set(attempt, claim.report.carrierId);
    }
    for (const userId of new Set(claims.map(({ report }) => report.carrierId)))
      realtime.send({ userId }, 'changed', { topics: ['etds'] });
    return claims.length;
  }

  return { dispatch, idle: () => Promise.all(carrierOf.keys()) };
}
