import {
  CODE_LENGTH,
  CODE_LOCK_MS,
  CODE_TRIES,
  currentTries,
  formatClock,
  type CodeKind,
} from '@freight-match/core';
import type { Selectable } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Database } from '../../db';
import { Refusal } from '../../http';
import type { Tx } from '../../services';

export type StoredCode = Selectable<Database['handoverCodes']>;

function drawCode(taken: ReadonlySet<string>): string {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return taken.has(code) ? drawCode(taken) : code;
}

/** Makes or replaces codes, each unlike the shipment's other and earlier code, with all its tries. */
export async function issueCodes(
  tx: Tx,
  shipmentId: string,
  kinds: readonly CodeKind[],
): Promise<void> {
  const present = await tx.db
    .selectFrom('handoverCodes')
    .select('code')
    .where('shipmentId', '=', shipmentId)
    .execute();
  const taken = new Set(present.map(({ code }) => code));
  for (const kind of kinds) {
    const fresh = { code: drawCode(taken), triesLeft: CODE_TRIES, lockedUntil: null };
    taken.add(fresh.code);
    await tx.db
      .insertInto('handoverCodes')
      .values({ shipmentId, kind, ...fresh })
      .onConflict((conflict) => conflict.columns(['shipmentId', 'kind']).doUpdateSet(fresh))
      .execute();
  }
}

/** The caller holds the shipment's lock, so tries that arrive at once are counted one by one. */
export async function readCode(tx: Tx, shipmentId: string, kind: CodeKind): Promise<StoredCode> {
  const stored = await tx.db
    .selectFrom('handoverCodes')
    .selectAll()
    .where('shipmentId', '=', shipmentId)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return { ...stored, ...currentTries(stored, tx.now) };
}

export async function spendTry(tx: Tx, stored: StoredCode): Promise<StoredCode> {
  const triesLeft = stored.triesLeft - 1;
  const lockedUntil = triesLeft === 0 ? new Date(tx.now.getTime() + CODE_LOCK_MS) : null;
  await tx.db
    .updateTable('handoverCodes')
    .set({ triesLeft, lockedUntil })
    .where('shipmentId', '=', stored.shipmentId)
    .where('kind', '=', stored.kind)
    .execute();
  return { ...stored, triesLeft, lockedUntil };
}

export function codeRefusal({ triesLeft, lockedUntil }: StoredCode): Refusal {
  if (!lockedUntil)
    return new Refusal(
      422,
      'wrong_code',
      {
        tr: `Kod yanlış. Kalan deneme: ${triesLeft}.`,
        en: `That code is wrong. Tries left: ${triesLeft}.`,
      },
      { field: 'code', triesLeft },
    );
  const time = formatClock(lockedUntil);
  return new Refusal(
    423,
    'code_locked',
    {
      tr: `Kod girişi kilitlendi. Açılış saati: ${time}. Yük sahibi yeni bir kod da verebilir.`,
      en: `Code entry is locked until ${time}. The cargo owner can also issue a new code.`,
    },
    { lockedUntil, triesLeft },
  );
}
