export type EtdsTables = Record<never, never>;
