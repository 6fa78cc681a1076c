/** Phones read codes with the system's own decoder. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
