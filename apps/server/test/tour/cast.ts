import type { Parties } from '../journey';
import type { Visitor } from '../person';

export type Caller = Pick<Visitor, 'call'>;

export interface Cast extends Parties {
  /** Whoever holds this token, or a stranger. */
  as: (token?: string) => Caller;
  /** Gives the server's jobs a turn. */
  pause: () => Promise<unknown>;
  /** The mail that the server has sent. */
  letters: { to: string; link: string }[];
}

/** Makes only calls that succeed, on records of its own, so that it can be played again and again. */
export type Chapter = (cast: Cast) => Promise<void>;
