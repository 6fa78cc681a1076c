declare const payload: unique symbol;

/** Something that happened in one module, for higher modules to act on in the same transaction. */
export interface DomainEvent<Payload> {
  readonly name: string;
  readonly [payload]?: Payload;
}

export const defineEvent = <Payload>(name: string): DomainEvent<Payload> => ({ name });
