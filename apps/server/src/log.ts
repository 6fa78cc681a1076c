import { SECOND_MS } from '@freight-match/core';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './config';

const BATCH_BYTES = 8192;
const DATA_EXCEPTION = '22';

/** Only these parts: the rest of an error often holds the row or the request that caused it. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  const quotesInput = error instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION);
  return {
    type: error.constructor.name,
    code,
    message: quotesInput ? error.message.replace(/".*"/s, '"…"') : error.message,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

const holdsError = (entry: unknown): entry is object =>
  entry instanceof Error || (entry instanceof Object && 'err' in entry);

export function createLog(
  level: Settings['logLevel'],
  destination: DestinationStream = pino.destination({
    sync: false,
    minLength: BATCH_BYTES,
    periodicFlush: SECOND_MS / 4,
  }),
): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError, error: describeError },
      // Given no message, pino takes the error's own, past the serializer.
      hooks: {
        logMethod(args, write) {
          const [first] = args;
          write.apply(this, args.length === 1 && holdsError(first) ? [first, 'error'] : args);
        },
      },
    },
    destination,
  );
}
