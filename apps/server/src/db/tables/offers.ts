export type OffersTables = Record<never, never>;
