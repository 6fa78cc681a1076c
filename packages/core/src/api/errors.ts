import * as z from 'zod';
import { timestamp } from './fields';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by field, with nested fields joined by dots: `origin.lat`. */
    fields: z.record(z.string(), z.string()).optional(),
    lockedUntil: timestamp.optional(),
    triesLeft: z.int().optional(),
  }),
});
export type ErrorDetail = z.output<typeof errorReply>['error'];

/** The server answered, and said no. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly detail: ErrorDetail,
  ) {
    super(detail.message);
  }
}

/** No answer came from our server, so the call may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor(
    readonly reason: 'network' | 'timeout',
    cause: unknown,
  ) {
    super(`The server did not answer (${reason})`, { cause });
  }
}
