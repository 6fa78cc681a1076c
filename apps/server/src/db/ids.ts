import { v7 } from 'uuid';

/** Ids rise with time, so ordering by id orders by age. */
export const newId = (): string => v7();
