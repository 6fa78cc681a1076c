export type LoadsTables = Record<never, never>;
